import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { checkCardPayment } from '@/api/endpoints/checkout';
import { refusalIn } from '@/api/failure';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { finishCheckout } from '@/lib/place-order';
import { NOT_SAVED } from '@/lib/server-data';
import { useCheckout, type OpenCardPayment } from '@/stores/checkout';

const ASK_EVERY = 2500;

export type Unpaid = 'failed' | 'refund_due';

/** Closing the card page proves nothing, so this stays until the server has the bank's word. */
export function PaymentCheck({
  card,
  onUnpaid,
}: {
  card: OpenCardPayment;
  onUnpaid: (outcome?: Unpaid) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { data: outcome, error } = useQuery({
    ...NOT_SAVED,
    queryKey: ['card-check', card.orderId],
    queryFn: () => checkCardPayment(card.orderId, !card.returned),
    refetchInterval: ASK_EVERY,
    gcTime: 0,
  });
  const gone = !!refusalIn(error, 'NOT_FOUND');

  const settle = useEffectEvent(() => {
    if (outcome === 'paid') return finishCheckout(card.orderId, card.lines);
    onUnpaid(outcome === 'pending' ? undefined : outcome);
    useCheckout.setState({ card: undefined });
  });
  const decided = gone || (!!outcome && outcome !== 'pending');
  useEffect(() => {
    if (decided) settle();
  }, [decided]);

  return (
    <ScreenFrame back title={t('checkout.title')}>
      <BlankSlate icon="clock" title={t('checkout.checking')} message={t('checkout.checkingDetail')} />
      <FailureNotice error={error} />
    </ScreenFrame>
  );
}
