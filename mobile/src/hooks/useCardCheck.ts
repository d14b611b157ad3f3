import { useQuery } from '@tanstack/react-query';
import type { Order } from '@toptan/contract/order';
import type { CardOutcome } from '@toptan/contract/payment';
import { useEffect, useEffectEvent } from 'react';
import { checkCardPayment } from '@/api/endpoints/checkout';
import { refusalIn } from '@/api/failure';
import { syncCart } from '@/lib/cart-sync';
import { finishCheckout } from '@/lib/place-order';
import { NOT_SAVED } from '@/lib/server-data';
import { closeCard, type OpenCardPayment } from '@/stores/checkout';

/** `undecided`: cancelled while the bank is silent. The server goes on asking, and owes back whatever is taken. */
export type CardVerdict = Exclude<CardOutcome, 'pending'> | 'undecided';

function verdictOf({ outcome, order }: { outcome: CardOutcome; order: Order }): CardVerdict | undefined {
  if (outcome !== 'pending') return outcome;
  return order.paymentState === 'failed' ? 'undecided' : undefined;
}

interface CardCheck {
  /** The buyer can no longer pay, so an order that the bank has no record of may be cancelled. */
  pageClosed: boolean;
  askEvery: number;
  onVerdict: (verdict: CardVerdict) => void;
}

/** Asks until the order is paid or cancelled, and then closes the payment. */
export function useCardCheck({ orderId, lines }: OpenCardPayment, check: CardCheck): { order?: Order; error: unknown } {
  const { data, error } = useQuery({
    ...NOT_SAVED,
    queryKey: ['card-check', orderId, check.pageClosed],
    queryFn: () => checkCardPayment(orderId, check.pageClosed),
    refetchInterval: check.askEvery,
    gcTime: 0,
  });
  const verdict = data && verdictOf(data);
  const decided = !!verdict || !!refusalIn(error, 'NOT_FOUND');

  const close = useEffectEvent(() => {
    if (verdict) check.onVerdict(verdict);
    if (verdict === 'paid') finishCheckout(lines);
    // The cart may have seen the stock while this order held it.
    else void syncCart();
    closeCard(orderId);
  });
  useEffect(() => {
    if (decided) close();
  }, [decided]);
  return { order: data?.order, error };
}
