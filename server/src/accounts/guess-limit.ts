import type { Connection } from '../db/connect';
import { rateLimit } from '../http/rate-limits';

const WINDOW_SECONDS = 15 * 60;
const MISSES_PER_EMAIL = 10;
/** Loose, because many phones share one carrier address. */
const MISSES_PER_ADDRESS = 300;

type GuessLimit = <Result>(email: string, ip: string, attempt: () => Promise<Result>) => Promise<Result>;

/** Runs attempts at a secret. Each is counted before it runs, so parallel ones count too, and forgiven if right. */
export function guessLimit(connection: Connection, secret: string): GuessLimit {
  const byEmail = rateLimit(connection, `${secret}-by-email`, MISSES_PER_EMAIL, WINDOW_SECONDS);
  const byAddress = rateLimit(connection, `${secret}-by-address`, MISSES_PER_ADDRESS, WINDOW_SECONDS);
  return async (email, ip, attempt) => {
    await byAddress.spend(ip);
    await byEmail.spend(email);
    const result = await attempt();
    await Promise.all([byAddress.refund(ip), byEmail.refund(email)]);
    return result;
  };
}
