import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { messages } from '@/i18n/messages';
import { MAX_PHOTO_COUNT } from '@dockleaf/core/reaction/reaction';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';
import { RemovableTile } from './RemovableTile';

interface PhotoRowProps {
  fileNames: string[];
  /** Adds a remove button to each thumbnail. */
  onRemove?: (fileName: string) => void;
  /** Fills the column after the last thumbnail. */
  trailingTile?: ReactNode;
}

/** A row of thumbnails, each of which opens the full-screen viewer. */
export function PhotoRow({ fileNames, onRemove, trailingTile }: PhotoRowProps): ReactNode {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  function renderTile(fileName: string, index: number): ReactNode {
    const thumbnail = (
      <PhotoThumbnail
        fileName={fileName}
        label={messages.photos.formatPosition(index, fileNames.length)}
        onPress={() => setViewedIndex(index)}
      />
    );
    if (!onRemove) return thumbnail;
    return (
      <RemovableTile
        removeLabel={messages.photos.formatRemove(index)}
        onRemove={() => onRemove(fileName)}>
        {thumbnail}
      </RemovableTile>
    );
  }

  return (
    <View style={styles.row}>
      {fileNames.map((fileName, index) => (
        <View key={fileName} style={styles.column}>
          {renderTile(fileName, index)}
        </View>
      ))}
      {trailingTile ? <View style={styles.column}>{trailingTile}</View> : null}
      {viewedIndex !== null && (
        <PhotoViewer
          fileNames={fileNames}
          index={viewedIndex}
          onIndexChange={setViewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  column: { width: `${100 / MAX_PHOTO_COUNT}%`, paddingHorizontal: SPACING.xs },
});
