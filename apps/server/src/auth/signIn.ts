import type { SignInForm, SignUpForm } from '@pace/core/account/schemas';
import type { Tokens } from '@pace/core/account/types';
import {
  findProfileByEmail,
  lockIfPasswordStands,
  updateProfile,
  type ProfileRow,
} from '../account/profiles';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { ApiError } from '../http/errors';
import { hashNewPassword, passwordMatches } from './passwords';
import { endSessionsOf, startSession } from './sessions';

export interface SignedIn {
  profile: ProfileRow;
  tokens: Tokens;
  needsNewPassword?: boolean;
}

export async function signUp(
  { db, clock }: ServerContext,
  { password, ...details }: SignUpForm,
): Promise<SignedIn> {
  const password_hash = await hashNewPassword(password, details.email);
  return db.transaction().execute(async (trx) => {
    const profile = await trx
      .insertInto('profiles')
      .values({ ...details, password_hash })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!profile) {
      const message = 'This address already has an account. Sign in, or reset its password.';
      throw new ApiError(409, 'email_taken', message);
    }
    return { profile, tokens: await startSession(trx, profile.id, clock.now()) };
  });
}

function wrongPassword(): ApiError {
  const message = 'That e-mail and password do not match. Try again, or get a sign-in link.';
  return new ApiError(401, 'wrong_password', message);
}

export async function signInByPassword(
  { db, clock }: ServerContext,
  { email, password }: SignInForm,
): Promise<SignedIn> {
  const profile = await findProfileByEmail(db, email);
  const matches = await passwordMatches(profile?.password_hash ?? null, password);
  if (!profile || !matches) throw wrongPassword();
  return db.transaction().execute(async (trx) => {
    if (!(await lockIfPasswordStands(trx, profile))) throw wrongPassword();
    return { profile, tokens: await startSession(trx, profile.id, clock.now()) };
  });
}

function lockOrCreateProfile(trx: Database, email: string): Promise<ProfileRow> {
  return trx
    .insertInto('profiles')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Signs in whoever has just spent a code mailed to this address. If the address was never
 * confirmed, a stranger may have registered it first, so the earlier password and sessions end.
 */
export function signInByProvedAddress(
  { db, clock }: ServerContext,
  email: string,
  newPasswordHash: string | null,
): Promise<SignedIn> {
  return db.transaction().execute(async (trx) => {
    const before = await lockOrCreateProfile(trx, email);
    const endsEarlierAccess = before.email_confirmed_at === null || newPasswordHash !== null;
    if (endsEarlierAccess) await endSessionsOf(trx, before.id);
    const profile = await updateProfile(trx, before.id, {
      email_confirmed_at: before.email_confirmed_at ?? clock.now(),
      password_hash: endsEarlierAccess ? newPasswordHash : before.password_hash,
    });
    return {
      profile,
      tokens: await startSession(trx, profile.id, clock.now()),
      needsNewPassword: before.password_hash !== null && profile.password_hash === null,
    };
  });
}
