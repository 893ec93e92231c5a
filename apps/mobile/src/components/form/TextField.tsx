import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-palette';
import { FieldError } from './FieldError';

/** Longer text scrolls inside the input, which keeps the caret above the keyboard. */
const MULTILINE_HEIGHT = 100;

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'style'> {
  label: string;
  errorMessage?: string | null;
}

export function TextField({
  label,
  errorMessage,
  multiline,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        error={Boolean(errorMessage)}
        multiline={multiline}
        returnKeyType={multiline ? 'default' : 'done'}
        outlineStyle={styles.outline}
        style={[styles.input, !multiline && styles.singleLineInput]}
        contentStyle={multiline && styles.multilineContent}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  field: { gap: SPACING.xs },
  outline: { borderRadius: RADIUS.control },
  input: { backgroundColor: palette.background },
  singleLineInput: { height: SIZE.textInput },
  // Text scrolls through padding, and would run under the label.
  multilineContent: {
    height: MULTILINE_HEIGHT,
    marginVertical: SPACING.md + SPACING.xxs,
    paddingTop: 0,
    paddingBottom: 0,
  },
}));
