import { getSystemErrorMessage } from 'node:util';

/** A mistake by the operator, whose message is all that they need to see. */
export class UserError extends Error {}

/** An error in plain words, without the system's codes and call names. */
export function messageOf(error: unknown): string {
  if (error instanceof AggregateError) return messageOf(error.errors[0]);
  const { message, errno, path, address, port } = error as NodeJS.ErrnoException & {
    address?: string;
    port?: number;
  };
  const place = path ?? (address && `${address}:${port}`);
  return errno && place ? `${place}: ${getSystemErrorMessage(errno)}` : message;
}
