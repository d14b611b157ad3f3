import type { Payout } from '@toptan/contract/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { useFormats } from '@/hooks/useFormats';
import { Earnings } from './Earnings';

export function PayoutCard({ payout }: { payout: Payout }): ReactNode {
  const { t } = useTranslation();
  const { date } = useFormats();
  const { periodStart, periodEnd, paidAt } = payout;
  return (
    <View testID="payout" className="mb-3 gap-3 border border-hairline p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="strong">
          {periodStart === periodEnd ? date(periodEnd) : `${date(periodStart)} – ${date(periodEnd)}`}
        </AppText>
        {paidAt ? (
          <Tag label={t('selling.payouts.paid', { day: date(paidAt) })} kind="solid" />
        ) : (
          <Tag label={t('selling.payouts.scheduled')} />
        )}
      </View>
      <Earnings
        parts={[
          [t('selling.money.gross'), payout.gross],
          [t('selling.money.commission'), -payout.commission],
          [t('selling.money.refunds'), -payout.refunds],
        ]}
        net={payout.net}
      />
    </View>
  );
}
