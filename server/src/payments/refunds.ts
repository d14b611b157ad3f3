import type { PaymentMethod } from '@toptan/contract/order';
import type { Selectable } from 'kysely';
import type { Db } from '../db/connect';
import { readPage, type Page } from '../db/paging';
import { found } from '../refusal';
import type { RefundsTable } from './tables';

export interface RefundRecord extends Selectable<RefundsTable> {
  number: string;
  reference: string;
  contactName: string;
  paymentMethod: PaymentMethod;
}

const refundRecords = (db: Db) =>
  db
    .selectFrom('refunds')
    .innerJoin('orders', 'orders.id', 'refunds.orderId')
    .selectAll('refunds')
    .select(['number', 'reference', 'contactName', 'paymentMethod']);

/** The oldest first. */
export const listRefundsOwed = (db: Db, page?: number): Promise<Page<RefundRecord>> =>
  readPage(refundRecords(db).where('settledAt', 'is', null).orderBy('refunds.id'), page);

export const listAllRefunds = (db: Db, page?: number): Promise<Page<RefundRecord>> =>
  readPage(refundRecords(db).orderBy('refunds.id', 'desc'), page);

export const readRefund = async (db: Db, id: number): Promise<RefundRecord> =>
  found(await refundRecords(db).where('refunds.id', '=', id).executeTakeFirst(), `refund: ${id}`);
