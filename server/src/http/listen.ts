import { once } from 'node:events';
import type { FastifyInstance } from 'fastify';
import type { Marketplace } from '../marketplace';
import { startTimedWork } from '../orders/timed-work';

/** A phone that lost its signal in the middle of a request would otherwise hold the stop for minutes. */
const STOP_PATIENCE_MS = 10_000;

/** Serves until SIGINT or SIGTERM, then lets the requests and timed work under way finish. */
export async function serveUntilStopped(
  app: FastifyInstance,
  market: Marketplace,
  onListening: (url: string) => void = () => undefined,
): Promise<void> {
  const url = await app.listen({ port: market.settings.PORT, host: market.settings.HOST });
  const stopTimedWork = startTimedWork(market);
  onListening(url);
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  market.log.info('stopping');
  setTimeout(() => app.server.closeAllConnections(), STOP_PATIENCE_MS).unref();
  await Promise.all([app.close(), stopTimedWork()]);
}
