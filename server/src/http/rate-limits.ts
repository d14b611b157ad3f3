import type { FastifyInstance } from 'fastify';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Connection } from '../db/connect';
import { Refusal } from '../refusal';
import { digestOf } from '../tokens';

export interface RateLimit {
  /** Counts one try by `who`, and refuses with TOO_MANY_REQUESTS past the limit. */
  spend: (who: string) => Promise<void>;
  /** Gives back a try that turned out to be honest. */
  refund: (who: string) => Promise<void>;
}

/** At most `tries` in `seconds`. On PostgreSQL the counters are in the database, so all servers share them. */
export function rateLimit({ pool }: Connection, name: string, tries: number, seconds: number): RateLimit {
  const rule = { keyPrefix: name, points: tries, duration: seconds };
  const limiter = pool
    ? new RateLimiterPostgres({
        ...rule,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rateLimits',
        tableCreated: true,
      })
    : new RateLimiterMemory(rule);
  return {
    async spend(who) {
      await limiter.consume(digestOf(who)).catch((outcome: unknown) => {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        const retryAfter = Math.ceil(outcome.msBeforeNext / 1000);
        throw new Refusal('TOO_MANY_REQUESTS', `Too many tries. Try again in ${retryAfter} s`, { retryAfter });
      });
    },
    async refund(who) {
      await limiter.reward(digestOf(who));
    },
  };
}

/** Loose, because many phones share one carrier address. */
const WRITES_PER_MINUTE = 1200;

export function limitWrites(api: FastifyInstance, connection: Connection): void {
  const writes = rateLimit(connection, 'writes', WRITES_PER_MINUTE, 60);
  api.addHook('onRequest', (request, _reply, done) => {
    if (request.method === 'GET' || request.method === 'HEAD') done();
    else writes.spend(request.ip).then(() => done(), done);
  });
}
