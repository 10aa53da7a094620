import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { FIXED_MESSAGES } from '@/domain/schema/fixed-messages';
import { findStorageFault } from '@/server/storage/storage-fault';

/** A refusal with a code for programs and a message for people. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const notAssigned = (): HttpError =>
  new HttpError(404, 'notFound', 'No such plan is assigned to you');

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const status = error.statusCode ?? 500;
  if (status >= 500) {
    const fault = findStorageFault(error);
    request.log.error({ err: error, req: request }, fault ?? 'request failed');
    // Not 500, for which the app would in the end blame the action that it sent.
    if (fault) return reply.code(503).send({ error: 'unavailable', message: fault });
    return reply.code(500).send({ error: 'internal', message: FIXED_MESSAGES.internal });
  }
  if (status === 413 && !(error instanceof HttpError)) {
    const message = `The request is larger than the limit of ${request.routeOptions.bodyLimit} bytes`;
    return reply.code(status).send({ error: 'tooLarge', message });
  }
  // Fastify reads text/plain as one string, which then fails the schema for the wrong reason.
  if (
    status === 415 ||
    (request.headers['content-type']?.startsWith('text/plain') && error.validation)
  ) {
    const message = 'Send the body as JSON, with "Content-Type: application/json"';
    return reply.code(415).send({ error: 'badRequest', message });
  }
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  const code = error instanceof HttpError ? error.code : 'badRequest';
  return reply.code(status).send({ error: code, message: error.message });
}
