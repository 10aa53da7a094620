export type ApiFailure =
  | 'network'
  | 'timeout'
  /** The server itself refused the credentials or the refresh token. */
  | 'unauthorized'
  | 'rateLimited'
  | 'notFound'
  /** The request as such, for its size or form. Sending it again will not help. */
  | 'rejected'
  /** The server no longer serves this release of the app. */
  | 'appTooOld'
  /** The server lacks the point in a plan's history that this device has reached. */
  | 'restored'
  /** Any other status. */
  | 'server'
  /** Not what the API sends, such as a hotel network's sign-in page. */
  | 'badAnswer';

export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    message: string = failure,
    readonly status?: number,
  ) {
    super(message);
  }
}

/** Whether no answer came at all. Any status, a 5xx too, proves a connection. */
export function isUnreachable(failure: string | undefined): boolean {
  return failure === 'network' || failure === 'timeout';
}
