import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import type { PhotoImportError } from '@/hooks/use-photo-import';
import { useScrollIntoView } from '@/hooks/use-scroll-into-view';
import { useServiceAction } from '@/hooks/use-service-action';
import { messages } from '@/i18n/messages';
import { openPermissionSetting } from '@/services/notification-permission-service';

interface PhotoImportNoticeProps {
  error: PhotoImportError;
  onDismiss: () => void;
}

/** Scrolls into view, because the failure also stops a Save that was waiting for the import. */
export function PhotoImportNotice({ error, onDismiss }: PhotoImportNoticeProps): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  const settingsAction = useServiceAction(openPermissionSetting, {
    errorMessages: messages.photos.openSettingsErrors,
    // The permission may be granted by the time the user returns.
    onSuccess: onDismiss,
  });

  useEffect(() => scrollIntoView(viewRef.current), [error, scrollIntoView]);

  function renderNotice(): ReactNode {
    switch (error.code) {
      case 'permission_denied':
        return (
          <Notice
            tone="warning"
            icon="camera-outline"
            {...messages.photos.permissionDenied}
            actions={[{ label: messages.photos.openSettings, onPress: settingsAction.execute }]}
          />
        );
      case 'photos_not_stored':
        return (
          <Notice tone="error" message={messages.photos.formatStoreError(error.failedCount)} />
        );
      default:
        return <Notice tone="error" message={messages.photos.pickerErrors[error.code]} />;
    }
  }

  return (
    <View ref={viewRef} collapsable={false}>
      {renderNotice()}
    </View>
  );
}
