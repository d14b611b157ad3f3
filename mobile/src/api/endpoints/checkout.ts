import type { Language } from '@toptan/contract/money';
import type { OrderWithToken, PaymentMethod } from '@toptan/contract/order';
import { placeOrderRoute, type OrderRequest } from '@toptan/contract/ordering';
import {
  cardCheckRoute,
  cardSessionRoute,
  paymentMethodsRoute,
  type CardOutcome,
  type CardSession,
} from '@toptan/contract/payment';
import { orderHeaders } from '@/stores/order-tokens';
import { callRoute } from '../client';

export const fetchPaymentMethods = async (): Promise<PaymentMethod[]> => (await callRoute(paymentMethodsRoute)).methods;

export const sendOrder = (body: OrderRequest, key: string): Promise<OrderWithToken> =>
  callRoute(placeOrderRoute, { body, headers: { 'Idempotency-Key': key } });

export const openCardSession = (id: number, language: Language): Promise<CardSession> =>
  callRoute(cardSessionRoute, { params: { id }, query: { language }, headers: orderHeaders(id) });

export const checkCardPayment = async (id: number, pageClosed: boolean): Promise<CardOutcome> =>
  (await callRoute(cardCheckRoute, { params: { id }, body: { pageClosed }, headers: orderHeaders(id) })).outcome;
