import swagger from '@fastify/swagger';
import type { Access, RouteSpec } from '@toptan/contract/route';
import { refusalBody } from '@toptan/contract/refusal';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { VERSION } from '../package-files';

/** The library would describe an answer as handlers return it (kuruş, numeric ids), not as it is sent. */
const wireForm = (schema: z.ZodType): object => z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0' });

const SECURITY: Record<Access, Record<string, string[]>[]> = {
  public: [],
  guest: [{}, { bearer: [] }],
  member: [{ bearer: [] }],
  seller: [{ bearer: [] }],
};

/** Collects the routes added after it, for `GET /api/openapi.json`. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Toptan', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const { response, ...request } = (document.schema ?? {}) as Partial<RouteSpec['schema']>;
      if (!response) return { url: document.url, schema: { hide: true } };
      const { url, schema } = jsonSchemaTransform({ ...document, schema: request });
      const security = SECURITY[document.route.config?.access ?? 'member'];
      return {
        url,
        schema: { ...schema, security, response: { 200: wireForm(response[200]), '4xx': wireForm(refusalBody) } },
      };
    },
  });
}
