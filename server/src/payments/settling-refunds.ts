import type { Marketplace } from '../marketplace';
import { Refusal } from '../refusal';
import { creditSale } from './bank/gateway';
import { readRefund, type RefundRecord } from './refunds';
import { hasBank } from './settings';

const checkWithBank = ({ reference }: RefundRecord): string =>
  `Look for order ${reference} in the bank's own records. If the refund is there, settle it with --by-hand; if not, with --resend`;

async function sendToCard({ db, now, settings }: Marketplace, refund: RefundRecord, resend: boolean): Promise<void> {
  if (!hasBank(settings)) throw new Refusal('METHOD_NOT_OFFERED', "The bank's settings are missing");
  if (refund.sentAt !== null && !resend) {
    throw new Refusal('WRONG_STATE', `This refund was sent, and its outcome is unknown. ${checkWithBank(refund)}`);
  }
  // Recorded before it is sent, so that neither a crash nor a second operator can send it twice.
  const thisRefund = db.updateTable('refunds').where('id', '=', refund.id).where('settledAt', 'is', null);
  const { numUpdatedRows } = await thisRefund
    .set({ sentAt: now() })
    .where((eb) => eb('sentAt', 'is', null).or('sentAt', '<', resend ? now() - settings.TOPTAN_BANK_TIMEOUT_MS : 0))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new Refusal('WRONG_STATE', 'This refund is being sent just now');

  const verdict = await creditSale(settings, refund.reference, refund.amount);
  if (verdict.kind === 'unknown') {
    throw new Error(`The bank gave no clear answer (${verdict.why}). ${checkWithBank(refund)}`);
  }
  if (verdict.kind === 'declined') {
    await thisRefund.set({ sentAt: null }).execute();
    throw new Error(`The bank declined the refund (${verdict.why}). It is still owed`);
  }
}

export interface SettleOptions {
  /** The money went back some other way, so only record it. */
  byHand?: boolean;
  /** The operator has made sure that an earlier try, whose answer was lost, did not go through. */
  resend?: boolean;
}

/** Sends a card refund to the bank. A transfer is sent back by the operator, so it is only marked as settled. */
export async function settleRefund(
  market: Marketplace,
  id: number,
  options: SettleOptions = {},
): Promise<RefundRecord> {
  const { db, now } = market;
  const refund = await readRefund(db, id);
  if (refund.settledAt !== null) throw new Refusal('WRONG_STATE', `Refund ${id} is already settled`);
  if (refund.paymentMethod === 'card' && !options.byHand) await sendToCard(market, refund, options.resend === true);
  await db.updateTable('refunds').set({ settledAt: now() }).where('id', '=', id).execute();
  return readRefund(db, id);
}
