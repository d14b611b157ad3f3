import { useMutation } from '@tanstack/react-query';
import type { SavedAddress } from '@toptan/contract/addresses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dropAddress } from '@/api/endpoints/addresses';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { TextLink } from '@/components/ui/TextLink';
import { useConfirm } from '@/hooks/useConfirm';
import { addressesKey } from '@/lib/query-keys';
import { serverData } from '@/lib/server-data';
import { AddressText } from './AddressText';

export function SavedAddressRow({ saved, onEdit }: { saved: SavedAddress; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const { confirm, dialog } = useConfirm();
  const removal = useMutation({
    mutationFn: () => dropAddress(saved.id),
    onSuccess: () => serverData.invalidateQueries({ queryKey: addressesKey() }),
  });
  async function remove(): Promise<void> {
    const question = { title: t('account.address.removeQuestion'), message: saved.street, destructive: true };
    if (await confirm({ ...question, confirmLabel: t('common.remove') })) removal.mutate();
  }
  return (
    <View className="gap-0.5 border-b border-hairline pb-2">
      <AddressText address={saved} />
      <View className="flex-row gap-4">
        <TextLink label={t('account.address.change')} onPress={onEdit} />
        <TextLink label={t('common.remove')} tone="alert" onPress={remove} />
      </View>
      <FailureNotice error={removal.error} />
      {dialog}
    </View>
  );
}
