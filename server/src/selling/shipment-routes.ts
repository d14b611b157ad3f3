import {
  correctTrackingRoute,
  openShipmentRoute,
  sellerCancelRoute,
  sellerShipmentsRoute,
  shipRoute,
  type SellerShipment,
} from '@toptan/contract/seller-shipments';
import type { FastifyRequest } from 'fastify';
import { sellerOf } from '../http/access';
import type { Routes } from '../http/api';
import { cancelShipment } from '../orders/cancelling';
import { correctTracking, shipShipment } from '../orders/shipments';
import { listOwnShipments, openShipment, readOwnShipment } from './shipments';

export const shipmentRoutes: Routes = (api, market) => {
  const { db } = market;

  /** The rules of orders serve the operator too and don't ask whose a shipment is, so that is settled here. */
  async function moved(
    request: FastifyRequest & { params: { id: number } },
    move: (id: number) => Promise<void>,
  ): Promise<SellerShipment> {
    const { storeId } = sellerOf(request);
    const { id } = await readOwnShipment(db, storeId, request.params.id);
    await move(id);
    return readOwnShipment(db, storeId, id);
  }

  api.route({
    ...sellerShipmentsRoute,
    handler: (request) => listOwnShipments(db, sellerOf(request).storeId, request.query),
  });
  api.route({
    ...openShipmentRoute,
    handler: (request) => openShipment(market, sellerOf(request).storeId, request.params.id),
  });
  api.route({ ...shipRoute, handler: (request) => moved(request, (id) => shipShipment(market, id, request.body)) });
  api.route({
    ...correctTrackingRoute,
    handler: (request) => moved(request, (id) => correctTracking(market, id, request.body)),
  });
  api.route({
    ...sellerCancelRoute,
    handler: (request) => moved(request, (id) => cancelShipment(market, id, 'seller')),
  });
};
