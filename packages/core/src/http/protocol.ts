/** On every reply of ours, so that a Wi-Fi login page or a proxy's error is never taken for one. */
export const SERVER_MARK_HEADER = 'x-pace-server';

/**
 * The id of the account that a request is meant for. A session cookie counts only beside it:
 * another site cannot send it, and a tab cannot act for an account that signed in after its own.
 */
export const ACCOUNT_HEADER = 'x-pace-account';

/** Set to `cookie` by the website, whose tokens must stay out of its scripts' reach. */
export const TOKEN_MODE_HEADER = 'x-pace-tokens';

export interface ErrorReply {
  /** `code` is for programs. `message` is for people, and says what to do. */
  error: { code: string; message: string };
}
