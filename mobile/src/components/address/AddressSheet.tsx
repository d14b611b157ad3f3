import { useMutation } from '@tanstack/react-query';
import type { SavedAddress } from '@toptan/contract/addresses';
import { address, formatPhone, type Address } from '@toptan/contract/contact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveAddress } from '@/api/endpoints/addresses';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { PageSheet } from '@/components/ui/PageSheet';
import { useDiscardQuestion } from '@/hooks/useLeaveGuard';
import { SAVED_ADDRESSES_KEY } from '@/hooks/useSavedAddresses';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { serverData } from '@/lib/server-data';
import { useMember } from '@/stores/session';
import { AddressFields } from './AddressFields';

const addressForm = z.object({ address });

/** Edits `saved`, or without it adds an address. */
export function AddressSheet({ saved, onClose }: { saved?: SavedAddress; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const { mayDiscard, dialog } = useDiscardQuestion();
  const start = saved ?? {
    recipient: member?.name ?? '',
    phone: member?.phone ?? '',
    province: '',
    district: '',
    street: '',
  };
  const form = useSchemaForm(addressForm, { address: { ...start, phone: formatPhone(start.phone) } });
  const { isDirty } = form.formState;
  const save = useMutation({
    mutationFn: (typed: Address) => saveAddress(typed, saved?.id),
    async onSuccess() {
      await serverData.invalidateQueries({ queryKey: SAVED_ADDRESSES_KEY });
      onClose();
    },
  });

  async function leave(): Promise<void> {
    if (!isDirty || (await mayDiscard())) onClose();
  }

  return (
    <PageSheet
      tall
      title={t(saved ? 'account.address.edit' : 'account.address.add')}
      onClose={() => void leave()}
      footer={
        <>
          <FailureNotice error={save.error} />
          <OnlineButton
            label={t('common.save')}
            busy={save.isPending}
            onPress={form.handleSubmit((values) => save.mutate(values.address))}
          />
        </>
      }
    >
      <AddressFields control={form.control} />
      {dialog}
    </PageSheet>
  );
}
