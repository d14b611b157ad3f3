import { orderRefusalDetails } from '@toptan/contract/ordering';
import { refusalIn } from '@/api/failure';
import type { Formats } from './formats';
import { wordFailure } from './word-failure';

/** As `wordFailure`, with a refusal's amounts written as money. */
export function wordOrderFailure(error: unknown, { lira }: Formats): string {
  const refusal = refusalIn(error);
  const minSpend = orderRefusalDetails.VOUCHER_MIN_SPEND.safeParse(refusal).data?.minSpend ?? 0;
  const total = orderRefusalDetails.TOTAL_CHANGED.safeParse(refusal).data?.total ?? 0;
  return wordFailure(error, { minSpend: lira(minSpend), total: lira(total) });
}
