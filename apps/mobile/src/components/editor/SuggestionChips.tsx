import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SelectableChip } from '@/components/ui/SelectableChip';
import { SPACING } from '@/constants/layout';
import { messages } from '@/i18n/messages';

interface SuggestionChipsProps {
  chips: { label: string; selected: boolean; onPress: () => void }[];
}

/** A used chip stays in position as selected, so that a double press cannot hit its neighbor. */
export function SuggestionChips({ chips }: SuggestionChipsProps): ReactNode {
  if (chips.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      <AppText variant="secondary" muted>
        {messages.editor.recent}
      </AppText>
      {chips.map((chip) => (
        <SelectableChip key={chip.label} {...chip} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends through the page margins, so that chips scroll to the edge of the screen.
  scrollView: { marginHorizontal: -SPACING.lg },
  content: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxs,
  },
});
