import { useMutation } from '@tanstack/react-query';
import type { SavedAddress } from '@toptan/contract/addresses';
import { address, type Address } from '@toptan/contract/contact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveAddress } from '@/api/endpoints/addresses';
import { FormSheet } from '@/components/ui/FormSheet';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { typedAddress } from '@/lib/address';
import { addressesKey } from '@/lib/query-keys';
import { serverData } from '@/lib/server-data';
import { useMember } from '@/stores/session';
import { AddressFields } from './AddressFields';

const addressForm = z.object({ address });

/** Edits `saved`, or without it adds an address. */
export function AddressSheet({ saved, onClose }: { saved?: SavedAddress; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const form = useSchemaForm(addressForm, { address: typedAddress(saved, member) });
  const save = useMutation({
    mutationFn: (typed: Address) => saveAddress(typed, saved?.id),
    async onSuccess() {
      await serverData.invalidateQueries({ queryKey: addressesKey() });
      onClose();
    },
  });

  return (
    <FormSheet
      tall
      title={t(saved ? 'account.address.edit' : 'account.address.add')}
      unsaved={form.formState.isDirty}
      submitLabel={t('common.save')}
      onSubmit={form.handleSubmit((values) => save.mutate(values.address))}
      request={save}
      onClose={onClose}
    >
      <AddressFields control={form.control} />
    </FormSheet>
  );
}
