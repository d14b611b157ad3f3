import type { FastifyInstance } from 'fastify';
import type { Marketplace } from '../marketplace';

/**
 * One line a request, naming the route and never the URL, the caller or the body, which may be personal.
 * Reads that succeed are logged at `debug`, since every keystroke of a search is one.
 */
export function logRequests(app: FastifyInstance, market: Marketplace): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, log } = request;
    const level = method === 'GET' && reply.statusCode < 400 ? 'debug' : 'info';
    if (market.log.isLevelEnabled(level)) {
      const ms = Math.round(reply.elapsedTime);
      log[level]({ method, route: request.routeOptions.url, status: reply.statusCode, ms }, 'request');
    }
    done();
  });
}
