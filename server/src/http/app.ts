import compress, { type FastifyCompressOptions } from '@fastify/compress';
import { defineRoute } from '@toptan/contract/route';
import { done } from '@toptan/contract/wire';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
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
import { serializerCompiler } from './serializer';
import { compiledValidator } from './validator';

const MAX_BODY_BYTES = 256 * 1024;

/** Sized for answers of a few kilobytes, for which setting up a stream or a large window costs more than the work. */
const COMPRESSION: FastifyCompressOptions = {
  encodings: ['gzip'],
  globalDecompression: false,
  syncThreshold: 64 * 1024,
  zlibOptions: { level: 2, windowBits: 13, memLevel: 5, chunkSize: 2048 },
};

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
  app.setValidatorCompiler(compiledValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  logRequests(app, market);
  addSecurityHeaders(app);
  await describeRoutes(app);

  await app.register(
    async (api) => {
      await api.register(compress, COMPRESSION);
      limitWrites(api, market);
      guardAccess(api, market.db);
      for (const routes of FEATURES) await api.register(async (scope) => routes(scope, market));
    },
    { prefix: '/api' },
  );
  await serveFiles(app, market);
  return app;
}
