import type { ReactNode } from 'react';
import { InlineNotice } from '@/components/form/InlineNotice';
import type { PhotoImportError } from '@/hooks/use-photo-import';
import { useServiceAction } from '@/hooks/use-service-action';
import { messages } from '@/i18n/messages';
import { openPermissionSetting } from '@/services/system-settings-service';

interface PhotoImportNoticeProps {
  error: PhotoImportError;
  onDismiss: () => void;
}

/** Scrolls into view, because the failure also stops a Save that was waiting for the import. */
export function PhotoImportNotice({ error, onDismiss }: PhotoImportNoticeProps): ReactNode {
  const settingsAction = useServiceAction(openPermissionSetting, {
    errorMessages: messages.photos.openSettingsErrors,
    // The permission may be granted by the time the user returns.
    onSuccess: onDismiss,
  });

  switch (error.code) {
    case 'permission_denied':
      return (
        <InlineNotice
          tone="warning"
          icon="camera-outline"
          {...messages.photos.permissionDenied}
          actions={[{ label: messages.common.openSettings, onPress: settingsAction.execute }]}
        />
      );
    case 'photos_not_stored':
      return (
        <InlineNotice tone="error" message={messages.photos.formatStoreError(error.failedCount)} />
      );
    default:
      return <InlineNotice tone="error" message={messages.photos.pickerErrors[error.code]} />;
  }
}
