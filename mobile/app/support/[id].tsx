import { useMutation, useQuery } from '@tanstack/react-query';
import { MINUTE } from '@toptan/contract/calendar';
import { supportReplyForm } from '@toptan/contract/support';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchSupportThread, sendSupportMessage, supportThreadKey } from '@/api/endpoints/support';
import { MessageBubble } from '@/components/support/MessageBubble';
import { RequestStatus } from '@/components/support/RequestStatus';
import { SupportGate } from '@/components/support/SupportGate';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FormField } from '@/components/ui/FormField';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { RowText } from '@/components/ui/RowText';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSupportAccess } from '@/hooks/useSupportAccess';
import { keepThread } from '@/lib/keep-thread';
import { idFromRoute } from '@/lib/navigation';

export default function SupportThreadRoute(): ReactNode {
  const { t } = useTranslation();
  const id = idFromRoute(useLocalSearchParams().id);
  const { orderId, allowed } = useSupportAccess();
  const query = useQuery({
    queryKey: supportThreadKey(id),
    queryFn: ({ signal }) => fetchSupportThread(id, orderId, signal),
    enabled: allowed,
    staleTime: 0,
    refetchInterval: MINUTE / 2,
  });
  const form = useSchemaForm(supportReplyForm, { text: '' });
  const guard = useLeaveGuard(form.formState.isDirty);
  const sending = useMutation({
    mutationFn: (text: string) => sendSupportMessage(id, orderId, text),
    onSuccess(thread) {
      keepThread(thread);
      form.reset();
    },
  });
  const submit = form.handleSubmit(({ text }) => sending.mutate(text));

  if (!allowed) return <SupportGate />;
  return (
    <ScreenFrame
      title={t('support.title')}
      back
      onRefresh={query.refetch}
      footer={
        query.data && (
          <>
            <FailureNotice error={sending.error} />
            <OnlineButton label={t('support.send')} busy={sending.isPending} onPress={submit} />
          </>
        )
      }
    >
      <Loaded query={query}>
        {({ subject, orderNumber, status, messages }) => (
          <>
            <View className="flex-row items-center gap-3">
              <RowText title={subject} detail={orderNumber ? t('support.order', { number: orderNumber }) : ''} strong />
              <RequestStatus status={status} />
            </View>
            <View className="gap-3">
              {messages.map((message) => (
                <MessageBubble key={message.id} message={message} />
              ))}
            </View>
            {status === 'closed' && <Notice text={t('support.closedHint')} />}
            <FormField control={form.control} name="text" label={t('support.message')} multiline />
          </>
        )}
      </Loaded>
      {guard.dialog}
    </ScreenFrame>
  );
}
