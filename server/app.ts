import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { mapRoutes } from './maps/map-routes';
import { privateLog, type LogStream } from './private-log';
import { authRoutes, requireSignIn } from './routes/auth-routes';
import type { ServerContext } from './routes/context';
import { replyWithError } from './routes/errors';
import { exportRoutes } from './routes/export-routes';
import { addHealth } from './routes/health';
import { planRoutes } from './routes/plan-routes';
import { addSecurityHeaders } from './routes/security-headers';
import { syncRoutes } from './routes/sync-routes';
import { serveWebApp } from './routes/web-app';

export interface AppOptions {
  /** The folder of the browser build; without it only the API is served. */
  readonly webRoot?: string;
  /** Which proxies may name the client's address, for the limit on failed sign-ins. */
  readonly trustProxy?: string;
  /** Standard output by default. */
  readonly logStream?: LogStream;
}

export async function buildApp(
  context: ServerContext,
  { webRoot, trustProxy = 'loopback', logStream }: AppOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({ logger: privateLog(logStream), trustProxy });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(replyWithError);
  app.decorateRequest('accountId', '');
  await addSecurityHeaders(app);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 1 },
    // At once, or many bundles would wait for the zlib threads at their full size.
    syncThreshold: Infinity,
  });

  addHealth(app, context);
  await app.register(authRoutes, context);
  await app.register(async (signedIn) => {
    signedIn.addHook('onRequest', requireSignIn(context));
    signedIn.addHook(
      'onSend',
      async (_request, reply) => void reply.header('cache-control', 'no-store'),
    );
    await signedIn.register(planRoutes, context);
    await signedIn.register(exportRoutes, context);
    await signedIn.register(syncRoutes, context);
    await signedIn.register(mapRoutes, context);
  });
  await serveWebApp(app, webRoot);
  return app;
}
