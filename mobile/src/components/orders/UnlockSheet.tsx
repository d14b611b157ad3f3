import { useMutation } from '@tanstack/react-query';
import { unlockOrderRoute } from '@toptan/contract/ordering';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { unlockOrder } from '@/api/endpoints/orders';
import { refusalIn } from '@/api/failure';
import { AppText } from '@/components/ui/AppText';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FormField } from '@/components/ui/FormField';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { PageSheet } from '@/components/ui/PageSheet';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showOrder } from '@/lib/own-orders';

const unlockForm = unlockOrderRoute.schema.body.required();

export function UnlockSheet({ orderId, onClose }: { orderId: number; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(unlockForm, { number: '' });
  const { mutate, error, isPending } = useMutation({
    mutationFn: (number: string) => unlockOrder(orderId, number),
    onSuccess(order) {
      showOrder(order);
      onClose();
      router.push(`/order/${order.id}`);
    },
    onError(failure) {
      if (refusalIn(failure, 'NOT_FOUND')) form.setError('number', { message: t('orders.locked.wrongNumber') });
    },
  });
  const submit = form.handleSubmit(({ number }) => mutate(number));
  return (
    <PageSheet
      title={t('orders.locked.title')}
      onClose={onClose}
      footer={<OnlineButton label={t('orders.locked.unlock')} busy={isPending} onPress={submit} />}
    >
      <AppText tone="quiet">{t('orders.locked.why')}</AppText>
      <FormField
        control={form.control}
        name="number"
        label={t('orders.number')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => void submit()}
      />
      {!refusalIn(error, 'NOT_FOUND') && <FailureNotice error={error} />}
    </PageSheet>
  );
}
