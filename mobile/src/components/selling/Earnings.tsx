import type { Kurus } from '@toptan/contract/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow } from '@/components/ui/AmountRow';

interface EarningsProps {
  /** What adds up to `net`. A deduction is negative, and a part of zero is left out. */
  parts: [label: string, amount: Kurus][];
  net: Kurus;
}

export function Earnings({ parts, net }: EarningsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {parts
        .filter(([, amount]) => amount !== 0)
        .map(([label, amount]) => (
          <AmountRow key={label} label={label} amount={amount} />
        ))}
      <AmountRow total label={t('selling.money.net')} amount={net} />
    </View>
  );
}
