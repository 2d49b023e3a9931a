import { createHash, randomBytes } from 'node:crypto';

/** 256 random bits that are safe in an address, a header or a cookie. */
export function createSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** A fast hash, so it protects only what is too long to guess. */
export function digest(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
