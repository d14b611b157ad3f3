import {
  correctTrackingRoute,
  openShipmentRoute,
  sellerCancelRoute,
  sellerShipmentsRoute,
  shipRoute,
  type CargoForm,
  type SellerShipment,
  type SellerShipmentPage,
  type ShipmentTab,
} from '@toptan/contract/seller-shipments';
import { callRoute } from '../client';

export const fetchSellerShipments = (
  tab: ShipmentTab,
  page: number,
  signal?: AbortSignal,
): Promise<SellerShipmentPage> => callRoute(sellerShipmentsRoute, { query: { tab, page }, signal });

/** Reading a shipment moves it from New to To ship, so it is never fetched ahead. */
export const openSellerShipment = (id: number, signal?: AbortSignal): Promise<SellerShipment> =>
  callRoute(openShipmentRoute, { params: { id }, signal });

export const handToCargo = (id: number, body: CargoForm): Promise<SellerShipment> =>
  callRoute(shipRoute, { params: { id }, body });

export const correctCargo = (id: number, body: CargoForm): Promise<SellerShipment> =>
  callRoute(correctTrackingRoute, { params: { id }, body });

export const cancelAsSeller = (id: number): Promise<SellerShipment> => callRoute(sellerCancelRoute, { params: { id } });
