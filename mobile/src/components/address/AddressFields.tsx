import type { Address } from '@toptan/contract/contact';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';
import { ProvincePicker } from './ProvincePicker';

/** The fields of a form whose values hold an `address`. */
export function AddressFields<Typed extends FieldValues, Checked>(props: {
  control: Control<Typed, unknown, Checked>;
}): ReactNode {
  const { control } = props;
  const { t } = useTranslation();
  const path = (part: keyof Address): FieldPath<Typed> => `address.${part}` as FieldPath<Typed>;
  const { field, fieldState } = useController({ control, name: path('province') });
  const bind = (part: keyof Address) => ({ control, name: path(part), label: t(`account.address.${part}`) });
  return (
    <>
      <FormField {...bind('recipient')} autoComplete="name" autoCapitalize="words" />
      <FormField {...bind('phone')} autoComplete="tel" keyboardType="phone-pad" placeholder="05XX XXX XX XX" />
      <ProvincePicker value={field.value ?? ''} error={fieldState.error?.message} onChange={field.onChange} />
      <FormField {...bind('district')} autoCapitalize="words" />
      <FormField {...bind('street')} autoComplete="street-address" hint={t('account.address.streetHint')} />
    </>
  );
}
