import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

// Helmet itself, because its Fastify plugin parses this policy anew on every request.
const setPageHeaders = helmet({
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

/** JSON is never shown as a page, and a page's headers would add half again to a compressed page of results. */
const JSON_HEADERS = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** A header that a route has set on its reply takes the place of helmet's. */
export function addSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onSend', (request, reply, _payload, done) => {
    if (!String(reply.getHeader('content-type')).startsWith('application/json')) {
      return setPageHeaders(request.raw, reply.raw, () => done());
    }
    void reply.headers(JSON_HEADERS);
    done();
  });
}
