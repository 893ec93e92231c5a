import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';
import { useTileStyles } from './photo-styles';
import { RemovableTile } from './RemovableTile';

interface PendingPhotoTileProps {
  onCancel: () => void;
}

export function PendingPhotoTile({ onCancel }: PendingPhotoTileProps): ReactNode {
  const palette = usePalette();
  const styles = useTileStyles();
  return (
    <RemovableTile removeLabel={messages.photos.stopAdding} onRemove={onCancel}>
      <View style={styles.tile}>
        <ActivityIndicator
          accessible
          role="progressbar"
          aria-label={messages.photos.adding}
          color={palette.primary}
        />
      </View>
    </RemovableTile>
  );
}
