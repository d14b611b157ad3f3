import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField } from '@/components/ui/FormField';

export function EmailField<Typed extends FieldValues, Checked>(
  props: ComponentProps<typeof FormField<Typed, Checked>>,
): ReactNode {
  return (
    <FormField keyboardType="email-address" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />
  );
}
