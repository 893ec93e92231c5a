import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { PageHeader } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import type { LockedViewProps } from '@/components/paywall/LockedView';
import { SubscriptionBoundary } from '@/components/paywall/SubscriptionBoundary';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useExportFileActions } from '@/hooks/use-export-file-actions';
import { useExportForm } from '@/hooks/use-export-form';
import { useExportGeneration } from '@/hooks/use-export-generation';
import { useExportScope } from '@/hooks/use-export-scope';
import { messages } from '@/i18n/messages';
import type { ExportOptions } from '@dockleaf/core/export/export-options';
import { findScopeError } from '@dockleaf/core/export/export-scope';
import { ContentFields } from './ContentFields';
import { DateRangeField } from './DateRangeField';
import { ExportFileCard } from './ExportFileCard';
import { FormatField } from './FormatField';
import { GenerateFooter } from './GenerateFooter';
import { ShareFooter } from './ShareFooter';

const PLACEHOLDER_HEIGHTS = [92, 172, 180];

const LOCKED_VIEW: LockedViewProps = {
  ...messages.export.locked,
  icon: 'document-text-outline',
  benefits: [
    { icon: 'reader-outline', text: messages.export.benefits.report },
    { icon: 'documents-outline', text: messages.export.benefits.formats },
    { icon: 'share-outline', text: messages.export.benefits.sharing },
  ],
};

export function ExportScreen(): ReactNode {
  return (
    <SubscriptionBoundary pageTitle={messages.export.title} lockedView={LOCKED_VIEW}>
      <ExportForm />
    </SubscriptionBoundary>
  );
}

function ExportForm(): ReactNode {
  const form = useExportForm();
  const options = useWatch({ control: form.control }) as ExportOptions;
  const scopeQuery = useExportScope(options.dates);
  const generation = useExportGeneration(options, scopeQuery.data);
  const fileActions = useExportFileActions(generation.discardFile);
  const header = <PageHeader title={messages.export.title} />;

  if (!scopeQuery.isSuccess) {
    return (
      <FormProvider {...form}>
        <ScrollPage header={header}>
          <QueryFallback query={scopeQuery} placeholderHeights={PLACEHOLDER_HEIGHTS} />
        </ScrollPage>
      </FormProvider>
    );
  }

  const { file } = generation;
  const scope = scopeQuery.data;
  const scopeError = findScopeError(scope, options);
  const footer = file ? (
    <ShareFooter onShare={() => fileActions.shareFile(file)} />
  ) : (
    <GenerateFooter generation={generation} disabled={scopeError !== null} />
  );
  return (
    <FormProvider {...form}>
      <ScrollPage header={header} footer={footer}>
        <DateRangeField scope={scope} />
        <FormatField />
        <ContentFields
          format={options.format}
          photoCount={scope.photoCount}
          hasPhotoError={scopeError === 'photo_limit_exceeded'}
        />
        {file && <ExportFileCard file={file} fileActions={fileActions} />}
      </ScrollPage>
    </FormProvider>
  );
}
