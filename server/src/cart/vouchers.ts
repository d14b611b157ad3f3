import { formatLira, toLira, type Kurus } from '@toptan/contract/money';
import { priceCart, type CartPrice } from '@toptan/contract/pricing';
import { voucherKey, type Voucher, type VoucherFault } from '@toptan/contract/voucher';
import { sql, type Selectable } from 'kysely';
import type { Db } from '../db/connect';
import { Refusal } from '../refusal';
import type { OfferedLine } from './offers';
import type { VouchersTable } from './tables';

export type VoucherRecord = Selectable<VouchersTable> & Pick<Voucher, 'storeName'>;

export const voucherStoreName = sql<string | null>`(select name from stores where stores.id = vouchers."storeId")`.as(
  'storeName',
);

export async function readVoucher(db: Db, code: string): Promise<VoucherRecord> {
  const query = db.selectFrom('vouchers').selectAll().select(voucherStoreName).where('code', '=', voucherKey(code));
  const voucher = await query.executeTakeFirst();
  if (!voucher) throw new Refusal('VOUCHER_UNKNOWN', 'There is no such code');
  if (voucher.disabled) throw refusalFor('VOUCHER_EXPIRED', voucher);
  return voucher;
}

function refusalFor(fault: VoucherFault, { minSpend, storeName }: Voucher): Refusal {
  switch (fault) {
    case 'VOUCHER_EXPIRED':
      return new Refusal(fault, 'This code has expired');
    case 'VOUCHER_USED_UP':
      return new Refusal(fault, 'This code is used up');
    case 'VOUCHER_WRONG_STORE':
      return new Refusal(fault, `This code is only for ${storeName}`, { storeName });
    case 'VOUCHER_MIN_SPEND': {
      const message = `This code needs ${formatLira(minSpend, 'en')} of items`;
      return new Refusal(fault, message, { minSpend: toLira(minSpend), storeName });
    }
  }
}

/** Prices the lines, and refuses a voucher that can't be used on them. */
export function priceOrRefuse(lines: OfferedLine[], voucher: Voucher | null, now: number): CartPrice<OfferedLine> {
  const price = priceCart(lines, voucher, now);
  if (voucher && price.voucherFault) throw refusalFor(price.voucherFault, voucher);
  return price;
}

/**
 * Changes a coupon's uses or a gift's balance, unless that would overdraw it, and tells whether it did.
 * The figure that a voucher lacks is null, and stays null.
 */
export async function adjustVoucher(trx: Db, id: number, change: { uses: number; balance: Kurus }): Promise<boolean> {
  const { numUpdatedRows } = await trx
    .updateTable('vouchers')
    .set((eb) => ({ usesLeft: eb('usesLeft', '+', change.uses), balance: eb('balance', '+', change.balance) }))
    .where('id', '=', id)
    .where((eb) => eb('usesLeft', '>=', -change.uses).or('balance', '>=', -change.balance))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
