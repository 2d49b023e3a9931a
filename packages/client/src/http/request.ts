import { SERVER_MARK_HEADER, type ErrorReply } from '@pace/core/http/protocol';
import type { ServerLink } from '../platform/platform';
import { OfflineError, ServerError } from './errors';

export type HttpLink = Pick<ServerLink, 'serverUrl' | 'fetch' | 'clock'>;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
  headers?: Record<string, string>;
  /** For a download too large for the usual ten seconds. */
  timeoutMs?: number;
}

const REQUEST_TIMEOUT_MS = 10_000;

/** Rejects unless the whole of an answer came from our own server. */
async function exchange(
  { serverUrl, fetch }: HttpLink,
  { method, path, body, headers }: ApiRequest,
  signal: AbortSignal,
): Promise<{ status: number; reply: unknown }> {
  const response = await fetch(serverUrl + path, {
    method,
    signal,
    headers: { ...(body !== undefined && { 'content-type': 'application/json' }), ...headers },
    body: JSON.stringify(body),
  });
  if (!response.headers.has(SERVER_MARK_HEADER)) throw new OfflineError();
  const text = await response.text();
  const hasNoBody = response.status === 204 || response.status === 304;
  return { status: response.status, reply: hasNoBody ? null : JSON.parse(text) };
}

/**
 * Every request to the server goes through here. It gives the reply's JSON (`null` for 204 and
 * 304), or throws `ServerError` for our server's refusal and `OfflineError` for anything else.
 */
export async function sendRequest<Reply>(link: HttpLink, request: ApiRequest): Promise<Reply> {
  const controller = new AbortController();
  // Aborting alone is not enough: not every fetch gives up on a body that has begun to arrive.
  const timeUp = new Promise<null>((resolve) =>
    controller.signal.addEventListener('abort', () => resolve(null)),
  );
  const timeoutMs = request.timeoutMs ?? REQUEST_TIMEOUT_MS;
  const cancelTimer = link.clock.after(timeoutMs, () => controller.abort());
  const attempt = exchange(link, request, controller.signal).catch(() => null);
  const answer = await Promise.race([attempt, timeUp]);
  cancelTimer();

  if (!answer) {
    controller.abort();
    throw new OfflineError();
  }
  if (answer.status < 400) return answer.reply as Reply;
  const { error } = answer.reply as ErrorReply;
  throw new ServerError(answer.status, error.code, error.message);
}
