import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Modal, Portal, ThemeProvider, useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { pageStyles } from '@/components/page/page-styles';
import type { IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ICON_SIZE, RADIUS, SINGLE_LINE_MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/layout';
import { PAPER_THEMES } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePortalOverlay } from '@/hooks/use-portal-overlay';
import { messages } from '@/i18n/messages';
import { VIEWER_PALETTE } from './photo-styles';
import { ViewerContent } from './ViewerContent';

interface PhotoViewerProps {
  fileNames: string[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** Paper's `Modal` closes on Android back and, unlike a native modal, stays below the app lock. */
export function PhotoViewer({
  fileNames,
  index,
  onIndexChange,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { animation } = useTheme();
  const fileName = fileNames[index];
  const title = messages.photos.formatPosition(index, fileNames.length);
  useAnnouncement(title);
  usePortalOverlay(onClose);

  function moveIndex(step: number): void {
    if (fileNames[index + step] !== undefined) onIndexChange(index + step);
  }

  if (fileName === undefined) return null;
  return (
    <Portal>
      <ThemeProvider theme={{ ...PAPER_THEMES.dark, animation }}>
        <Modal visible onDismiss={onClose} style={styles.modal} contentContainerStyle={styles.page}>
          <StatusBar style="light" />
          <SafeAreaView role="dialog" aria-label={title} style={styles.page}>
            <View style={[pageStyles.header, styles.header]}>
              <ViewerButton icon="close" label={messages.common.close} onPress={onClose} />
              <AppText
                role="heading"
                variant="screenTitle"
                color={VIEWER_PALETTE.onSurface}
                maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
                {title}
              </AppText>
            </View>
            <ViewerContent key={fileName} fileName={fileName} label={title} onSwipe={moveIndex} />
            {fileNames.length > 1 && (
              <View style={styles.footer}>
                <ViewerButton
                  icon="chevron-back"
                  label={messages.photos.previous}
                  disabled={index === 0}
                  onPress={() => moveIndex(-1)}
                />
                <View style={styles.dots}>
                  {fileNames.map((name) => (
                    <View key={name} style={[styles.dot, name === fileName && styles.currentDot]} />
                  ))}
                </View>
                <ViewerButton
                  icon="chevron-forward"
                  label={messages.photos.next}
                  disabled={index === fileNames.length - 1}
                  onPress={() => moveIndex(1)}
                />
              </View>
            )}
          </SafeAreaView>
        </Modal>
      </ThemeProvider>
    </Portal>
  );
}

interface ViewerButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

function ViewerButton({ label, ...buttonProps }: ViewerButtonProps): ReactNode {
  return (
    <IconButton
      {...buttonProps}
      size={ICON_SIZE.md}
      iconColor={VIEWER_PALETTE.onSurface}
      containerColor={VIEWER_PALETTE.surfaceVariant}
      accessibilityLabel={label}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  // On iOS, the inner view of the modal's `Surface` stretches for `height` but not for `flex`.
  page: { height: '100%', backgroundColor: VIEWER_PALETTE.background },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    margin: 0,
    borderRadius: RADIUS.control,
  },
  dots: { flexDirection: 'row', gap: SPACING.sm },
  dot: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: VIEWER_PALETTE.outline,
  },
  currentDot: { width: SPACING.xl, backgroundColor: VIEWER_PALETTE.primary },
});
