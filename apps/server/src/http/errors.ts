import type { ErrorReply } from '@pace/core/http/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage } from '../database/outage';

/** A refusal whose message is fit to show to the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const limitKb = Math.floor(request.routeOptions.bodyLimit / 1024);
    return new ApiError(413, 'too_large', `The request is too large. Send at most ${limitKb} kB.`);
  }
  if (statusCode < 500) {
    const message = error.code?.startsWith('FST_ERR_CTP')
      ? 'The body could not be read. Send valid JSON with Content-Type: application/json.'
      : 'The request could not be read. Check its address and headers.';
    return new ApiError(statusCode, 'invalid_request', message);
  }
  if (isDatabaseOutage(error)) {
    const message = 'The server cannot reach its database. Nothing is lost: try again in a minute.';
    return new ApiError(503, 'database_unreachable', message, 5);
  }
  return new ApiError(500, 'server_fault', 'Something went wrong on our side. Try again shortly.');
}

/** Gives every failure the one shape, and keeps the causes of ours in the log. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, retryAfterSec } = toApiError(error, request);
  const hasHungUp = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (status >= 500 && !hasHungUp) request.log.error({ err: error }, 'A request failed');
  if (retryAfterSec) reply.header('retry-after', retryAfterSec);
  reply.status(status).send({ error: { code, message } } satisfies ErrorReply);
}
