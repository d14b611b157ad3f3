import { useMutation } from '@tanstack/react-query';
import { lookUpOrderRoute } from '@toptan/contract/ordering';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lookUpOrder } from '@/api/endpoints/orders';
import { refusalIn } from '@/api/failure';
import { EmailField } from '@/components/account/EmailField';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { rememberOrder } from '@/stores/order-tokens';

export function TrackOrderForm({ onFound }: { onFound?: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(lookUpOrderRoute.schema.body, { number: '', email: '' });
  const { mutate, error, isPending } = useMutation({
    mutationFn: lookUpOrder,
    async onSuccess(order) {
      await rememberOrder(order);
      form.reset();
      onFound?.();
      router.push(`/order/${order.id}`);
    },
  });
  const submit = form.handleSubmit((typed) => mutate(typed));
  return (
    <View className="gap-4">
      <FormField
        control={form.control}
        name="number"
        label={t('orders.track.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('orders.track.email')}
        onSubmitEditing={() => void submit()}
      />
      {refusalIn(error, 'NOT_FOUND') ? (
        <Notice kind="error" text={t('orders.track.notFound')} />
      ) : (
        <FailureNotice error={error} />
      )}
      <OnlineButton label={t('orders.track.find')} busy={isPending} onPress={submit} />
    </View>
  );
}
