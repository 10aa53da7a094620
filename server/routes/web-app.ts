import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { API_PATH } from '@/domain/schema/api-paths';

import { HttpError } from './errors';

/** Serves the browser build, and its page for every address that is a screen. */
export async function serveWebApp(
  app: FastifyInstance,
  webRoot: string | undefined,
): Promise<void> {
  // The API works before the web app has been built.
  if (webRoot) await app.register(fastifyStatic, { root: webRoot, suppressWarning: true });
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webRoot && wantsPage && !API_PATH.test(request.url)) return reply.sendFile('index.html');
    throw new HttpError(404, 'notFound', 'There is nothing at this address');
  });
}
