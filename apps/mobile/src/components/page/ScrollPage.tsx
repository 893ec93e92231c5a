import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/layout';
import { ScrollIntoViewContext, useScrollController } from '@/hooks/use-scroll-into-view';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { Page } from './Page';
import { pageStyles } from './page-styles';
import { PageFooter } from './PageFooter';

interface ScrollPageProps {
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  children: ReactNode;
}

export function ScrollPage({
  header,
  footer,
  floatingButton,
  children,
}: ScrollPageProps): ReactNode {
  const bottomInset = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollViewProps, contentRef, scrollIntoView } = useScrollController();
  const paddingBottom =
    (footer ? 0 : bottomInset) + (floatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.lg);

  return (
    <Page>
      {header}
      <KeyboardAwareScrollView
        {...scrollViewProps}
        bottomOffset={footerHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.container}>
        <View
          ref={contentRef}
          collapsable={false}
          style={[pageStyles.column, styles.content, { paddingBottom }]}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </KeyboardAwareScrollView>
      {floatingButton}
      {footer ? <PageFooter onHeightChange={setFooterHeight}>{footer}</PageFooter> : null}
    </Page>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
});
