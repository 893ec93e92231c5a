import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { messages } from '@/i18n/messages';

interface SaveFooterProps {
  errorMessage: string | null;
  loading: boolean;
  onSave: () => void;
}

export function SaveFooter({ errorMessage, loading, onSave }: SaveFooterProps): ReactNode {
  function handlePress(): void {
    Keyboard.dismiss();
    onSave();
  }

  return (
    <>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      <ActionButton label={messages.common.save} loading={loading} onPress={handlePress} />
    </>
  );
}
