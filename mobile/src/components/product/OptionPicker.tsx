import type { ProductVariant } from '@toptan/contract/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { useFormats } from '@/hooks/useFormats';

const LOW_STOCK = 5;

export function StockLine({ stock, inverted }: { stock: number; inverted?: boolean }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const low = stock <= LOW_STOCK;
  return (
    <AppText variant={low ? 'captionStrong' : 'caption'} tone={inverted ? 'paper' : low ? 'alert' : 'quiet'}>
      {stock === 0
        ? t('catalogue.soldOut')
        : t(low ? 'catalogue.fewLeft' : 'catalogue.stock', { stock: formats.count(stock) })}
    </AppText>
  );
}

interface OptionPickerProps {
  variants: ProductVariant[];
  chosen: ProductVariant;
  onPick: (id: number) => void;
}

export function OptionPicker({ variants, chosen, onPick }: OptionPickerProps): ReactNode {
  const { t } = useTranslation();
  const { lira } = useFormats();
  return (
    <Section title={t('catalogue.options')}>
      <View role="radiogroup" aria-label={t('catalogue.options')} className="-m-1 flex-row flex-wrap">
        {variants.map(({ id, optionLabel, price, stock }) => {
          const selected = id === chosen.id;
          const tone = selected ? 'paper' : stock === 0 ? 'quiet' : 'ink';
          return (
            <Pressable
              key={id}
              role="radio"
              aria-checked={selected}
              onPress={() => onPick(id)}
              className="w-1/2 p-1 active:opacity-60"
            >
              <View
                className={`grow gap-0.5 rounded-md border px-3 py-2.5 ${selected ? 'border-ink bg-ink' : 'border-hairline'}`}
              >
                <AppText variant="smallStrong" tone={tone} className="grow">
                  {optionLabel}
                </AppText>
                <AppText variant="price" tone={tone}>
                  {lira(price)}
                </AppText>
                <StockLine stock={stock} inverted={selected} />
              </View>
            </Pressable>
          );
        })}
      </View>
    </Section>
  );
}
