import { DAY } from '@toptan/contract/calendar';
import { WHOLE } from '@toptan/contract/shares';
import { voucherCode, voucherKey, type Voucher } from '@toptan/contract/voucher';
import type { Db } from '../db/connect';
import { readPage, type Page } from '../db/paging';
import type { Marketplace } from '../marketplace';
import { found, Refusal } from '../refusal';
import { newCode } from '../tokens';
import { voucherStoreName, type VoucherRecord } from './vouchers';

export type NewVoucher = Pick<Voucher, 'kind' | 'type' | 'value'> &
  Partial<Pick<Voucher, 'code' | 'minSpend' | 'storeId' | 'validUntil'>> & { uses?: number };

function faultIn({ code, type, value, uses, validUntil }: NewVoucher, now: number): string | undefined {
  if (code !== undefined && !voucherCode.safeParse(voucherKey(code)).success)
    return 'A code has 1 to 40 letters and digits';
  if (value <= 0) return 'A voucher must be worth more than 0';
  if (type === 'percent' && value > WHOLE) return 'A percentage is at most 100';
  if (uses === 0) return 'A coupon needs at least one use';
  if (validUntil !== undefined && validUntil < now) return 'That day has passed';
  return undefined;
}

/** Unless told otherwise a voucher gets a random code and lasts a year, and a coupon has one use. */
export async function issueVoucher({ db, now }: Marketplace, voucher: NewVoucher): Promise<VoucherRecord> {
  const fault = faultIn(voucher, now());
  if (fault) throw new Refusal('INVALID_REQUEST', fault);
  const { kind, type, value, minSpend = 0, storeId = null, validUntil = now() + 365 * DAY, uses = 1 } = voucher;
  const code = voucherKey(voucher.code ?? newCode(12));
  const worth = kind === 'gift' ? { balance: value } : { uses, usesLeft: uses };
  const issued = await db
    .insertInto('vouchers')
    .values({ code, kind, type, value, minSpend, storeId, validUntil, ...worth, createdAt: now() })
    .onConflict((clash) => clash.column('code').doNothing())
    .returningAll()
    .returning(voucherStoreName)
    .executeTakeFirst();
  if (!issued) throw new Refusal('VOUCHER_CODE_TAKEN', `The code ${code} exists already`);
  return issued;
}

export const listVouchers = (db: Db, page?: number): Promise<Page<VoucherRecord>> =>
  readPage(db.selectFrom('vouchers').selectAll().select(voucherStoreName).orderBy('id', 'desc'), page);

/** Orders that used it keep their discount. */
export async function disableVoucher(db: Db, code: string): Promise<VoucherRecord> {
  const disabling = db.updateTable('vouchers').set({ disabled: 1 }).where('code', '=', voucherKey(code));
  return found(await disabling.returningAll().returning(voucherStoreName).executeTakeFirst(), `voucher: ${code}`);
}
