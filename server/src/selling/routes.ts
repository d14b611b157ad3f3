import { payoutsRoute, storeSalesRoute } from '@toptan/contract/sales';
import { sellerOf } from '../http/access';
import type { Routes } from '../http/api';
import { listPayouts } from './payouts/ledger';
import { productRoutes } from './products/routes';
import { readSales } from './sales';
import { shipmentRoutes } from './shipment-routes';

export const sellingRoutes: Routes = async (api, market) => {
  for (const routes of [shipmentRoutes, productRoutes]) await routes(api, market);
  api.route({
    ...storeSalesRoute,
    handler: (request) => readSales(market, sellerOf(request).storeId, request.query.days),
  });
  api.route({
    ...payoutsRoute,
    handler: (request) => listPayouts(market.db, { storeId: sellerOf(request).storeId, page: request.query.page }),
  });
};
