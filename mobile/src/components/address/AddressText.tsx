import { formatPhone, type Address } from '@toptan/contract/contact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';

export function AddressText({ address }: { address: Address }): ReactNode {
  const { recipient, street, district, province, phone } = address;
  return (
    <View>
      <AppText variant="strong" selectable>
        {recipient}
      </AppText>
      <AppText selectable>{street}</AppText>
      <AppText selectable>{`${district}, ${province}`}</AppText>
      <AppText selectable tone="quiet">
        {formatPhone(phone)}
      </AppText>
    </View>
  );
}
