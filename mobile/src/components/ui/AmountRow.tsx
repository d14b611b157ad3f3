import type { Kurus } from '@toptan/contract/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import { AppText } from './AppText';

interface AmountRowProps {
  label: string;
  /** A deduction is negative. */
  amount: Kurus;
  /** The sum of the rows above it. */
  total?: boolean;
}

export function AmountRow({ label, amount, total }: AmountRowProps): ReactNode {
  const { lira } = useFormats();
  return (
    <View className="flex-row items-center justify-between gap-3">
      <AppText variant={total ? 'strong' : 'small'} tone={total ? 'ink' : 'quiet'} className="flex-1">
        {label}
      </AppText>
      <AppText variant={total ? 'title' : 'smallStrong'}>{`${amount < 0 ? '−' : ''}${lira(Math.abs(amount))}`}</AppText>
    </View>
  );
}
