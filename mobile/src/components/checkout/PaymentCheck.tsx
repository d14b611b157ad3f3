import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CancelButton } from '@/components/orders/CancelButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useCardCheck, type CardVerdict } from '@/hooks/useCardCheck';
import type { OpenCardPayment } from '@/stores/checkout';

const ASK_EVERY = 2500;

interface PaymentCheckProps {
  card: OpenCardPayment;
  onVerdict: (verdict: CardVerdict) => void;
}

/** Closing the card page proves nothing, so this stays until the bank has answered or the order is given up. */
export function PaymentCheck({ card, onVerdict }: PaymentCheckProps): ReactNode {
  const { t } = useTranslation();
  const { order, error } = useCardCheck(card, { pageClosed: !card.returned, askEvery: ASK_EVERY, onVerdict });
  return (
    <ScreenFrame back title={t('checkout.title')}>
      <BlankSlate icon="clock" title={t('checkout.checking')} message={t('checkout.checkingDetail')} />
      <FailureNotice error={error} />
      {order?.status === 'awaiting_payment' && <CancelButton order={order} />}
    </ScreenFrame>
  );
}
