import type { CartLine } from '@toptan/contract/cart';
import type { PaymentMethod } from '@toptan/contract/order';
import type { OrderRequest } from '@toptan/contract/ordering';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnDevice } from '@/lib/device-storage';

export type Delivery = Pick<OrderRequest, 'contact' | 'address'>;

export interface OrderAttempt {
  key: string;
  request: OrderRequest;
}

export interface OpenCardPayment {
  orderId: number;
  lines: CartLine[];
  /** The card page ended at its success address. That proves nothing, but the order is then not given up early. */
  returned: boolean;
}

/** Kept on the device, since a restart, or the web's trip to the bank, can come at any point. */
interface CheckoutState {
  delivery?: Delivery;
  method?: PaymentMethod;
  /** An order that was sent and not answered. */
  attempt?: OrderAttempt;
  card?: OpenCardPayment;
}

export const useCheckout = create<CheckoutState>()(persist(() => ({}), keptOnDevice('checkout', 1)));

export const forgetCheckout = (): void => void useCheckout.setState({}, true);

export function noteCardReturn(): void {
  useCheckout.setState(({ card }) => ({ card: card && { ...card, returned: true } }));
}
