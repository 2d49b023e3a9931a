import type { PasswordChangeForm } from '@pace/core/account/schemas';
import { notSignedIn } from '../auth/guards';
import { hashNewPassword, PASSWORD_GUESSES, passwordMatches } from '../auth/passwords';
import { endSessionsOf, sessionExists } from '../auth/sessions';
import type { ServerContext, User } from '../context';
import { ApiError } from '../http/errors';
import { loadProfile, lockIfPasswordStands, updateProfile, type ProfileRow } from './profiles';

function wrongCurrentPassword(): ApiError {
  return new ApiError(403, 'wrong_password', 'That is not your current password. Try again.');
}

/** Every other session ends, in case the old password had leaked. */
export async function changePassword(
  context: ServerContext,
  user: User,
  { current_password = '', password }: PasswordChangeForm,
): Promise<ProfileRow> {
  const profile = await loadProfile(context.db, user.id);
  await context.throttle(PASSWORD_GUESSES).consume(user.id);
  if (profile.password_hash && !(await passwordMatches(profile.password_hash, current_password))) {
    throw wrongCurrentPassword();
  }
  const password_hash = await hashNewPassword(password, profile.email);
  return context.db.transaction().execute(async (trx) => {
    if (!(await lockIfPasswordStands(trx, profile))) throw wrongCurrentPassword();
    if (!(await sessionExists(trx, user.sessionId))) throw notSignedIn();
    await endSessionsOf(trx, user.id, user.sessionId);
    return updateProfile(trx, user.id, { password_hash });
  });
}
