import type { Connection } from '../db/connect';
import { guessLimit, type GuessLimit } from '../http/guess-limits';

export const voucherGuessLimit = (connection: Connection): GuessLimit =>
  guessLimit(connection, 'vouchers', 100, 'VOUCHER_UNKNOWN');
