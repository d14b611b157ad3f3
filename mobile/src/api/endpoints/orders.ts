import type { Order, OrderWithToken } from '@toptan/contract/order';
import {
  cancelOrderRoute,
  cancelOrderShipmentRoute,
  lookUpOrderRoute,
  orderRoute,
  ordersRoute,
  unlockOrderRoute,
} from '@toptan/contract/ordering';
import type { AnswerOf } from '@toptan/contract/route';
import { orderHeaders } from '@/stores/order-tokens';
import { callRoute } from '../client';

export type OrdersPage = AnswerOf<typeof ordersRoute>;

export const fetchOrder = async (id: number, signal?: AbortSignal): Promise<Order> =>
  callRoute(orderRoute, { params: { id }, headers: await orderHeaders(id), signal });

export const fetchOrders = (page: number, signal?: AbortSignal): Promise<OrdersPage> =>
  callRoute(ordersRoute, { query: { page }, signal });

export const lookUpOrder = (body: { number: string; email: string }): Promise<OrderWithToken> =>
  callRoute(lookUpOrderRoute, { body });

/** Without a number, the token kept on this phone is the proof. */
export const unlockOrder = async (id: number, number?: string): Promise<Order> =>
  callRoute(unlockOrderRoute, { params: { id }, headers: await orderHeaders(id), body: { number } });

export const cancelOrder = async (id: number): Promise<Order> =>
  callRoute(cancelOrderRoute, { params: { id }, headers: await orderHeaders(id) });

export const cancelShipment = async (id: number, shipmentId: number): Promise<Order> =>
  callRoute(cancelOrderShipmentRoute, { params: { id, shipmentId }, headers: await orderHeaders(id) });
