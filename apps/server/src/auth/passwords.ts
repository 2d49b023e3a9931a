import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { ApiError } from '../http/errors';
import type { ThrottleRule } from '../http/throttle';

/** For each e-mail address. A magic link still works for an owner whom a guesser has locked out. */
export const PASSWORD_GUESSES: ThrottleRule = { name: 'password', limit: 10, windowSec: 900 };

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
/** The list leaves out what its makers catch by pattern: repeats, and runs along a row of keys. */
const SHORT_REPEAT = /^(.{1,4})\1+$/s;
const RUNS = ['01234567890123456789', 'abcdefghijklmnopqrstuvwxyz', 'qwertyuiopasdfghjklzxcvbnm'];

function isEasyToGuess(password: string, email: string): boolean {
  const typed = password.toLowerCase();
  const reversed = [...typed].reverse().join('');
  return (
    typed === email ||
    COMMON_PASSWORDS.has(typed) ||
    SHORT_REPEAT.test(typed) ||
    RUNS.some((run) => run.includes(typed) || run.includes(reversed))
  );
}

/** Keyboards differ in how they encode an accented letter. */
function normalize(password: string): string {
  return password.normalize('NFKC');
}

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export async function hashNewPassword(password: string, email: string): Promise<string> {
  if (isEasyToGuess(normalize(password), email)) {
    const message = 'That password is too common. Try a few unrelated words.';
    throw new ApiError(400, 'common_password', message);
  }
  return hash(normalize(password));
}

export async function passwordMatches(
  storedHash: string | null,
  password: string,
): Promise<boolean> {
  if (storedHash) return verify(storedHash, normalize(password));
  // The same work, so that the time taken does not tell whether there was a password.
  await hash(password);
  return false;
}
