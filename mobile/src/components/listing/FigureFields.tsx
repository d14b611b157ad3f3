import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField } from '@/components/ui/FormField';

/** A variant's price beside its stock. */
export function FigureFields<Typed extends FieldValues, Checked>(props: {
  control: Control<Typed, unknown, Checked>;
  price: FieldPath<Typed>;
  stock: FieldPath<Typed>;
}): ReactNode {
  const { t } = useTranslation();
  const both = { control: props.control, selectTextOnFocus: true, className: 'flex-1' };
  return (
    <View className="flex-row gap-3">
      <FormField {...both} name={props.price} label={t('listing.price')} inputMode="decimal" />
      <FormField {...both} name={props.stock} label={t('listing.stock')} inputMode="numeric" />
    </View>
  );
}
