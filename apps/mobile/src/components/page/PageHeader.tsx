import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconAction } from '@/components/ui/IconAction';
import { SINGLE_LINE_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import { messages } from '@/i18n/messages';
import { navigateBack } from './navigate-back';
import { pageStyles } from './page-styles';

interface PageHeaderProps {
  title?: string;
  /** Selects the icon and the spoken label of the button that leaves the screen. */
  exitAction?: 'back' | 'cancel' | 'close';
  /** `IconAction` buttons at the end of the header. */
  children?: ReactNode;
}

export function PageHeader({ title, exitAction = 'back', children }: PageHeaderProps): ReactNode {
  return (
    <View style={[pageStyles.column, pageStyles.header]}>
      <IconAction
        icon={exitAction === 'back' ? 'chevron-back' : 'close'}
        label={messages.common[exitAction]}
        onPress={navigateBack}
      />
      {title ? (
        <AppText
          role="heading"
          variant="screenTitle"
          maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
          style={styles.title}>
          {title}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingLeft: SPACING.xs },
});
