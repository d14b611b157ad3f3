import { existsSync } from 'node:fs';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { photoFolderIn, type Marketplace } from '../marketplace';
import { builtPath } from '../package-files';
import { Refusal } from '../refusal';

const FOREVER = 'public, max-age=31536000, immutable';
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const NOT_A_SCREEN = /^\/(api|photos|assets|_expo)(\/|\?|$)/;

/** Serves the photos, and the app's web build for every address that may be one of its screens. */
export async function serveFiles(app: FastifyInstance, { settings, log }: Marketplace): Promise<void> {
  await app.register(staticFiles, {
    root: photoFolderIn(settings.TOPTAN_DATA),
    prefix: '/photos/',
    decorateReply: false,
    maxAge: '1y',
    immutable: true,
  });

  const web = builtPath('web');
  const hasWeb = existsSync(web);
  if (hasWeb) {
    await app.register(staticFiles, {
      root: web,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) => reply.setHeader('cache-control', HASHED_NAME.test(path) ? FOREVER : 'no-cache'),
    });
  } else {
    log.warn('The web build is missing, so only the API is served. Run "npm run build".');
  }

  app.setNotFoundHandler((request, reply) => {
    if (hasWeb && request.method === 'GET' && !NOT_A_SCREEN.test(request.url)) return reply.sendFile('index.html');
    throw new Refusal('NOT_FOUND', 'No such route');
  });
}
