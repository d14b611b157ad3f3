import type { CartLine } from '@toptan/contract/cart';
import type { Address } from '@toptan/contract/contact';
import type { Language } from '@toptan/contract/money';
import type { OrderWithToken } from '@toptan/contract/order';
import type { OrderRequest } from '@toptan/contract/ordering';
import type { CardSession } from '@toptan/contract/payment';
import { randomUUID } from 'expo-crypto';
import { saveAddress } from '@/api/endpoints/addresses';
import { tryVoucher } from '@/api/endpoints/cart';
import { openCardSession, sendOrder } from '@/api/endpoints/checkout';
import { refusalIn } from '@/api/failure';
import { dropOrderedLines, holdVoucher } from '@/stores/cart';
import {
  choose,
  closeAttempt,
  concerns,
  forgetChoices,
  openAttempt,
  saveCheckout,
  useCheckout,
  type OrderAttempt,
} from '@/stores/checkout';
import { rememberOrder } from '@/stores/order-tokens';
import { currentMemberId } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { syncCart } from './cart-sync';
import { translator } from './i18n';
import { addressesKey, listKey, privateKey } from './query-keys';
import { reload } from './reload';

export interface Placing {
  orderId: number;
  /** Nothing is left to do in Checkout. */
  done: boolean;
  /** The card page. If it could not be opened, checking the payment releases the order. */
  session?: CardSession;
}

export function finishCheckout(lines: CartLine[]): void {
  dropOrderedLines(lines);
  forgetChoices();
  reload(listKey(), privateKey());
}

/** These refusals come before the server has looked for the order, which an earlier try may have made. */
const saysNothing = (error: unknown): boolean =>
  !!(refusalIn(error, 'SIGN_IN_REQUIRED') ?? refusalIn(error, 'TOO_MANY_REQUESTS'));

/** A refusal means that what the phone knows of prices, stock or the voucher is out of date. */
async function catchUp(error: unknown, { voucherCode, lines }: OrderRequest): Promise<void> {
  await syncCart();
  if (refusalIn(error)?.code.startsWith('VOUCHER_')) holdVoucher(null);
  else if (voucherCode) await tryVoucher(voucherCode, lines).then(holdVoucher, () => undefined);
}

async function send(attempt: OrderAttempt, isRetry: boolean): Promise<OrderWithToken> {
  await saveCheckout();
  try {
    return await sendOrder(attempt);
  } catch (error) {
    if (refusalIn(error) && !(isRetry && saysNothing(error))) {
      closeAttempt(attempt);
      await catchUp(error, attempt.request);
    }
    throw error;
  }
}

async function addToBook(address: Address): Promise<void> {
  choose({ addressToBook: false });
  await saveAddress(address).then(
    () => reload(addressesKey()),
    () => showToast(translator.t('checkout.addressNotSaved')),
  );
}

/**
 * Places the order or, if an earlier one is unanswered, sends that again. Until the server has answered, the key and
 * the request stay on the device, so that a retry can only give the same order.
 */
export async function placeOrder(request: OrderRequest, language: Language): Promise<Placing> {
  const earlier = useCheckout.getState().attempts.find(concerns(currentMemberId()));
  const attempt = earlier ?? { key: randomUUID(), request, memberId: currentMemberId() };
  if (!earlier) openAttempt(attempt);

  const order = await send(attempt, !!earlier);
  // Signed out while it was on its way: the order is theirs to see when they come back.
  if (!concerns(currentMemberId())(attempt)) return { orderId: order.id, done: false };
  await rememberOrder(order, attempt.memberId);
  const { lines, address } = attempt.request;
  if (useCheckout.getState().choices.addressToBook) void addToBook(address);

  const orderId = order.id;
  if (order.paymentMethod === 'transfer' || order.paymentState === 'paid') {
    closeAttempt(attempt);
    finishCheckout(lines);
    return { orderId, done: true };
  }
  closeAttempt(attempt, { orderId, lines, memberId: attempt.memberId, returned: false });
  await saveCheckout();
  return { orderId, done: false, session: await openCardSession(orderId, language).catch(() => undefined) };
}
