import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '@/hooks/use-services';
import { Touchable } from './Touchable';

interface RadioOptionProps {
  label: string;
  checked: boolean;
  onSelect: () => void;
  hitSlop?: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The role, state and haptic of one option in a single-choice group. The caller styles it. */
export function RadioOption({
  label,
  checked,
  onSelect,
  ...touchableProps
}: RadioOptionProps): ReactNode {
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.signalSelection();
    onSelect();
  }

  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-label={label}
      aria-checked={checked}
      onPress={handlePress}
    />
  );
}
