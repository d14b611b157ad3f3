import type { CartLine } from '@toptan/contract/cart';
import { fetchMemberCart, fetchOffers, sendCartEdits, sendGuestLines } from '@/api/endpoints/cart';
import { refusalIn } from '@/api/failure';
import { bareLines, useCart, withEdits } from '@/stores/cart';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { wordFailure } from './word-failure';

const isOwnedBy = (ownerId: number | null): boolean =>
  useCart.getState().ownerId === ownerId && (useSession.getState().user?.id ?? null) === ownerId;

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

/** The server refuses a batch that would overfill the cart, so its lines are then sent singly. */
async function sendWhatFits(send: (lines: CartLine[]) => Promise<unknown>, lines: CartLine[]): Promise<void> {
  if (lines.length === 0) return;
  try {
    await send(bareLines(lines));
  } catch (error) {
    if (!refusalIn(error, 'CART_FULL')) throw error;
    if (lines.length === 1) return showToast(wordFailure(error));
    for (const line of lines) await sendWhatFits(send, [line]);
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
