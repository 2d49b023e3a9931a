import type { FastifyInstance } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Limits } from '../settings';
import { ApiError } from './errors';
import { countedAs } from './network';
import { tooManyTries } from './throttle';

/** A route that needs more sets its own `bodyLimit`. */
export const MAX_BODY_BYTES = 64 * 1024;
export const MAX_SOCKET_MESSAGE_BYTES = 4 * 1024;
const MAX_BODY_DEPTH = 16;

/** Counted in memory, because its job is to keep a flood away from the database. */
export function limitRequestRate(app: FastifyInstance, { requestsPerMinute }: Limits): void {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  app.addHook('onRequest', async ({ ip }) => {
    const { consumedPoints, msBeforeNext } = await limiter.penalty(countedAs(ip));
    if (consumedPoints > requestsPerMinute) throw tooManyTries(msBeforeNext);
  });
}

export function limitSockets(app: FastifyInstance, limits: Limits): void {
  const countByAddress = new Map<string, number>();
  let total = 0;

  function count(ip: string, step: 1 | -1): void {
    total += step;
    const held = (countByAddress.get(ip) ?? 0) + step;
    if (held > 0) countByAddress.set(ip, held);
    else countByAddress.delete(ip);
  }

  app.addHook('onRequest', async (request) => {
    const { ws, socket } = request;
    if (!ws || socket.destroyed) return;
    const ip = countedAs(request.ip);
    const held = countByAddress.get(ip) ?? 0;
    if (total >= limits.socketsPerProcess || held >= limits.socketsPerAddress) {
      throw new ApiError(429, 'too_many_sockets', 'Too many open sockets. Poll instead.', 30);
    }
    count(ip, 1);
    socket.once('close', () => count(ip, -1));
  });
}

function isDeeperThan(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((child) => isDeeperThan(child, depth - 1));
}

export function limitBodyDepth(app: FastifyInstance): void {
  app.addHook('preValidation', async ({ body }) => {
    if (!isDeeperThan(body, MAX_BODY_DEPTH)) return;
    throw new ApiError(400, 'invalid_request', `Nest the body at most ${MAX_BODY_DEPTH} deep.`);
  });
}
