import type { SavedAddress } from '@toptan/contract/addresses';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { AddressSheet } from '@/components/address/AddressSheet';
import { SavedAddressRow } from '@/components/address/SavedAddressRow';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Loaded } from '@/components/ui/Loaded';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useSavedAddresses } from '@/hooks/useSavedAddresses';
import { useMember } from '@/stores/session';

export default function AddressBookPage(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const addresses = useSavedAddresses();
  const [editing, setEditing] = useState<{ saved?: SavedAddress }>();
  const title = t('account.address.title');

  if (!member) return <SignInPrompt title={title} icon="map-pin" message={t('account.address.emptyHint')} />;
  return (
    <ScreenFrame
      back
      title={title}
      onRefresh={addresses.refetch}
      footer={<OnlineButton icon="plus" label={t('account.address.add')} onPress={() => setEditing({})} />}
    >
      <Loaded query={addresses}>
        {(all) =>
          all.length === 0 ? (
            <BlankSlate icon="map-pin" title={t('account.address.empty')} message={t('account.address.emptyHint')} />
          ) : (
            all.map((saved) => <SavedAddressRow key={saved.id} saved={saved} onEdit={() => setEditing({ saved })} />)
          )
        }
      </Loaded>
      {editing && <AddressSheet saved={editing.saved} onClose={() => setEditing(undefined)} />}
    </ScreenFrame>
  );
}
