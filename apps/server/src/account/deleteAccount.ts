import type { MailedCodes } from '../auth/mailedCodes';
import type { Database } from '../database/database';
import { forgetThrottled } from '../http/throttle';
import { loadProfile } from './profiles';

/** All that a user owns goes with the profile, by cascade. Only what is keyed otherwise is named. */
export async function deleteAccount(
  db: Database,
  codes: MailedCodes,
  userId: string,
): Promise<void> {
  const { email } = await loadProfile(db, userId);
  await codes.forget(email);
  await db.transaction().execute(async (trx) => {
    await trx.deleteFrom('profiles').where('id', '=', userId).execute();
    await forgetThrottled(trx, userId);
    await forgetThrottled(trx, email);
  });
}
