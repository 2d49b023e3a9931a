/** Our server did not answer. The request may or may not have reached it. */
export class OfflineError extends Error {
  override name = 'OfflineError';

  constructor() {
    super('This needs a connection. Check your signal and try again.');
  }
}

/** Our own server's refusal or failure. The message is fit to show to the user. */
export class ServerError extends Error {
  override name = 'ServerError';
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** The session could not be renewed. Everything on the device stays as it is. */
export class SessionExpiredError extends Error {
  override name = 'SessionExpiredError';

  constructor() {
    super('Your session has ended. Sign in again to carry on; nothing is lost.');
  }
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ServerError && error.status === 401;
}
