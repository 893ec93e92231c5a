import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/use-palette';
import { usePhotoFile } from '@/hooks/use-photo-file';
import { messages } from '@/i18n/messages';
import { UNAVAILABLE_PHOTO_ICONS, useTileStyles } from './photo-styles';

/** The tile does not grow with the text. The viewer gives the same information at full size. */
const MAX_LABEL_FONT_SCALE = 1.2;

interface PhotoThumbnailProps {
  fileName: string;
  label: string;
  onPress: () => void;
}

export function PhotoThumbnail({ fileName, label, onPress }: PhotoThumbnailProps): ReactNode {
  const palette = usePalette();
  const styles = useTileStyles();
  const file = usePhotoFile(fileName);

  if (file.status === 'missing' || file.status === 'unreadable') {
    const statusLabel = messages.photos[file.status].label;
    return (
      <Touchable aria-label={`${label}, ${statusLabel}`} onPress={onPress} style={styles.tile}>
        <AppIcon name={UNAVAILABLE_PHOTO_ICONS[file.status]} color={palette.onSurfaceVariant} />
        <AppText variant="caption" muted centered maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {statusLabel}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      {file.status === 'loaded' && (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri: file.uri }}
          onError={file.reportError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}
