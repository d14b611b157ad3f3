import type { CartLine } from '@toptan/contract/cart';
import type { PaymentMethod } from '@toptan/contract/order';
import type { OrderRequest } from '@toptan/contract/ordering';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { deviceStorage, keptOnDevice } from '@/lib/device-storage';
import { useMemberId } from './session';

export type Delivery = Pick<OrderRequest, 'contact' | 'address'>;

interface Unfinished {
  /** Null for a guest. */
  memberId: number | null;
}

/** An order that was sent and not answered. */
export interface OrderAttempt extends Unfinished {
  key: string;
  request: OrderRequest;
}

/** A card order on which the bank has not given its word. */
export interface OpenCardPayment extends Unfinished {
  orderId: number;
  lines: CartLine[];
  /** The card page ended at its success address. That proves nothing, but the order is then not given up early. */
  returned: boolean;
}

export interface CheckoutChoices {
  delivery?: Delivery;
  /** The address goes into the member's address book once the order is placed. */
  addressToBook?: boolean;
  method?: PaymentMethod;
}

/** Kept on the device, since a restart, or the web's trip to the bank, can come at any point. */
interface CheckoutState {
  choices: CheckoutChoices;
  attempts: OrderAttempt[];
  cards: OpenCardPayment[];
}

export const useCheckout = create<CheckoutState>()(
  persist((): CheckoutState => ({ choices: {}, attempts: [], cards: [] }), keptOnDevice('checkout', 1)),
);

const { getState, setState } = useCheckout;

/** The store's own writes are not waited for and may fail unseen. This one rejects. */
export async function saveCheckout(): Promise<void> {
  const { name = '', version } = useCheckout.persist.getOptions();
  await deviceStorage.setItem(name, JSON.stringify({ state: getState(), version }));
}

/** A member's waits out of sight while they are signed out. A guest's stays in view after signing in, as the cart does. */
export const concerns =
  (memberId: number | null) =>
  (unfinished: Unfinished): boolean =>
    unfinished.memberId === null || unfinished.memberId === memberId;

export function useUnfinishedOrder(): { attempt?: OrderAttempt; card?: OpenCardPayment } {
  const isTheirs = concerns(useMemberId());
  return {
    attempt: useCheckout(({ attempts }) => attempts.find(isTheirs)),
    card: useCheckout(({ cards }) => cards.find(isTheirs)),
  };
}

export const choose = (choices: CheckoutChoices): void =>
  void setState({ choices: { ...getState().choices, ...choices } });

export const forgetChoices = (): void => void setState({ choices: {} });

export const openAttempt = (attempt: OrderAttempt): void =>
  void setState({ attempts: [...getState().attempts, attempt] });

/** In one write, so that a restart finds either the attempt or its card payment. */
export function closeAttempt({ key }: OrderAttempt, card?: OpenCardPayment): void {
  setState(({ attempts, cards }) => ({
    attempts: attempts.filter((each) => each.key !== key),
    cards: card ? [...cards, card] : cards,
  }));
}

export function noteCardReturn(orderId: number): void {
  setState({ cards: getState().cards.map((card) => (card.orderId === orderId ? { ...card, returned: true } : card)) });
}

export const closeCard = (orderId: number): void =>
  void setState({ cards: getState().cards.filter((card) => card.orderId !== orderId) });

export function forgetOrdersOf(memberId: number): void {
  const isOthers = (unfinished: Unfinished): boolean => unfinished.memberId !== memberId;
  setState(({ attempts, cards }) => ({ attempts: attempts.filter(isOthers), cards: cards.filter(isOthers) }));
}
