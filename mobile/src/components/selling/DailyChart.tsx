import type { StoreSales } from '@toptan/contract/sales';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { useFormats } from '@/hooks/useFormats';

const CHART_HEIGHT = 128;
/** A day without sales keeps a stub, so that every day has its place. */
const STUB_HEIGHT = 2;

/** A bar for each day, over the figures of one. Thirty bars are too thin for a thumb, so arrows choose the day. */
export function DailyChart({ daily }: Pick<StoreSales, 'daily'>): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const last = daily.length - 1;
  const [at, setAt] = useState(last);
  const chosen = daily[at];
  if (!chosen) return null;

  const peak = Math.max(...daily.map(({ gross }) => gross));
  const best = t('selling.sales.bestDay', { amount: formats.lira(peak) });
  return (
    <View className="gap-2">
      <AppText variant="caption" tone="quiet">
        {best}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('selling.sales.daily')}
        className="flex-row items-end"
        style={{ height: CHART_HEIGHT, gap: daily.length > 7 ? 3 : 8 }}
      >
        {daily.map(({ day, gross }) => (
          <View
            key={day}
            testID="day-bar"
            className={`flex-1 ${day === chosen.day ? 'bg-highlight' : gross ? 'bg-ink' : 'bg-hairline'}`}
            style={{ height: Math.max(STUB_HEIGHT, (gross / (peak || 1)) * CHART_HEIGHT) }}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        <GlyphButton
          icon="chevron-left"
          fill="wash"
          label={t('selling.sales.dayBefore')}
          disabled={at === 0}
          onPress={() => setAt(at - 1)}
        />
        <View role="status" aria-live="polite" className="flex-1 items-center">
          <AppText variant="smallStrong">{formats.day(chosen.day)}</AppText>
          <AppText variant="small" tone="quiet">
            {formats.lira(chosen.gross)} · {t('selling.sales.orders', { count: chosen.orderCount })}
          </AppText>
        </View>
        <GlyphButton
          icon="chevron-right"
          fill="wash"
          label={t('selling.sales.dayAfter')}
          disabled={at === last}
          onPress={() => setAt(at + 1)}
        />
      </View>
    </View>
  );
}
