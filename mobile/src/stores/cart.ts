import type { CartLine, MemberCart, Offer } from '@toptan/contract/cart';
import type { Voucher } from '@toptan/contract/voucher';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnDevice } from '@/lib/device-storage';

export type HeldLine = MemberCart['lines'][number];

interface CartState {
  /** Null for a guest. */
  ownerId: number | null;
  lines: HeldLine[];
  /** A member's changes that the server has not taken yet, as absolute quantities. 0 removes a line. */
  unsent: HeldLine[];
  /** What the member had as a guest, until the server has merged it. */
  unmerged: CartLine[];
  voucher: Voucher | null;
}

const EMPTY: CartState = { ownerId: null, lines: [], unsent: [], unmerged: [], voucher: null };

export const useCart = create<CartState>()(persist(() => EMPTY, keptOnDevice('cart', 1)));

export const emptyCart = (): void => void useCart.setState(EMPTY);

export const bareLines = (lines: CartLine[]): CartLine[] => lines.map(({ variantId, qty }) => ({ variantId, qty }));

const replacing = (lines: HeldLine[], line: HeldLine): HeldLine[] =>
  lines.some(({ variantId }) => variantId === line.variantId)
    ? lines.map((each) => (each.variantId === line.variantId ? line : each))
    : [...lines, line];

export const withEdits = (lines: HeldLine[], edits: HeldLine[]): HeldLine[] =>
  edits.reduce(replacing, lines).filter(({ qty }) => qty > 0);

export const lineOf = (offer: Offer, qty: number): HeldLine => ({
  variantId: offer.variantId,
  title: offer.title,
  offer,
  qty,
});

/** Adds the line or sets its quantity; 0 removes it. */
export function putLine(line: HeldLine): void {
  useCart.setState(({ ownerId, lines, unsent }) => ({
    lines: withEdits(lines, [line]),
    unsent: ownerId === null ? unsent : replacing(unsent, line),
  }));
}

export const holdVoucher = (voucher: Voucher | null): void => void useCart.setState({ voucher });

/** A guest's cart goes with them when they sign in. A member's leaves the phone when they sign out. */
export function handCartTo(ownerId: number | null): void {
  const cart = useCart.getState();
  if (cart.ownerId === ownerId) return;
  useCart.setState(cart.ownerId === null ? { ownerId, unmerged: bareLines(cart.lines) } : { ...EMPTY, ownerId });
}

/** The server takes them out of a member's cart by itself. */
export function dropOrderedLines(ordered: CartLine[]): void {
  const isKept = (line: CartLine): boolean => !ordered.some(({ variantId }) => variantId === line.variantId);
  useCart.setState(({ lines, unsent, unmerged }) => ({
    lines: lines.filter(isKept),
    unsent: unsent.filter(isKept),
    unmerged: unmerged.filter(isKept),
    voucher: null,
  }));
}
