// What becomes of the cart, the checkout and the kept orders when a member signs in or out, by choice or by a 401.
import { forgetBacklog, handCartTo, takeCartFrom, useCart } from '@/stores/cart';
import { forgetChoices, forgetOrdersOf, useCheckout } from '@/stores/checkout';
import { forgetKeptOrders } from '@/stores/order-tokens';
import { showToast } from '@/stores/toast';
import { translator } from './i18n';

function seeOff(memberId: number): void {
  takeCartFrom(memberId);
  forgetChoices();
  forgetKeptOrders((order) => order.memberId === memberId);
  const { attempts, cards } = useCheckout.getState();
  if ([...attempts, ...cards].some((order) => order.memberId === memberId))
    showToast(translator.t('account.leftBehind.order'));
  else if (useCart.getState().waiting[memberId]) showToast(translator.t('account.leftBehind.cart'));
}

/** Goes by the cart's owner, which is kept on the device, so a sign-out that a crash cut short is finished too. */
export function passPhoneTo(memberId: number | null): void {
  const { ownerId } = useCart.getState();
  if (ownerId === memberId) return;
  if (ownerId !== null) seeOff(ownerId);
  if (memberId !== null) handCartTo(memberId);
}

/** For a member who deletes their account, and so will not come back for it. */
export function forgetUnfinishedWork(memberId: number): void {
  forgetBacklog();
  forgetOrdersOf(memberId);
}
