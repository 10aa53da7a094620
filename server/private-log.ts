import type { FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/**
 * Logs failures only, and nothing that a user sent: no address, header or body. An error's
 * message is left out too, since a database quotes the values that it refused.
 */
export function privateLog(stream?: LogStream): FastifyServerOptions['logger'] {
  return {
    level: 'warn',
    stream,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions?.url }),
      err: ({ name, code, message, stack = '' }) => ({
        type: name,
        code,
        message: '',
        stack: stack.slice(stack.indexOf(message) + message.length).trim(),
      }),
    },
  };
}
