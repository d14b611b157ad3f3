import { useQuery } from '@tanstack/react-query';
import type { CardOutcome } from '@toptan/contract/payment';
import { useEffect, useEffectEvent } from 'react';
import { checkCardPayment } from '@/api/endpoints/checkout';
import { refusalIn } from '@/api/failure';
import { finishCheckout } from '@/lib/place-order';
import { NOT_SAVED } from '@/lib/server-data';
import { closeCard, type OpenCardPayment } from '@/stores/checkout';

export type CardVerdict = Exclude<CardOutcome, 'pending'>;

interface CardCheck {
  /** The buyer can no longer pay, so an order that the bank has no record of may be cancelled. */
  pageClosed: boolean;
  askEvery: number;
  onVerdict: (verdict: CardVerdict) => void;
}

/** Asks until the server has the bank's word, and then closes the payment. Returns why the last try failed. */
export function useCardCheck({ orderId, lines }: OpenCardPayment, check: CardCheck): unknown {
  const { data: outcome, error } = useQuery({
    ...NOT_SAVED,
    queryKey: ['card-check', orderId, check.pageClosed],
    queryFn: () => checkCardPayment(orderId, check.pageClosed),
    refetchInterval: check.askEvery,
    gcTime: 0,
  });
  const verdict = outcome === 'pending' ? undefined : outcome;
  const decided = !!verdict || !!refusalIn(error, 'NOT_FOUND');

  const close = useEffectEvent(() => {
    if (verdict) check.onVerdict(verdict);
    if (verdict === 'paid') finishCheckout(lines);
    closeCard(orderId);
  });
  useEffect(() => {
    if (decided) close();
  }, [decided]);
  return error;
}
