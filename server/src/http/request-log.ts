import type { FastifyInstance } from 'fastify';

/**
 * One line a request, naming the route and never the URL, the caller or the body, which may be personal.
 * Reads that succeed are logged at `debug`, since every keystroke of a search is one.
 */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const level = method === 'GET' && reply.statusCode < 400 ? 'debug' : 'info';
    const ms = Math.round(reply.elapsedTime);
    request.log[level]({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
}
