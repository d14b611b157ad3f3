import { MAX_QTY } from '@toptan/contract/cart';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { InputBox } from '@/components/ui/InputBox';

interface QuantityStepperProps {
  title: string;
  qty: number;
  stock: number;
  onChange: (qty: number) => void;
}

const isQuantity = (text: string): boolean => /^\s*\d+\s*$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_QTY;

export function QuantityStepper({ title, qty, stock, onChange }: QuantityStepperProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string>();
  const invalid = !!typed && !isQuantity(typed);

  function step(by: number): void {
    setTyped(undefined);
    onChange(qty + by);
  }

  // A number pad has no Done key, so a quantity counts as soon as it is typed.
  function type(text: string): void {
    setTyped(text);
    if (isQuantity(text)) onChange(Number(text));
  }

  return (
    <View className="shrink gap-1">
      <View className="flex-row items-center gap-1.5">
        <GlyphButton
          icon="minus"
          fill="wash"
          label={t('cart.fewer', { title })}
          disabled={qty <= 1}
          onPress={() => step(-1)}
        />
        <InputBox
          aria-label={t('cart.quantity', { title })}
          value={typed ?? String(qty)}
          onChangeText={type}
          onBlur={() => setTyped(undefined)}
          invalid={invalid}
          keyboardType="number-pad"
          selectTextOnFocus
          className="w-16"
          style={{ textAlign: 'center' }}
        />
        <GlyphButton
          icon="plus"
          fill="wash"
          label={t('cart.more', { title })}
          disabled={qty >= Math.min(stock, MAX_QTY)}
          onPress={() => step(1)}
        />
      </View>
      <FieldError text={invalid && t('cart.quantityRange', { max: MAX_QTY })} />
    </View>
  );
}
