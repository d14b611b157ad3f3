import type { ProductVariant } from '@toptan/contract/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { useFormats } from '@/hooks/useFormats';
import { useIsCramped } from '@/hooks/useTextRoom';
import { StockLine } from './StockLine';

interface OptionPickerProps {
  variants: ProductVariant[];
  chosen: ProductVariant;
  onPick: (id: number) => void;
}

export function OptionPicker({ variants, chosen, onPick }: OptionPickerProps): ReactNode {
  const { t } = useTranslation();
  const { lira } = useFormats();
  const width = useIsCramped() ? 'w-full' : 'w-1/2';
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
              className={`p-1 active:opacity-60 ${width}`}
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
