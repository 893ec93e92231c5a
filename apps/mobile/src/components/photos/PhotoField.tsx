import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FormSection } from '@/components/form/FormSection';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { WrapRow } from '@/components/ui/WrapRow';
import type { PhotoImport } from '@/hooks/use-photo-import';
import { useReactionField } from '@/hooks/use-reaction-form';
import { messages } from '@/i18n/messages';
import { MAX_PHOTO_COUNT } from '@dockleaf/core/reaction/reaction';
import { PendingPhotoTile } from './PendingPhotoTile';
import { PhotoImportNotice } from './PhotoImportNotice';
import { PhotoRow } from './PhotoRow';

const SOURCE_BUTTONS = [
  { source: 'camera', icon: 'camera-outline', label: messages.photos.takePhoto },
  { source: 'library', icon: 'images-outline', label: messages.photos.choosePhotos },
] as const;

interface PhotoFieldProps {
  photoImport: PhotoImport;
}

export function PhotoField({ photoImport }: PhotoFieldProps): ReactNode {
  const { state, startImport, resetImport } = photoImport;
  const { field } = useReactionField('photoFileNames');
  const [fileNameToRemove, setFileNameToRemove] = useState<string | null>(null);
  const fileNames = field.value;
  const isImporting = state.status === 'importing';

  function confirmRemoval(): void {
    field.onChange(fileNames.filter((fileName) => fileName !== fileNameToRemove));
    setFileNameToRemove(null);
  }

  return (
    <FormSection
      title={messages.photos.title}
      accessory={<Hint text={messages.photos.formatUsage(fileNames.length)} />}>
      {fileNames.length > 0 || isImporting ? (
        <PhotoRow
          fileNames={fileNames}
          onRemove={setFileNameToRemove}
          trailingTile={isImporting && <PendingPhotoTile onCancel={resetImport} />}
        />
      ) : (
        <Hint text={messages.photos.hint} />
      )}
      {fileNames.length < MAX_PHOTO_COUNT ? (
        <WrapRow>
          {SOURCE_BUTTONS.map(({ source, icon, label }) => (
            <ActionButton
              key={source}
              compact
              variant="tonal"
              icon={icon}
              label={label}
              disabled={isImporting}
              onPress={() => startImport(source)}
              style={styles.button}
            />
          ))}
        </WrapRow>
      ) : (
        <Hint text={messages.photos.limitReached} />
      )}
      {state.status === 'idle' && state.error && (
        <PhotoImportNotice error={state.error} onDismiss={resetImport} />
      )}
      {fileNameToRemove !== null && (
        <ConfirmDialog
          {...messages.photos.removeDialog}
          destructive
          onConfirm={confirmRemoval}
          onCancel={() => setFileNameToRemove(null)}
        />
      )}
    </FormSection>
  );
}

function Hint({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="secondary" muted>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
