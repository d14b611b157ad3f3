import { MAX_QTY } from '@toptan/contract/cart';
import { formatLira, toLira } from '@toptan/contract/money';
import type { OrderWithToken } from '@toptan/contract/order';
import type { OrderRequest } from '@toptan/contract/ordering';
import { removeOrderedLines } from '../cart/member-cart';
import { offerLines, type OfferedLine } from '../cart/offers';
import { adjustVoucher, priceOrRefuse, readVoucher } from '../cart/vouchers';
import type { Db } from '../db/connect';
import type { Marketplace } from '../marketplace';
import { offeredMethods } from '../payments/settings';
import { Refusal } from '../refusal';
import { digestOf, newCode } from '../tokens';
import { tokenOf } from './access';
import { holdersTurn, startHold } from './holds';
import { insertShipments } from './inserting-shipments';
import { presentOrder, type OrderParts } from './presenting';
import { describeWithToken } from './reading';
import { refuseShortages, takeStock } from './stock';
import type { OrderRow } from './tables';

export interface Buyer {
  /** Unset for a guest. */
  userId?: number;
  /** The caller's network address. */
  network: string;
  /** The idempotency key. */
  key: string;
}

const digestsOf = (buyer: Buyer, request: OrderRequest): Pick<OrderRow, 'keyDigest' | 'requestDigest'> => ({
  keyDigest: digestOf(buyer.key),
  // The key is mixed in so that the digest can't confirm a guess at an erased address.
  requestDigest: digestOf(JSON.stringify([buyer.key, buyer.userId, request])),
});

/** Another order drew on the voucher after this one was priced, so it must be priced again. */
class VoucherMoved extends Error {}

const keyReused = (): Refusal =>
  new Refusal('IDEMPOTENCY_KEY_REUSED', 'This Idempotency-Key was used for another request');

async function linesInStock(trx: Db, request: OrderRequest): Promise<OfferedLine[]> {
  const { offered, gone } = await offerLines(trx, request.lines);
  refuseShortages([
    ...gone.map((variantId) => ({ variantId, available: 0, unavailable: true as const })),
    ...offered.filter((line) => line.qty > line.stock).map(({ variantId, stock }) => ({ variantId, available: stock })),
  ]);
  if (offered.some((line) => line.qty > MAX_QTY)) {
    const message = `At most ${MAX_QTY} of one variant`;
    throw new Refusal('INVALID_REQUEST', message, { fields: [{ path: 'lines', message }] });
  }
  return offered;
}

async function createOrder(trx: Db, market: Marketplace, buyer: Buyer, request: OrderRequest): Promise<OrderParts> {
  const { contact, address, paymentMethod, voucherCode, expectedTotal } = request;
  const holder = { email: contact.email, phone: address.phone, network: digestOf(buyer.network) };

  const now = market.now();
  const lines = await linesInStock(trx, request);
  const voucher = voucherCode ? await readVoucher(trx, voucherCode) : null;
  const { groups, discount, total } = priceOrRefuse(lines, voucher, now);
  if (expectedTotal !== undefined && expectedTotal !== total) {
    throw new Refusal('TOTAL_CHANGED', `The total is now ${formatLira(total, 'en')}`, { total: toLira(total) });
  }
  const isFree = total === 0;
  if (!isFree && !offeredMethods(market.settings).includes(paymentMethod)) {
    throw new Refusal('METHOD_NOT_OFFERED', `Payment by ${paymentMethod} is not offered`);
  }

  const order = await trx
    .insertInto('orders')
    .values({
      // Their lengths differ, so that a code of one kind is never taken for another.
      number: newCode(10),
      reference: newCode(11),
      trackingCode: newCode(12),
      ...digestsOf(buyer, request),
      userId: buyer.userId ?? null,
      contactName: contact.name,
      email: contact.email,
      address: JSON.stringify(address),
      paymentMethod,
      paymentState: isFree ? 'paid' : 'pending',
      voucherId: voucher?.id ?? null,
      discount,
      total,
      createdAt: now,
    })
    .onConflict((clash) => clash.column('keyDigest').doNothing())
    .returningAll()
    .$if(market.engine === 'postgres', (insert) => insert.returning(holdersTurn(holder)))
    .executeTakeFirst();
  if (!order) throw keyReused();

  if (!isFree) await startHold(trx, order, holder);
  const shipments = await insertShipments(trx, order, groups, market.settings.TOPTAN_COMMISSION_PERCENT);
  // A card may yet be declined, and then the buyer needs the cart again.
  if (isFree || paymentMethod === 'transfer') await removeOrderedLines(trx, order);
  // Last, so that a popular voucher or variant is locked for the shortest time.
  if (voucher && !(await adjustVoucher(trx, voucher.id, { uses: -1, balance: -discount }))) throw new VoucherMoved();
  await takeStock(trx, lines);
  return { order, shipments, voucherCode: voucher?.code ?? null, received: 0, refunds: [] };
}

/** The order that this very request made before, if it did. */
async function findPlacedOrder(
  market: Marketplace,
  buyer: Buyer,
  request: OrderRequest,
): Promise<OrderWithToken | undefined> {
  const { keyDigest, requestDigest } = digestsOf(buyer, request);
  const order = await market.db.selectFrom('orders').selectAll().where('keyDigest', '=', keyDigest).executeTakeFirst();
  if (order && order.requestDigest !== requestDigest) throw keyReused();
  return order && describeWithToken(market, order);
}

/** Prices the order and takes its stock and voucher, all in one transaction. */
export async function placeOrder(market: Marketplace, buyer: Buyer, request: OrderRequest): Promise<OrderWithToken> {
  try {
    const parts = await market.db.transaction().execute((trx) => createOrder(trx, market, buyer, request));
    return { ...presentOrder(market.settings, parts), orderToken: tokenOf(parts.order) };
  } catch (error) {
    if (error instanceof VoucherMoved) return placeOrder(market, buyer, request);
    // A retry is always refused: for its key, or sooner for the stock or voucher that its first try took.
    const placed = error instanceof Refusal && (await findPlacedOrder(market, buyer, request));
    if (placed) return placed;
    throw error;
  }
}
