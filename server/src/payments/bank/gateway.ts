import { toLira, type Kurus, type Language } from '@toptan/contract/money';
import { z } from 'zod';
import { newToken } from '../../tokens';
import type { BankSettings } from '../settings';
import { isSigned, signatureOf, type FormFields } from './signature';
import { readXml, writeXml, XML_CONTENT_TYPE } from './xml';

// The virtual POS protocol that many Turkish banks share: EST/NestPay, 3D Pay Hosting.

const LIRA = '949';
const SUCCESS = '00';

const amountText = (amount: Kurus): string => toLira(amount).toFixed(2);

/** What the buyer's browser posts to the gateway to open the card page. */
export function cardPageForm(
  bank: BankSettings,
  sale: { reference: string; total: Kurus },
  returnUrl: string,
  language: Language,
): FormFields {
  const fields = {
    clientid: bank.TOPTAN_BANK_CLIENT_ID,
    storetype: '3d_pay_hosting',
    amount: amountText(sale.total),
    currency: LIRA,
    oid: sale.reference,
    okUrl: returnUrl,
    failUrl: returnUrl,
    rnd: newToken().slice(0, 20),
    lang: language,
    taksit: '',
    TranType: 'Auth',
    hashAlgorithm: 'ver3',
  };
  return { ...fields, hash: signatureOf(fields, bank.TOPTAN_BANK_STORE_KEY) };
}

/** Whether the bank itself says that this sale's page ended without an approval. */
export const isSignedFailure = (bank: BankSettings, reference: string, fields: FormFields): boolean =>
  isSigned(fields, fields.HASH, bank.TOPTAN_BANK_STORE_KEY) &&
  fields.oid === reference &&
  fields.ProcReturnCode !== SUCCESS;

const bankReply = z.object({
  CC5Response: z.object({
    ProcReturnCode: z.string(),
    ErrMsg: z.string().default(''),
    Extra: z
      .object({ TRANS_STAT: z.string(), CHARGE_TYPE_CD: z.string(), ORIG_TRANS_AMT: z.string() })
      .partial()
      .catch({}),
  }),
});

/** No usable answer came, which proves nothing either way. */
type Unknown = { kind: 'unknown'; why: string };

async function call(bank: BankSettings, request: object): Promise<z.output<typeof bankReply>['CC5Response'] | Unknown> {
  const credentials = {
    Name: bank.TOPTAN_BANK_API_USER,
    Password: bank.TOPTAN_BANK_API_PASSWORD,
    ClientId: bank.TOPTAN_BANK_CLIENT_ID,
  };
  try {
    const reply = await fetch(bank.TOPTAN_BANK_API_URL, {
      method: 'POST',
      headers: { 'content-type': XML_CONTENT_TYPE },
      body: writeXml({ CC5Request: { ...credentials, ...request } }),
      redirect: 'error',
      signal: AbortSignal.timeout(bank.TOPTAN_BANK_TIMEOUT_MS),
    });
    const answer = bankReply.safeParse(readXml(Buffer.from(await reply.arrayBuffer())));
    return answer.data?.CC5Response ?? { kind: 'unknown', why: `an unreadable answer with status ${reply.status}` };
  } catch (error) {
    return { kind: 'unknown', why: String(error) };
  }
}

export type SaleVerdict = { kind: 'approved'; amount: Kurus } | { kind: 'failed' | 'pending' | 'no_record' } | Unknown;

export async function askAboutSale(bank: BankSettings, reference: string): Promise<SaleVerdict> {
  const answer = await call(bank, { OrderId: reference, Extra: { ORDERSTATUS: 'QUERY' } });
  if ('kind' in answer) return answer;
  if (answer.ProcReturnCode !== SUCCESS) {
    const hasNoRecord = answer.ProcReturnCode === '99' && /no record found/i.test(answer.ErrMsg);
    return hasNoRecord
      ? { kind: 'no_record' }
      : { kind: 'unknown', why: `code ${answer.ProcReturnCode}: ${answer.ErrMsg}` };
  }
  const { TRANS_STAT: status = '', CHARGE_TYPE_CD: type, ORIG_TRANS_AMT: amount = '' } = answer.Extra;
  if (['D', 'ERR', 'V', 'CNCL'].includes(status)) return { kind: 'failed' };
  if (status === 'PN') return { kind: 'pending' };
  if (['A', 'C', 'S'].includes(status) && type === 'S' && /^[1-9]\d{0,14}$/.test(amount)) {
    return { kind: 'approved', amount: Number(amount) };
  }
  return { kind: 'unknown', why: `a record with status ${status} and type ${type}` };
}

export type CreditVerdict = { kind: 'approved' } | { kind: 'declined'; why: string } | Unknown;

export async function creditSale(bank: BankSettings, reference: string, amount: Kurus): Promise<CreditVerdict> {
  const answer = await call(bank, { Type: 'Credit', OrderId: reference, Currency: LIRA, Total: amountText(amount) });
  if ('kind' in answer) return answer;
  if (answer.ProcReturnCode === SUCCESS) return { kind: 'approved' };
  // 99 is the general error, after which the money may or may not have moved.
  const kind = answer.ProcReturnCode === '99' || answer.ProcReturnCode === '' ? 'unknown' : 'declined';
  return { kind, why: `code ${answer.ProcReturnCode}: ${answer.ErrMsg}` };
}
