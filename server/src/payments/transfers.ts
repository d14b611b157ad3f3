import { formatLira, type Kurus } from '@toptan/contract/money';
import type { PaymentState } from '@toptan/contract/order';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { readPage, type Page } from '../db/paging';
import type { Marketplace } from '../marketplace';
import { findOrder } from '../orders/access';
import { deadlineOf } from '../orders/holds';
import { withLockedOrder } from '../orders/locking';
import { found, Refusal } from '../refusal';
import { tidyCode } from '../tokens';
import { receivedFor } from './ledger';
import { receiveMoney } from './receiving';

export interface AwaitedTransfer {
  reference: string;
  number: string;
  contactName: string;
  total: Kurus;
  received: Kurus | null;
  expiresAt: number;
}

/** The nearest deadline first. */
export async function listAwaitedTransfers(db: Db, page?: number): Promise<Page<AwaitedTransfer>> {
  const orders = await readPage(
    db
      .selectFrom('orders')
      .select(['reference', 'number', 'contactName', 'total', 'createdAt', 'paymentMethod'])
      .select((eb) =>
        eb
          .selectFrom('payments')
          .select((sub) => sub.fn.sum<Kurus>('amount').as('sum'))
          .whereRef('payments.orderId', '=', 'orders.id')
          .as('received'),
      )
      .where('paymentMethod', '=', 'transfer')
      .where('paymentState', '=', sql.lit('pending'))
      .orderBy('id'),
    page,
  );
  return { ...orders, items: orders.items.map((order) => ({ ...order, expiresAt: deadlineOf(order) })) };
}

export interface TransferOutcome {
  number: string;
  paymentState: PaymentState;
  amountDue: Kurus;
  /** As much of this transfer as must go back. */
  owedBack: Kurus;
}

/** What the operator vouches for, where the entry looks like a slip. */
export interface TransferOptions {
  /** The order already has a transfer, and this is not the same one entered twice. */
  another?: boolean;
  /** The amount is not the one expected, and is no typing mistake. */
  differs?: boolean;
}

/** A wrong entry would have the marketplace ship goods or refund money against money that it never had. */
function refuseSlips(amount: Kurus, total: Kurus, earlier: Kurus, { another, differs }: TransferOptions): void {
  const lira = (kurus: Kurus): string => formatLira(kurus, 'en');
  if (earlier > 0 && !another) {
    const recorded = `${lira(earlier)} is already recorded for this reference`;
    throw new Refusal('WRONG_STATE', `${recorded}. If this is a further transfer, add --another`);
  }
  const expected = earlier < total ? total - earlier : total;
  if (amount !== expected && !differs) {
    const gap = `${lira(Math.abs(amount - expected))} ${amount > expected ? 'more' : 'less'}`;
    const surprise = `${lira(amount)} is ${gap} than the ${lira(expected)} expected, so nothing was recorded`;
    throw new Refusal('INVALID_REQUEST', `${surprise}. If that is what arrived, add --differs. It can't be undone`);
  }
}

/** Records a transfer seen on the bank statement. */
export async function confirmTransfer(
  market: Marketplace,
  reference: string,
  amount: Kurus,
  options: TransferOptions = {},
): Promise<TransferOutcome> {
  if (amount <= 0) throw new Refusal('INVALID_REQUEST', 'The amount must be more than 0');
  const sought = market.db.selectFrom('orders').select('id').where('reference', '=', tidyCode(reference));
  const { id } = found(
    await sought.where('paymentMethod', '=', 'transfer').executeTakeFirst(),
    `transfer reference: ${reference}`,
  );
  return withLockedOrder(market.db, id, async (trx, order) => {
    const earlier = await receivedFor(trx, id);
    refuseSlips(amount, order.total, earlier, options);
    await receiveMoney(trx, order, amount, market.now());
    const { number, paymentState } = found(await findOrder(trx, id), 'order');
    const wasDue = order.paymentState === 'pending' ? order.total - earlier : 0;
    return { number, paymentState, amountDue: Math.max(wasDue - amount, 0), owedBack: Math.max(amount - wasDue, 0) };
  });
}
