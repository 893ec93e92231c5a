import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconAction } from '@/components/ui/IconAction';
import { SINGLE_LINE_MAX_FONT_SCALE } from '@/constants/layout';
import { messages } from '@/i18n/messages';
import { pageStyles } from './page-styles';

interface TabHeaderProps {
  overline: string;
  title: string;
  /** `IconAction` buttons before the Settings button. */
  children?: ReactNode;
}

export function TabHeader({ overline, title, children }: TabHeaderProps): ReactNode {
  return (
    <View style={[pageStyles.column, pageStyles.header]}>
      <View style={styles.titles}>
        <AppText variant="sectionLabel" muted maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
          {overline}
        </AppText>
        <AppText role="heading" variant="tabTitle" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </View>
      {children}
      <IconAction
        icon="settings-outline"
        label={messages.common.settings}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
