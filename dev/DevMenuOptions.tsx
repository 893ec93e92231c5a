import type { ReactNode } from 'react';
import { Button, StyleSheet, Text, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { DARK_PALETTE, LIGHT_PALETTE } from '@dockleaf/core/brand/palette';

interface DevMenuOptionsProps<Option> {
  title: string;
  options: readonly Option[];
  selectedOption?: Option;
  onSelect: (option: Option) => void;
}

export function DevMenuOptions<Option extends string | number>({
  title,
  options,
  selectedOption,
  onSelect,
}: DevMenuOptionsProps<Option>): ReactNode {
  return (
    <View style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      {options.map((option) => (
        <Button
          key={option}
          title={String(option)}
          color={LIGHT_PALETTE.primary}
          disabled={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md },
  title: { width: '100%', color: DARK_PALETTE.onSurface },
});
