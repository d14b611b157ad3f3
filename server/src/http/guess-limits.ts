import type { RefusalCode } from '@toptan/contract/refusal';
import type { Connection } from '../db/connect';
import { rateLimit } from './rate-limits';
import { Refusal } from '../refusal';

/** Runs a try at a secret code on behalf of `who`. */
export type GuessLimit = <Result>(who: string, attempt: () => Promise<Result>) => Promise<Result>;

const WINDOW_SECONDS = 600;

/** Allows so many tries in ten minutes that end in the refusal `miss`. Other tries are free. */
export function guessLimit(connection: Connection, name: string, misses: number, miss: RefusalCode): GuessLimit {
  const limit = rateLimit(connection, name, misses, WINDOW_SECONDS);
  return async (who, attempt) => {
    await limit.spend(who);
    let missed = false;
    try {
      return await attempt();
    } catch (error) {
      missed = error instanceof Refusal && error.code === miss;
      throw error;
    } finally {
      if (!missed) await limit.refund(who);
    }
  };
}
