import compress from '@fastify/compress';
import { defineRoute } from '@toptan/contract/route';
import { done } from '@toptan/contract/wire';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from '../accounts/routes';
import { cartRoutes } from '../cart/routes';
import { catalogueRoutes } from '../catalogue/routes';
import { communityRoutes } from '../community/routes';
import type { Marketplace } from '../marketplace';
import { orderRoutes } from '../orders/routes';
import { paymentRoutes } from '../payments/routes';
import { searchRoutes } from '../search/routes';
import { sellingRoutes } from '../selling/routes';
import { supportRoutes } from '../support/routes';
import { guardAccess } from './access';
import type { Routes } from './api';
import { answerError } from './errors';
import { serveFiles } from './files';
import { describeRoutes } from './openapi';
import { limitWrites } from './rate-limits';
import { logRequests } from './request-log';
import { addSecurityHeaders } from './security-headers';

const MAX_BODY_BYTES = 256 * 1024;

const healthRoute = defineRoute({
  method: 'GET',
  url: '/health',
  config: { access: 'public' },
  schema: { summary: 'Answers 200 once searches can be answered', response: { 200: done } },
});

const serviceRoutes: Routes = (api, { db }) => {
  api.route({
    ...healthRoute,
    handler: async () => {
      await db.selectFrom('migrations').select('name').limit(1).execute();
      return { ok: true } as const;
    },
  });
  api.get('/openapi.json', { config: { access: 'public' } }, () => api.swagger());
};

const FEATURES: Routes[] = [
  serviceRoutes,
  catalogueRoutes,
  searchRoutes,
  accountRoutes,
  cartRoutes,
  orderRoutes,
  paymentRoutes,
  communityRoutes,
  supportRoutes,
  sellingRoutes,
];

/** The whole HTTP server, not yet listening. */
export async function buildApp(market: Marketplace): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: market.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: market.settings.TOPTAN_TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_BODY_BYTES,
    // The search index is built while its routes are added, which takes as long as the catalogue needs.
    pluginTimeout: 0,
    requestTimeout: 120_000,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  logRequests(app);
  addSecurityHeaders(app);
  await describeRoutes(app);

  await app.register(
    async (api) => {
      await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
      limitWrites(api, market);
      guardAccess(api, market.db);
      for (const routes of FEATURES) await api.register(async (scope) => routes(scope, market));
    },
    { prefix: '/api' },
  );
  await serveFiles(app, market);
  return app;
}
