import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/form/FieldError';
import { FormTextField } from '@/components/form/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { SPACING } from '@/constants/layout';
import { messages } from '@/i18n/messages';
import { supportsPhotos, type ExportOptions } from '@dockleaf/core/export/export-options';
import { MAX_REPORT_PHOTO_BYTES, MAX_REPORT_PHOTO_COUNT } from '@dockleaf/core/export/export-scope';
import { formatFileSize } from '@dockleaf/core/export/file-size';
import type { ExportFormat } from '@dockleaf/core/settings/settings';

interface ContentFieldsProps {
  format: ExportFormat;
  photoCount: number;
  hasPhotoError: boolean;
}

export function ContentFields({
  format,
  photoCount,
  hasPhotoError,
}: ContentFieldsProps): ReactNode {
  const notes = useController<ExportOptions, 'includeNotes'>({ name: 'includeNotes' }).field;
  const photos = useController<ExportOptions, 'includePhotos'>({ name: 'includePhotos' }).field;
  const photoLimitText = messages.export.formatPhotoLimit(
    MAX_REPORT_PHOTO_COUNT,
    formatFileSize(MAX_REPORT_PHOTO_BYTES, '.'),
    photoCount,
  );
  return (
    <RowGroup>
      <ToggleRow
        title={messages.export.includeNotes}
        value={notes.value}
        onChange={notes.onChange}
      />
      {supportsPhotos(format) && (
        <View style={hasPhotoError && styles.invalidRow}>
          <ToggleRow
            title={messages.export.includePhotos}
            subtitle={photoLimitText}
            value={photos.value}
            onChange={photos.onChange}
          />
          <FieldError message={hasPhotoError ? messages.export.photoLimitExceeded : null} />
        </View>
      )}
      <FormTextField<ExportOptions>
        name="reportName"
        label={messages.export.reportName}
        placeholder={messages.export.reportNamePlaceholder}
        errorMessages={messages.export.fieldErrors}
        autoCapitalize="words"
        autoCorrect={false}
        style={styles.nameField}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  invalidRow: { paddingBottom: SPACING.md },
  nameField: { paddingVertical: SPACING.md },
});
