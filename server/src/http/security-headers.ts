import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

// Helmet itself, because its Fastify plugin parses this policy anew on every request.
const setHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      'img-src': ["'self'", 'data:', 'blob:'],
      'connect-src': ["'self'", 'data:', 'blob:'],
      'font-src': ["'self'", 'data:'],
      'style-src': ["'self'", "'unsafe-inline'"],
      // TLS ends at the operator's proxy, and the demo has none.
      'upgrade-insecure-requests': null,
    },
  },
});

export function addSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}
