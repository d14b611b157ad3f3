import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Typed extends FieldValues, Checked> extends TextFieldProps {
  control: Control<Typed, unknown, Checked>;
  name: FieldPath<Typed>;
}

/** A `TextField` bound to a text value of a form. */
export function FormField<Typed extends FieldValues, Checked>(props: FormFieldProps<Typed, Checked>): ReactNode {
  const { control, name, ...textField } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...textField}
    />
  );
}
