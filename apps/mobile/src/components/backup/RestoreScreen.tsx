import type { ReactNode } from 'react';
import { SubscriptionBoundary } from '@/components/paywall/SubscriptionBoundary';
import { useRestore } from '@/hooks/use-restore';
import { messages } from '@/i18n/messages';
import { ProgressPage } from './ProgressPage';
import { RestoreOutcomePage } from './RestoreOutcomePage';
import { RestorePreviewPage } from './RestorePreviewPage';
import { RestoreRejectionPage } from './RestoreRejectionPage';
import { RestoreSelectionPage } from './RestoreSelectionPage';

export function RestoreScreen(): ReactNode {
  const { title, locked } = messages.backup.restore;
  return (
    <SubscriptionBoundary pageTitle={title} lockedView={{ icon: 'download-outline', ...locked }}>
      <RestoreSteps />
    </SubscriptionBoundary>
  );
}

function RestoreSteps(): ReactNode {
  const { step, progress, selectAction, restoreAction } = useRestore();
  const { title, restoring, checking } = messages.backup.restore;

  if (progress.fraction !== null) {
    return (
      <ProgressPage
        {...(restoreAction.isPending ? restoring : checking)}
        pageTitle={title}
        icon="download-outline"
        fraction={progress.fraction}
        onCancel={progress.cancelOperation}
      />
    );
  }
  switch (step.type) {
    case 'selection':
      return <RestoreSelectionPage selectAction={selectAction} />;
    case 'rejection':
      return <RestoreRejectionPage {...step} selectAction={selectAction} />;
    case 'preview':
      return <RestorePreviewPage preview={step.preview} restoreAction={restoreAction} />;
    case 'outcome':
      return <RestoreOutcomePage {...step.outcome} />;
  }
}
