import type { CartLine, MemberCart, Offer } from '@toptan/contract/cart';
import type { Voucher } from '@toptan/contract/voucher';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnDevice } from '@/lib/device-storage';

export type HeldLine = MemberCart['lines'][number];

/** What the server has not taken from a member yet. */
interface Backlog {
  /** Changes, as absolute quantities. 0 removes a line. */
  unsent: HeldLine[];
  /** What the member had as a guest. */
  unmerged: CartLine[];
}

interface CartState extends Backlog {
  /** Null for a guest. */
  ownerId: number | null;
  lines: HeldLine[];
  voucher: Voucher | null;
  /** The backlogs of members who are signed out, by their ids. */
  waiting: Partial<Record<number, Backlog>>;
}

const EMPTY: CartState = { ownerId: null, lines: [], unsent: [], unmerged: [], voucher: null, waiting: {} };

export const useCart = create<CartState>()(persist(() => EMPTY, keptOnDevice('cart', 1)));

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

function putLines(edits: HeldLine[]): void {
  useCart.setState(({ ownerId, lines, unsent }) => ({
    lines: withEdits(lines, edits),
    unsent: ownerId === null ? unsent : edits.reduce(replacing, unsent),
  }));
}

/** Adds the line or sets its quantity; 0 removes it. */
export const putLine = (line: HeldLine): void => putLines([line]);

export const holdVoucher = (voucher: Voucher | null): void => void useCart.setState({ voucher });

/** A guest's cart goes with them when they sign in, and joins what they left unsent before. */
export function handCartTo(ownerId: number): void {
  useCart.setState(({ lines, waiting: { [ownerId]: left, ...waiting } }) => {
    const isOlder = (line: CartLine): boolean => !lines.some(({ variantId }) => variantId === line.variantId);
    const unmerged = [...(left?.unmerged.filter(isOlder) ?? []), ...bareLines(lines)];
    const unsent = left?.unsent.filter(isOlder) ?? [];
    return { ownerId, lines: withEdits(lines, unsent), unsent, unmerged, waiting };
  });
}

/** A member's cart leaves the phone with them, but for its backlog, which waits for their next sign-in. */
export function takeCartFrom(ownerId: number): void {
  useCart.setState(({ unsent, unmerged, waiting }) => ({
    ...EMPTY,
    waiting: unsent.length + unmerged.length > 0 ? { ...waiting, [ownerId]: { unsent, unmerged } } : waiting,
  }));
}

export const forgetBacklog = (): void => void useCart.setState({ unsent: [], unmerged: [] });

/** As a member's own removals, since the server knows nothing of an order that they placed as a guest. */
export function dropOrderedLines(ordered: CartLine[]): void {
  putLines(ordered.map(({ variantId }) => ({ variantId, qty: 0, title: '', offer: null })));
  holdVoucher(null);
}
