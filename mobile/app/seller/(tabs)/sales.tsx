import type { SalesPeriod } from '@toptan/contract/sales';
import { useFocusEffect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PayoutCard } from '@/components/selling/PayoutCard';
import { SalesFigures } from '@/components/selling/SalesFigures';
import { AppText } from '@/components/ui/AppText';
import { Loaded } from '@/components/ui/Loaded';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Section } from '@/components/ui/Section';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { reloadSales, usePayouts, useStoreSales } from '@/hooks/useStoreSales';

const PERIODS: SalesPeriod[] = [7, 30];

export default function SellerSales(): ReactNode {
  const { t } = useTranslation();
  const [days, setDays] = useState<SalesPeriod>(7);
  const sales = useStoreSales(days);
  const payouts = usePayouts();
  useFocusEffect(reloadSales);

  const options = PERIODS.map((value) => ({ value, label: t('selling.sales.period', { days: value }) }));
  return (
    <ScreenFrame
      label={t('selling.mode')}
      title={t('selling.tabs.sales')}
      toolbar={<SegmentedTabs options={options} value={days} onChange={setDays} />}
      scroll={false}
    >
      <PagedList
        list={{ ...payouts, refresh: () => Promise.all([payouts.refresh(), sales.refetch()]) }}
        header={
          <View className="gap-5 pb-3 pt-4">
            <Loaded query={sales}>{(figures) => <SalesFigures sales={figures} />}</Loaded>
            <Section title={t('selling.payouts.title')} className="border-t border-hairline pt-5">
              <AppText variant="small" tone="quiet">
                {t('selling.payouts.about')}
              </AppText>
            </Section>
          </View>
        }
        renderItem={({ item }) => <PayoutCard payout={item} />}
        empty={<AppText variant="strong">{t('selling.payouts.none')}</AppText>}
      />
    </ScreenFrame>
  );
}
