import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';
import { FieldAnchor } from './FieldAnchor';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  name: FieldPath<Values>;
  /** Maps each error code of the form's schema to its text. */
  errorMessages: Record<string, string>;
  style?: StyleProp<ViewStyle>;
}

/** A `TextField` bound to a string value of the enclosing `FormProvider`. */
export function FormTextField<Values extends FieldValues>({
  name,
  errorMessages,
  style,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController<Values>({ name });
  const errorCode = fieldState.error?.message;
  return (
    <FieldAnchor field={field} style={style}>
      <TextField
        {...textFieldProps}
        value={field.value}
        onChangeText={field.onChange}
        errorMessage={errorCode && errorMessages[errorCode]}
      />
    </FieldAnchor>
  );
}
