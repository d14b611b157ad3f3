import type { Kurus } from '@toptan/contract/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useFormats } from '@/hooks/useFormats';

interface EarningsProps {
  /** What adds up to `net`. A deduction is negative, and a part of zero is left out. */
  parts: [label: string, amount: Kurus][];
  net: Kurus;
}

export function Earnings({ parts, net }: EarningsProps): ReactNode {
  const { t } = useTranslation();
  const { lira } = useFormats();
  return (
    <View className="gap-1">
      {parts
        .filter(([, amount]) => amount !== 0)
        .map(([label, amount]) => (
          <View key={label} className="flex-row justify-between gap-3">
            <AppText tone="quiet" className="shrink">
              {label}
            </AppText>
            <AppText>{amount < 0 ? `−${lira(-amount)}` : lira(amount)}</AppText>
          </View>
        ))}
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="strong">{t('selling.money.net')}</AppText>
        <AppText variant="price">{lira(net)}</AppText>
      </View>
    </View>
  );
}
