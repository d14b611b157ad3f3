import type { StoreSales } from '@toptan/contract/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Eyebrow } from '@/components/ui/Eyebrow';
import { Section } from '@/components/ui/Section';
import { useFormats } from '@/hooks/useFormats';
import { DailyChart } from './DailyChart';

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className="grow gap-1 border border-hairline p-4">
      <Eyebrow>{label}</Eyebrow>
      <AppText variant="title">{value}</AppText>
    </View>
  );
}

export function SalesFigures({ sales }: { sales: StoreSales }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <Figure label={t('selling.sales.gross')} value={formats.lira(sales.gross)} />
        <Figure label={t('selling.sales.orderCount')} value={formats.count(sales.orderCount)} />
      </View>
      <Section title={t('selling.sales.daily')}>
        <DailyChart key={sales.daily.length} daily={sales.daily} />
      </Section>
    </>
  );
}
