import type { CartLine } from '@toptan/contract/cart';
import type { OrderRequest } from '@toptan/contract/ordering';
import type { CardSession } from '@toptan/contract/payment';
import type { Language } from '@toptan/contract/money';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { tryVoucher } from '@/api/endpoints/cart';
import { openCardSession, sendOrder } from '@/api/endpoints/checkout';
import { refusalIn } from '@/api/failure';
import { dropOrderedLines, holdVoucher } from '@/stores/cart';
import { forgetCheckout, useCheckout } from '@/stores/checkout';
import { rememberOrder } from '@/stores/order-tokens';
import { syncCart } from './cart-sync';
import { deviceStorage } from './device-storage';
import { listKey, privateKey } from './query-keys';
import { serverData } from './server-data';

/** The store's own writes are not waited for and may fail unseen. This one rejects. */
async function saveCheckout(): Promise<void> {
  const { name = '', version } = useCheckout.persist.getOptions();
  await deviceStorage.setItem(name, JSON.stringify({ state: useCheckout.getState(), version }));
}

export function finishCheckout(orderId: number, lines: CartLine[]): void {
  router.replace(`/order/${orderId}?placed=1`);
  dropOrderedLines(lines);
  forgetCheckout();
  void syncCart();
  for (const queryKey of [listKey(), privateKey()]) void serverData.invalidateQueries({ queryKey });
}

/** A refusal means that what the phone knows of prices, stock or the voucher is out of date. */
async function catchUp({ voucherCode, lines }: OrderRequest): Promise<void> {
  await syncCart();
  if (voucherCode) await tryVoucher(voucherCode, lines).then(holdVoucher, () => undefined);
}

/**
 * Places the order, and gives the card page if one is to be opened. Until the server has answered, the key and the
 * request stay on the device, so that sending them again can only give the same order.
 */
export async function placeOrder(wanted: OrderRequest, language: Language): Promise<CardSession | undefined> {
  await syncCart();
  const attempt = useCheckout.getState().attempt ?? { key: randomUUID(), request: wanted };
  const { request, key } = attempt;
  useCheckout.setState({ attempt });
  await saveCheckout();

  const order = await sendOrder(request, key).catch(async (error: unknown) => {
    // A rate limit says nothing about whether an earlier try made the order.
    if (refusalIn(error) && !refusalIn(error, 'TOO_MANY_REQUESTS')) {
      useCheckout.setState({ attempt: undefined });
      await catchUp(request);
    }
    throw error;
  });
  rememberOrder(order);
  if (order.paymentMethod === 'transfer' || order.paymentState === 'paid')
    return void finishCheckout(order.id, request.lines);

  useCheckout.setState({ attempt: undefined, card: { orderId: order.id, lines: request.lines, returned: false } });
  await saveCheckout();
  // A page that can't be opened counts as closed, and checking the payment then releases the order.
  return openCardSession(order.id, language).catch(() => undefined);
}
