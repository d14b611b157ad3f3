import { applyVoucherRoute, editCartRoute, memberCartRoute, mergeCartRoute, offersRoute } from '@toptan/contract/cart';
import { memberOf } from '../http/access';
import type { Routes } from '../http/api';
import { editMemberCart, mergeIntoMemberCart, readMemberCart } from './member-cart';
import { offerLines, readOffers } from './offers';
import { voucherGuessLimit } from './voucher-guesses';
import { priceOrRefuse, readVoucher } from './vouchers';

export const cartRoutes: Routes = (api, market) => {
  const { db } = market;
  const voucherGuesses = voucherGuessLimit(market);

  api.route({
    ...offersRoute,
    handler: async ({ query }) => ({ offers: [...(await readOffers(db, query.variantIds)).values()] }),
  });
  api.route({ ...memberCartRoute, handler: (request) => readMemberCart(db, memberOf(request).id) });
  api.route({ ...editCartRoute, handler: (request) => editMemberCart(db, memberOf(request).id, request.body.lines) });
  api.route({
    ...mergeCartRoute,
    handler: (request) => mergeIntoMemberCart(db, memberOf(request).id, request.body.lines),
  });
  api.route({
    ...applyVoucherRoute,
    handler: async ({ body, ip }) => {
      const voucher = await voucherGuesses(ip, () => readVoucher(db, body.code));
      const { offered } = await offerLines(db, body.lines);
      return { voucher, ...priceOrRefuse(offered, voucher, market.now()) };
    },
  });
};
