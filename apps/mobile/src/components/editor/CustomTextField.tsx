import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { messages } from '@/i18n/messages';
import type { CustomField } from '@dockleaf/core/custom-field/custom-field';
import { EditorTextField } from './EditorTextField';

// The numeric keypads of iOS have no minus sign.
const NUMBER_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface CustomTextFieldProps {
  /** A field of type `text` or `number`. */
  customField: CustomField;
}

/** The name is above the input, because the input's own label cannot wrap. */
export function CustomTextField({ customField }: CustomTextFieldProps): ReactNode {
  const { id, name, type } = customField;
  return (
    <View style={styles.field}>
      <AppText weight="medium">{name}</AppText>
      <EditorTextField
        name={`customValues.${id}`}
        label={messages.customFields.types[type].title}
        accessibilityLabel={name}
        keyboardType={type === 'number' ? NUMBER_KEYBOARD_TYPE : 'default'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, paddingTop: SPACING.md },
});
