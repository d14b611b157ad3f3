import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Eyebrow } from './Eyebrow';
import { FieldError } from './FieldError';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps extends Omit<InputBoxProps, 'invalid'> {
  label: string;
  error?: string;
  hint?: string;
}

export function TextField({ label, error, hint, className = '', ...input }: TextFieldProps): ReactNode {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Eyebrow aria-hidden>{label}</Eyebrow>
      <InputBox aria-label={label} accessibilityHint={error ?? hint} invalid={!!error} {...input} />
      <FieldError text={error} />
      {!error && !!hint && (
        <AppText variant="small" tone="quiet">
          {hint}
        </AppText>
      )}
    </View>
  );
}
