import { toKurus, type Kurus } from '@toptan/contract/money';

export interface Sale {
  amount: Kurus;
  /** In the protocol's letters: approved, declined or pending. */
  status: 'A' | 'D' | 'PN';
  /** A sale that succeeds late leaves no record until then. */
  knownFrom: number;
  credited: Kurus;
}

const failure = (ProcReturnCode: string, ErrMsg: string): object => ({ Response: 'Error', ProcReturnCode, ErrMsg });
const APPROVED = { Response: 'Approved', ProcReturnCode: '00', ErrMsg: '' };

export const WRONG_CREDENTIALS = failure('99', 'Insufficient permissions to perform requested operation.');

/** The practice bank's sales, by the merchant's order id. They live in memory only. */
export class Books {
  readonly sales = new Map<string, Sale>();

  constructor(private readonly now: () => number) {}

  /** Like a real bank, it never charges one order twice. Tells whether the sale was recorded. */
  record(orderId: string, lira: string, status: Sale['status'], delay = 0): boolean {
    if (this.sales.get(orderId)?.status === 'A') return false;
    this.sales.set(orderId, { amount: toKurus(Number(lira)), status, knownFrom: this.now() + delay, credited: 0 });
    return true;
  }

  answerQuery(orderId: string): object {
    const sale = this.sales.get(orderId);
    if (!sale || this.now() < sale.knownFrom) return failure('99', `No record found for ${orderId}`);
    const CHARGE_TYPE_CD = sale.credited > 0 ? 'C' : 'S';
    return { ...APPROVED, Extra: { TRANS_STAT: sale.status, CHARGE_TYPE_CD, ORIG_TRANS_AMT: sale.amount } };
  }

  answerCredit(orderId: string, lira: string): object {
    const sale = this.sales.get(orderId);
    const amount = toKurus(Number(lira));
    if (sale?.status !== 'A') return failure('12', 'İade edilecek satış yok');
    if (!(amount > 0 && sale.credited + amount <= sale.amount)) return failure('13', 'İade tutarı satışı aşıyor');
    sale.credited += amount;
    return APPROVED;
  }
}
