import type { Language } from '@toptan/contract/money';
import type { OrderWithToken, PaymentMethod } from '@toptan/contract/order';
import { placeOrderRoute } from '@toptan/contract/ordering';
import { cardCheckRoute, cardSessionRoute, paymentMethodsRoute, type CardSession } from '@toptan/contract/payment';
import type { AnswerOf } from '@toptan/contract/route';
import type { OrderAttempt } from '@/stores/checkout';
import { orderHeaders } from '@/stores/order-tokens';
import { callRoute } from '../client';

export const fetchPaymentMethods = async (): Promise<PaymentMethod[]> => (await callRoute(paymentMethodsRoute)).methods;

/** A key is bound to its caller, so a guest's order is sent as a guest's even after they have signed in. */
export const sendOrder = ({ request, key, memberId }: OrderAttempt): Promise<OrderWithToken> =>
  callRoute(placeOrderRoute, {
    body: request,
    headers: { 'Idempotency-Key': key, ...(memberId === null && { Authorization: undefined }) },
  });

export const openCardSession = async (id: number, language: Language): Promise<CardSession> =>
  callRoute(cardSessionRoute, { params: { id }, query: { language }, headers: await orderHeaders(id) });

export const checkCardPayment = async (id: number, pageClosed: boolean): Promise<AnswerOf<typeof cardCheckRoute>> =>
  callRoute(cardCheckRoute, { params: { id }, body: { pageClosed }, headers: await orderHeaders(id) });
