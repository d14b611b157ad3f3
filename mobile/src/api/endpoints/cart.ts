import {
  applyVoucherRoute,
  editCartRoute,
  memberCartRoute,
  mergeCartRoute,
  offersRoute,
  type CartLine,
  type MemberCart,
  type Offer,
} from '@toptan/contract/cart';
import type { Voucher } from '@toptan/contract/voucher';
import { callRoute } from '../client';

export const fetchOffers = async (variantIds: number[]): Promise<Offer[]> =>
  (await callRoute(offersRoute, { query: { variantIds } })).offers;

export const fetchMemberCart = (): Promise<MemberCart> => callRoute(memberCartRoute);

export const sendCartEdits = (lines: CartLine[]): Promise<MemberCart> => callRoute(editCartRoute, { body: { lines } });

export const sendGuestLines = (lines: CartLine[]): Promise<MemberCart> =>
  callRoute(mergeCartRoute, { body: { lines } });

export const tryVoucher = async (code: string, lines: CartLine[]): Promise<Voucher> =>
  (await callRoute(applyVoucherRoute, { body: { code, lines } })).voucher;
