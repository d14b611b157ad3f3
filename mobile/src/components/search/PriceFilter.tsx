import type { FilterChoices, SearchQuery } from '@toptan/contract/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { InputBox } from '@/components/ui/InputBox';
import { Section } from '@/components/ui/Section';
import type { FilterDraft } from '@/hooks/useFilterDraft';
import { useFormats } from '@/hooks/useFormats';
import { useIsCramped } from '@/hooks/useTextRoom';

const TALLEST_BAR = 48;
/** Keeps a band of one product from filling the chart. */
const SMALLEST_SCALE = 4;

function Histogram({ bands, search }: { bands: FilterChoices['histogram']; search: SearchQuery }): ReactNode {
  const { lira } = useFormats();
  const cramped = useIsCramped();
  const { minPrice = 0, maxPrice = Infinity } = search;
  const most = Math.max(SMALLEST_SCALE, ...bands.map(({ count }) => count));
  const scale = [
    bands[0]?.from,
    bands.length > 2 && !cramped ? bands[Math.floor(bands.length / 2)]?.from : undefined,
    bands.at(-1)?.to,
  ];
  return (
    <View aria-hidden testID="price-histogram" className="gap-1">
      <View className="flex-row items-end gap-0.5 border-b border-hairline" style={{ height: TALLEST_BAR + 1 }}>
        {bands.map(({ from, to, count }, at) => (
          <View
            key={at}
            className={`flex-1 ${to >= minPrice && from <= maxPrice ? 'bg-ink' : 'bg-hairline'}`}
            style={{ height: count && Math.max(2, (count / most) * TALLEST_BAR) }}
          />
        ))}
      </View>
      <View className="min-h-4 flex-row flex-wrap justify-between">
        {scale.map((price, at) => (
          <AppText key={at} variant="caption" tone="quiet">
            {price === undefined ? '' : lira(price)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

export function PriceFilter({ draft }: { draft: FilterDraft }): ReactNode {
  const { t } = useTranslation();
  const { texts, priceFault } = draft;
  const cramped = useIsCramped();
  return (
    <Section title={t('search.filter.price')}>
      <Histogram bands={draft.choices?.histogram ?? []} search={draft.search} />
      <View className="flex-row flex-wrap gap-3">
        {(['min', 'max'] as const).map((bound) => (
          <View key={bound} className={`gap-1 ${cramped ? 'w-full' : 'flex-1'}`}>
            <AppText aria-hidden variant="small" tone="quiet">
              {t(`search.${bound}Price`)}
            </AppText>
            <InputBox
              aria-label={t(`search.${bound}Price`)}
              inputMode="decimal"
              maxLength={20}
              leading={<AppText tone="quiet">₺</AppText>}
              value={texts[bound]}
              onChangeText={(typed) => draft.type({ [bound]: typed })}
              invalid={priceFault === bound || priceFault === 'order'}
            />
          </View>
        ))}
      </View>
      <FieldError text={priceFault && t(priceFault === 'order' ? 'search.minAboveMax' : 'search.notAPrice')} />
    </Section>
  );
}
