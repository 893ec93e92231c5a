import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { usePhotoFile } from '@/hooks/use-photo-file';
import { messages } from '@/i18n/messages';
import { UNAVAILABLE_PHOTO_ICONS, VIEWER_PALETTE } from './photo-styles';
import { ZoomablePhoto } from './ZoomablePhoto';

const STATUS_ICON_SIZE = 48;
const STATUS_CIRCLE_SIZE = 112;

interface ViewerContentProps {
  fileName: string;
  label: string;
  onSwipe: (step: number) => void;
}

/** The photo, or the reason why it cannot be shown. */
export function ViewerContent({ fileName, label, onSwipe }: ViewerContentProps): ReactNode {
  const file = usePhotoFile(fileName);

  if (file.status === 'loading') return <View style={styles.container} />;
  if (file.status === 'loaded') {
    return (
      <ZoomablePhoto uri={file.uri} label={label} onError={file.reportError} onSwipe={onSwipe} />
    );
  }

  const { title, message } = messages.photos[file.status];
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.container}>
      <View style={styles.icon}>
        <AppIcon
          name={UNAVAILABLE_PHOTO_ICONS[file.status]}
          color={VIEWER_PALETTE.primary}
          size={STATUS_ICON_SIZE}
        />
      </View>
      <View accessible style={styles.text}>
        <AppText variant="screenTitle" color={VIEWER_PALETTE.onSurface} centered>
          {title}
        </AppText>
        <AppText color={VIEWER_PALETTE.onSurfaceVariant} centered>
          {message}
        </AppText>
      </View>
      {file.status === 'unreadable' && (
        <ActionButton variant="tonal" label={messages.common.retry} onPress={file.retryLoad} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  icon: {
    width: STATUS_CIRCLE_SIZE,
    height: STATUS_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: VIEWER_PALETTE.primaryContainer,
  },
  text: { gap: SPACING.xs, maxWidth: SIZE.maxDialogWidth },
});
