import {
  cancelOrderRoute,
  cancelOrderShipmentRoute,
  lookUpOrderRoute,
  orderRoute,
  ordersRoute,
  placeOrderRoute,
  unlockOrderRoute,
} from '@toptan/contract/ordering';
import type { OrderWithToken } from '@toptan/contract/order';
import { voucherGuessLimit } from '../cart/voucher-guesses';
import { memberOf } from '../http/access';
import type { Routes } from '../http/api';
import { guessLimit } from '../http/guess-limits';
import { found } from '../refusal';
import { callerOf, lookUpOrder, orderFor } from './access';
import { cancelOrder, cancelShipment } from './cancelling';
import { unlockOrder } from './ownership';
import { placeOrder } from './placing';
import { describeOrder, describeWithToken, listMemberOrders, readOrder } from './reading';
import { readShipment } from './shipments';

export const orderRoutes: Routes = (api, market) => {
  const { db } = market;
  const voucherGuesses = voucherGuessLimit(market);
  const networkGuesses = guessLimit(market, 'lookups', 100, 'NOT_FOUND');
  const personGuesses = guessLimit(market, 'own-lookups', 20, 'NOT_FOUND');

  api.route({
    ...placeOrderRoute,
    handler: ({ body, headers, ip, member }) => {
      const buyer = { userId: member?.id, network: ip, key: headers['idempotency-key'] };
      const place = (): Promise<OrderWithToken> => placeOrder(market, buyer, body);
      return body.voucherCode ? voucherGuesses(ip, place) : place();
    },
  });
  api.route({ ...ordersRoute, handler: (request) => listMemberOrders(db, memberOf(request).id, request.query.page) });
  api.route({
    ...orderRoute,
    handler: async (request) => describeOrder(market, await orderFor(db, callerOf(request), request.params.id)),
  });
  api.route({
    ...lookUpOrderRoute,
    handler: async ({ body: { number, email }, ip }) => {
      // Counted by e-mail and address together, or a stranger could lock a buyer out.
      const order = await personGuesses(`${ip} ${email}`, () =>
        networkGuesses(ip, () => lookUpOrder(db, number, email)),
      );
      return describeWithToken(market, order);
    },
  });
  api.route({
    ...unlockOrderRoute,
    handler: async (request) => {
      const { params, body } = request;
      await personGuesses(String(memberOf(request).id), () =>
        unlockOrder(db, callerOf(request), params.id, body.number),
      );
      return readOrder(market, params.id);
    },
  });
  api.route({
    ...cancelOrderRoute,
    handler: async (request) => {
      const { id } = await orderFor(db, callerOf(request), request.params.id);
      await cancelOrder(market, id, 'buyer');
      return readOrder(market, id);
    },
  });
  api.route({
    ...cancelOrderShipmentRoute,
    handler: async (request) => {
      const { id } = await orderFor(db, callerOf(request), request.params.id);
      const shipment = await readShipment(db, request.params.shipmentId);
      await cancelShipment(market, found(shipment.orderId === id ? shipment.id : undefined, 'shipment'), 'buyer');
      return readOrder(market, id);
    },
  });
};
