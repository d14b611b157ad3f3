import { useMutation } from '@tanstack/react-query';
import { invitationForm } from '@toptan/contract/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendInvitationCode } from '@/api/endpoints/account';
import { AppText } from '@/components/ui/AppText';
import { FormField } from '@/components/ui/FormField';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { PageSheet } from '@/components/ui/PageSheet';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { wordFailure } from '@/lib/word-failure';
import { refreshMember } from '@/stores/session';
import { showToast } from '@/stores/toast';

export function InvitationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(invitationForm, { code: '' });
  const redeem = useMutation({
    mutationFn: sendInvitationCode,
    onError: (error) => form.setError('code', { message: wordFailure(error) }),
    onSuccess(seller) {
      refreshMember(seller);
      showToast(t('account.invitation.done', { store: seller.storeName }));
      onClose();
    },
  });
  const submit = form.handleSubmit((values) => redeem.mutate(values));
  return (
    <PageSheet
      title={t('account.invitation.title')}
      onClose={onClose}
      footer={<OnlineButton label={t('account.invitation.redeem')} busy={redeem.isPending} onPress={submit} />}
    >
      <AppText tone="quiet">{t('account.invitation.hint')}</AppText>
      <FormField
        control={form.control}
        name="code"
        label={t('account.invitation.code')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </PageSheet>
  );
}
