import { MS_PER_MIN } from '@pace/core/time/instant';
import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from '../database/database';
import { digest } from '../secrets';
import { ApiError } from './errors';
import { countedAs } from './network';

export interface ThrottleRule {
  name: string;
  limit: number;
  windowSec: number;
}

/** Counts across server processes. A subject is a network address, a user's id or an e-mail address. */
export interface Throttle {
  /** Counts a try, and answers 429 past the limit. With `tries` of 0 it only checks. */
  consume(subject: string, tries?: number): Promise<void>;
  /** Takes back a try that proved honest. Counting first keeps parallel guesses inside the limit. */
  refund(subject: string): Promise<void>;
  reset(subject: string): Promise<void>;
}

function keyOf(subject: string): string {
  return digest(countedAs(subject));
}

export function tooManyTries(waitMs: number): ApiError {
  const waitMin = Math.ceil(waitMs / MS_PER_MIN);
  const wait = waitMin > 1 ? `${waitMin} minutes` : 'a minute';
  const message = `Too many tries. Try again in ${wait}.`;
  return new ApiError(429, 'throttled', message, Math.ceil(waitMs / 1000));
}

export function createThrottle(pool: pg.Pool, { name, limit, windowSec }: ThrottleRule): Throttle {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'throttles',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: windowSec,
  });
  return {
    async consume(subject, tries = 1) {
      const { consumedPoints, msBeforeNext } = await limiter.penalty(keyOf(subject), tries);
      if (consumedPoints > limit) throw tooManyTries(msBeforeNext);
    },
    async refund(subject) {
      await limiter.reward(keyOf(subject));
    },
    async reset(subject) {
      await limiter.delete(keyOf(subject));
    },
  };
}

/** Drops a subject's counts under every rule. */
export async function forgetThrottled(db: Database, subject: string): Promise<void> {
  await db
    .deleteFrom('throttles')
    .where('key', 'like', `%:${keyOf(subject)}`)
    .execute();
}
