import { validate as isUuid } from 'uuid';
import type { MailedCodes } from '../auth/mailedCodes';
import type { Database } from '../database/database';
import { forgetThrottled } from '../http/throttle';
import { announceRevocation } from '../shares/revocations';
import { loadProfile } from './profiles';

async function cutOffFollowers(trx: Database, userId: string): Promise<void> {
  const sharedPlans = await trx
    .selectFrom('plans')
    .select('id')
    .where('owner_id', '=', userId)
    .where('id', 'in', trx.selectFrom('shares').select('plan_id'))
    .execute();
  for (const { id } of sharedPlans) await announceRevocation(trx, id);
}

/** All that a user owns goes with the profile, by cascade. Only what is keyed otherwise is named. */
export async function deleteAccount(
  db: Database,
  codes: MailedCodes,
  userId: string,
): Promise<void> {
  const { email } = await loadProfile(db, userId);
  await codes.forget(email);
  await db.transaction().execute(async (trx) => {
    await cutOffFollowers(trx, userId);
    await trx.deleteFrom('profiles').where('id', '=', userId).execute();
    await forgetThrottled(trx, userId);
    await forgetThrottled(trx, email);
  });
}

export async function isAccountGone(db: Database, id: unknown): Promise<boolean> {
  if (typeof id !== 'string' || !isUuid(id)) return false;
  const profile = db.selectFrom('profiles').select('id').where('id', '=', id);
  return (await profile.executeTakeFirst()) === undefined;
}
