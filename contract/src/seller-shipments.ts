import { z } from 'zod';
import { categoryId } from './categories';
import { address } from './contact';
import { money } from './money';
import { shipmentStatus } from './order';
import { defineRoute } from './route';
import { day, id, idParams, instant, pageOf, pageQuery, typedText } from './wire';

/** `new` and `toShip` both hold the status `new`: unopened, and opened. `shipped` holds delivered ones too. */
export const shipmentTab = z.enum(['new', 'toShip', 'shipped']);
export type ShipmentTab = z.infer<typeof shipmentTab>;

export const cargoForm = z.object({ cargoCompany: typedText(60).min(1), trackingNo: typedText(60).min(1) });
export type CargoForm = z.output<typeof cargoForm>;

/** A seller knows a shipment by its id, and never sees the order's number or the buyer's e-mail. */
const shipmentHead = z.object({
  id,
  status: shipmentStatus.exclude(['awaiting_payment']),
  paidAt: instant,
  estShipDate: day,
  /** Items less the store's own discount, plus shipping. */
  gross: money,
  cargoCompany: z.string().nullable(),
  trackingNo: z.string().nullable(),
});

export const sellerShipmentRow = shipmentHead.extend({
  recipient: z.string(),
  province: z.string(),
  firstTitle: z.string(),
  lineCount: z.int(),
});
export type SellerShipmentRow = z.output<typeof sellerShipmentRow>;

const sellerShipmentPage = pageOf(sellerShipmentRow).extend({ counts: z.record(shipmentTab, z.int()) });
export type SellerShipmentPage = z.output<typeof sellerShipmentPage>;

export const sellerShipment = shipmentHead.extend({
  /** Null once the buyer has deleted their account. */
  address: address.nullable(),
  lines: z.array(
    z.object({
      id,
      title: z.string(),
      categoryId,
      optionLabel: z.string(),
      sku: z.string().nullable(),
      photo: z.string().nullable(),
      unitPrice: money,
      qty: z.int(),
    }),
  ),
  subtotal: money,
  storeDiscount: money,
  shippingFee: money,
  commission: money,
  net: money,
  shippedAt: instant.nullable(),
  deliveredAt: instant.nullable(),
  /** Set when the operator refunded it after shipping. */
  refundedAt: instant.nullable(),
});
export type SellerShipment = z.output<typeof sellerShipment>;

export const sellerShipmentsRoute = defineRoute({
  method: 'GET',
  url: '/seller/shipments',
  config: { access: 'seller' },
  schema: {
    summary: "One tab of the store's shipments: waiting ones oldest first, shipped ones newest first",
    querystring: pageQuery.extend({ tab: shipmentTab.optional() }),
    response: { 200: sellerShipmentPage },
  },
});

export const openShipmentRoute = defineRoute({
  method: 'GET',
  url: '/seller/shipments/:id',
  config: { access: 'seller' },
  schema: {
    summary: 'A shipment with its lines and address. Reading it moves it from New to To ship',
    params: idParams,
    response: { 200: sellerShipment },
  },
});

export const shipRoute = defineRoute({
  method: 'POST',
  url: '/shipments/:id/ship',
  config: { access: 'seller' },
  schema: { summary: 'Hand a shipment to cargo', params: idParams, body: cargoForm, response: { 200: sellerShipment } },
});

export const correctTrackingRoute = defineRoute({
  method: 'PUT',
  url: '/shipments/:id/tracking',
  config: { access: 'seller' },
  schema: {
    summary: "Correct a shipped shipment's cargo company or tracking number",
    params: idParams,
    body: cargoForm,
    response: { 200: sellerShipment },
  },
});

export const sellerCancelRoute = defineRoute({
  method: 'POST',
  url: '/seller/shipments/:id/cancel',
  config: { access: 'seller' },
  schema: {
    summary: 'Cancel a shipment before it ships, and refund the buyer',
    params: idParams,
    response: { 200: sellerShipment },
  },
});
