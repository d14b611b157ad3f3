import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardCheck } from '@/hooks/useCardCheck';
import { ORDER_POLL_INTERVAL } from '@/lib/order-state';
import type { OpenCardPayment } from '@/stores/checkout';
import { showToast } from '@/stores/toast';

function QuietCheck({ card }: { card: OpenCardPayment }): ReactNode {
  const { t } = useTranslation();
  const view = { label: t('checkout.viewOrder'), onPress: () => router.push(`/order/${card.orderId}`) };
  useCardCheck(card, {
    // From here there is no telling: the page may be open under this screen, or in another tab of a browser.
    pageClosed: false,
    askEvery: ORDER_POLL_INTERVAL,
    onVerdict: (verdict) => showToast(t(`checkout.verdict.${verdict}`), view),
  });
  return null;
}

/** Follows a card payment wherever the buyer is but in Checkout, which does so itself. */
export function PaymentWatch({ card }: { card: OpenCardPayment }): ReactNode {
  return /^\/(checkout|payment)/.test(usePathname()) ? null : <QuietCheck key={card.orderId} card={card} />;
}
