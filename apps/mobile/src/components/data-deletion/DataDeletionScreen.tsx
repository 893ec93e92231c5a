import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { TextField } from '@/components/form/TextField';
import { PageHeader } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useDataDeletion } from '@/hooks/use-data-deletion';
import { messages } from '@/i18n/messages';
import { isDeletionConfirmed } from '@dockleaf/core/settings/deletion-confirmation';
import { DeletionScope } from './DeletionScope';

/** The label of the confirmation input fits a 320-point screen at this font scale. */
const CONFIRMATION_MAX_FONT_SCALE = 1.3;

export function DataDeletionScreen(): ReactNode {
  const text = messages.settings.dataDeletion;
  const [confirmationText, setConfirmationText] = useState('');
  const { execute, isPending, errorMessage } = useDataDeletion();

  function startDeletion(): void {
    Keyboard.dismiss();
    execute(confirmationText);
  }

  const footer = (
    <>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      <TextField
        label={text.confirmationLabel}
        value={confirmationText}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={CONFIRMATION_MAX_FONT_SCALE}
      />
      <ActionButton
        destructive
        label={text.submit}
        loading={isPending}
        disabled={!isDeletionConfirmed(confirmationText)}
        onPress={startDeletion}
      />
    </>
  );
  return (
    <ScrollPage header={<PageHeader title={text.title} />} footer={footer}>
      <Notice
        {...text.warning}
        tone="warning"
        icon="warning-outline"
        actions={[{ label: text.backUpFirst, onPress: () => router.navigate('/settings/backup') }]}
      />
      <DeletionScope />
    </ScrollPage>
  );
}
