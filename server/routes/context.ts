import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Database } from '@/server/storage/tables';

export interface ServerContext {
  readonly db: Database;
  readonly dataDir: string;
  /** Milliseconds since 1970. */
  readonly clock: () => number;
}

export type Routes = FastifyPluginAsyncZod<ServerContext>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes behind `requireSignIn`. */
    accountId: string;
  }
}
