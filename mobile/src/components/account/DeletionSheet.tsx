import { useMutation } from '@tanstack/react-query';
import { accountDeletionForm } from '@toptan/contract/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendAccountDeletion } from '@/api/endpoints/account';
import { AppText } from '@/components/ui/AppText';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { PageSheet } from '@/components/ui/PageSheet';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { forgetUnfinishedWork } from '@/lib/changing-hands';
import { wordFailure } from '@/lib/word-failure';
import { endSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { PasswordField } from './PasswordField';

export function DeletionSheet({ memberId, onClose }: { memberId: number; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(accountDeletionForm, { password: '' });
  const deletion = useMutation({
    mutationFn: sendAccountDeletion,
    onError: (error) => form.setError('password', { message: wordFailure(error) }),
    async onSuccess() {
      onClose();
      forgetUnfinishedWork(memberId);
      await endSession();
      showToast(t('account.deletion.done'));
    },
  });
  const submit = form.handleSubmit((values) => deletion.mutate(values));
  return (
    <PageSheet
      title={t('account.deletion.title')}
      onClose={onClose}
      footer={
        <OnlineButton kind="danger" label={t('account.deletion.confirm')} busy={deletion.isPending} onPress={submit} />
      }
    >
      <AppText>{t('account.deletion.warning')}</AppText>
      <PasswordField control={form.control} name="password" label={t('account.entry.password')} />
    </PageSheet>
  );
}
