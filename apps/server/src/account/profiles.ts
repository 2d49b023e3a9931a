import type { Profile } from '@pace/core/account/types';
import type { Selectable, Updateable } from 'kysely';
import { notSignedIn } from '../auth/guards';
import type { Database } from '../database/database';
import type { AccountTables } from './tables';

export type ProfileRow = Selectable<AccountTables['profiles']>;

export function toProfile(row: ProfileRow): Profile {
  return {
    id: row.id,
    email: row.email,
    display_name: row.display_name,
    units: row.units,
    share_usage: row.share_usage,
    created_at: row.created_at.toISOString(),
    email_confirmed: row.email_confirmed_at !== null,
    has_password: row.password_hash !== null,
  };
}

export function findProfileByEmail(db: Database, email: string): Promise<ProfileRow | undefined> {
  return db.selectFrom('profiles').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Answers 401 if another device has just deleted the account, as `updateProfile` does. */
export function loadProfile(db: Database, userId: string): Promise<ProfileRow> {
  const profile = db.selectFrom('profiles').selectAll().where('id', '=', userId);
  return profile.executeTakeFirstOrThrow(notSignedIn);
}

export function updateProfile(
  db: Database,
  userId: string,
  change: Updateable<AccountTables['profiles']>,
): Promise<ProfileRow> {
  if (Object.values(change).every((value) => value === undefined)) return loadProfile(db, userId);
  const profile = db.updateTable('profiles').set(change).where('id', '=', userId).returningAll();
  return profile.executeTakeFirstOrThrow(notSignedIn);
}

/**
 * Locks the account if its password is still the one that was checked. Checking is slow, and the
 * address's owner may have ended that password meanwhile.
 */
export async function lockIfPasswordStands(trx: Database, checked: ProfileRow): Promise<boolean> {
  const row = await trx
    .selectFrom('profiles')
    .select('password_hash')
    .where('id', '=', checked.id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row?.password_hash === checked.password_hash;
}
