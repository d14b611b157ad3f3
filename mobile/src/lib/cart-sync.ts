import type { CartLine } from '@toptan/contract/cart';
import { fetchMemberCart, fetchOffers, sendCartEdits, sendGuestLines } from '@/api/endpoints/cart';
import { refusalIn } from '@/api/failure';
import { bareLines, useCart, withEdits } from '@/stores/cart';
import { currentMemberId } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { wordFailure } from './word-failure';

const isOwnedBy = (ownerId: number | null): boolean =>
  useCart.getState().ownerId === ownerId && currentMemberId() === ownerId;

async function refreshGuestCart(): Promise<void> {
  const asked = useCart.getState().lines.map(({ variantId }) => variantId);
  if (asked.length === 0) return;
  const offers = new Map((await fetchOffers(asked)).map((offer) => [offer.variantId, offer]));
  useCart.setState(({ lines }) => ({
    lines: lines.map((line) =>
      asked.includes(line.variantId) ? { ...line, offer: offers.get(line.variantId) ?? null } : line,
    ),
  }));
}

/** A batch is refused whole if it is too long or would overfill the cart. It is then sent in halves, removals first. */
async function sendWhatFits(send: (lines: CartLine[]) => Promise<unknown>, lines: CartLine[]): Promise<void> {
  if (lines.length === 0) return;
  try {
    await send(bareLines(lines));
  } catch (error) {
    if (!refusalIn(error, 'CART_FULL') && !refusalIn(error, 'INVALID_REQUEST')) throw error;
    if (lines.length === 1) return showToast(wordFailure(error));
    const inTurn = [...lines.filter(({ qty }) => qty === 0), ...lines.filter(({ qty }) => qty > 0)];
    const half = Math.ceil(lines.length / 2);
    await sendWhatFits(send, inTurn.slice(0, half));
    await sendWhatFits(send, inTurn.slice(half));
  }
}

async function syncMemberCart(ownerId: number): Promise<void> {
  await sendWhatFits(sendGuestLines, useCart.getState().unmerged);
  if (!isOwnedBy(ownerId)) return;
  useCart.setState({ unmerged: [] });
  const sent = useCart.getState().unsent;
  await sendWhatFits(sendCartEdits, sent);
  if (!isOwnedBy(ownerId)) return;
  const { lines } = await fetchMemberCart();
  if (!isOwnedBy(ownerId)) return;
  const unsent = useCart.getState().unsent.filter((edit) => !sent.includes(edit));
  useCart.setState({ lines: withEdits(lines, unsent), unsent });
}

let latest: Promise<void> = Promise.resolve();
let queued = false;

/**
 * Sends a member's changes and takes today's prices and stock. Runs take turns, so edits arrive in order. A failed run
 * leaves the cart as it was, for the next one to send.
 */
export function syncCart(): Promise<void> {
  if (queued) return latest;
  queued = true;
  latest = latest
    .then(() => {
      queued = false;
      const { ownerId } = useCart.getState();
      if (!isOwnedBy(ownerId)) return;
      return ownerId === null ? refreshGuestCart() : syncMemberCart(ownerId);
    })
    .catch(() => undefined);
  return latest;
}
