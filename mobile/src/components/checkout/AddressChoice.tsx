import type { SavedAddress } from '@toptan/contract/addresses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { addressLine } from '@/lib/address';

interface AddressChoiceProps {
  book: SavedAddress[];
  /** Null for an address that is not in the book. */
  chosenId: number | null;
  onPick: (id: number | null) => void;
}

export function AddressChoice({ book, chosenId, onPick }: AddressChoiceProps): ReactNode {
  const { t } = useTranslation();
  const radio = (id: number | null) =>
    ({ role: 'radio', checked: id === chosenId, onPress: () => onPick(id) }) as const;
  return (
    <View role="radiogroup" aria-label={t('checkout.address')}>
      {book.map((saved) => (
        <ChoiceRow key={saved.id} title={saved.recipient} detail={addressLine(saved)} {...radio(saved.id)} />
      ))}
      <ChoiceRow title={t('checkout.anotherAddress')} {...radio(null)} />
    </View>
  );
}
