import { useMutation } from '@tanstack/react-query';
import { supportForm } from '@toptan/contract/support';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openSupportRequest, supportRequestPages } from '@/api/endpoints/support';
import { OrderChoice } from '@/components/support/OrderChoice';
import { SupportGate } from '@/components/support/SupportGate';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FormField } from '@/components/ui/FormField';
import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSupportAccess } from '@/hooks/useSupportAccess';
import { keepThread } from '@/lib/keep-thread';

const textFields = supportForm.omit({ orderId: true });

export default function NewRequestRoute(): ReactNode {
  const { t } = useTranslation();
  const { orderId, allowed, suffix } = useSupportAccess();
  const [chosenOrderId, chooseOrder] = useState(orderId || undefined);
  // A guest's only way back to their threads is through the order.
  const earlier = usePagedQuery({ ...supportRequestPages(orderId), enabled: allowed && orderId > 0 });
  const form = useSchemaForm(textFields, { subject: '', message: '' });
  const guard = useLeaveGuard(form.formState.isDirty);
  const sending = useMutation({
    mutationFn: openSupportRequest,
    onSuccess(thread) {
      keepThread(thread);
      guard.release();
      router.replace(`/support/${thread.id}${suffix}`);
    },
  });
  const submit = form.handleSubmit((values) => sending.mutate({ ...values, orderId: chosenOrderId }));

  if (!allowed) return <SupportGate />;
  return (
    <ScreenFrame
      label={t('support.title')}
      title={t('support.newRequest')}
      back
      footer={
        <>
          <FailureNotice error={sending.error} />
          <OnlineButton label={t('support.send')} busy={sending.isPending} onPress={submit} />
        </>
      }
    >
      {orderId > 0 && earlier.items.length > 0 && (
        <ListRow icon="inbox" title={t('support.earlier')} onPress={() => router.push(`/support${suffix}`)} />
      )}
      <FormField control={form.control} name="subject" label={t('support.subject')} />
      {!orderId && <OrderChoice value={chosenOrderId} onChange={chooseOrder} />}
      <FormField
        control={form.control}
        name="message"
        label={t('support.message')}
        hint={t('support.messageHint')}
        multiline
      />
      {guard.dialog}
    </ScreenFrame>
  );
}
