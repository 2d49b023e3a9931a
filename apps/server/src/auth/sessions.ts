import type { Tokens } from '@pace/core/account/types';
import { MS_PER_DAY, MS_PER_MIN } from '@pace/core/time/instant';
import type { User } from '../context';
import type { Database } from '../database/database';
import { PREPARED } from '../database/prepared';
import { createSecret, digest } from '../secrets';

export const ACCESS_TOKEN_LIFE_MS = 60 * MS_PER_MIN;
/** Counted from the last use. A plan made in winter is often next opened on race day. */
export const SESSION_LIFE_MS = 365 * MS_PER_DAY;
/** A device keeps only the last pair that it was sent, so older unused ones can go. */
const MAX_UNUSED_SUCCESSORS = 20;

export interface Credential {
  token: string;
  /** The account that the sender believes it is acting for, if it says. */
  accountId: string | null;
  isCookie: boolean;
}

async function issueTokens(
  db: Database,
  sessionId: string,
  parentHash: string | null,
  now: Date,
): Promise<Tokens> {
  const tokens = { access_token: createSecret(), refresh_token: createSecret() };
  await db
    .insertInto('session_tokens')
    .values({
      session_id: sessionId,
      parent_hash: parentHash,
      refresh_hash: digest(tokens.refresh_token),
      access_hash: digest(tokens.access_token),
      access_expires_at: new Date(now.getTime() + ACCESS_TOKEN_LIFE_MS),
    })
    .execute();
  return tokens;
}

function selectHolder(db: Database) {
  return db
    .selectFrom('session_tokens')
    .innerJoin('sessions', 'sessions.id', 'session_tokens.session_id')
    .select(['sessions.user_id as id', 'sessions.id as sessionId']);
}

function ifIntended(user: User | undefined, { accountId }: Credential): User | null {
  return user && (accountId === null || accountId === user.id) ? user : null;
}

function sessionEnd(now: Date): Date {
  return new Date(now.getTime() + SESSION_LIFE_MS);
}

export async function startSession(db: Database, userId: string, now: Date): Promise<Tokens> {
  const session = await db
    .insertInto('sessions')
    .values({ user_id: userId, expires_at: sessionEnd(now) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokens(db, session.id, null, now);
}

export async function findByAccessToken(
  db: Database,
  credential: Credential,
  now: Date,
): Promise<User | null> {
  const user = await selectHolder(db)
    .where('access_hash', '=', digest(credential.token))
    .where('access_expires_at', '>', now)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  return ifIntended(user, credential);
}

export async function findByRefreshToken(
  db: Database,
  credential: Credential,
  now: Date,
): Promise<User | null> {
  const user = await selectHolder(db)
    .where('refresh_hash', '=', digest(credential.token))
    .where('sessions.expires_at', '>', now)
    .forUpdate('sessions')
    .executeTakeFirst();
  return ifIntended(user, credential);
}

/** Using a token proves that it arrived, so all but it and its own successors are spent. */
async function dropSpentTokens(db: Database, sessionId: string, usedHash: string): Promise<void> {
  const successors = db
    .selectFrom('session_tokens')
    .select('refresh_hash')
    .where('session_id', '=', sessionId)
    .where('parent_hash', '=', usedHash)
    .orderBy('access_expires_at', 'desc')
    .limit(MAX_UNUSED_SUCCESSORS);
  await db
    .deleteFrom('session_tokens')
    .where('session_id', '=', sessionId)
    .where('refresh_hash', '!=', usedHash)
    .where('refresh_hash', 'not in', successors)
    .execute();
}

/** A refresh token stays valid until its successor is used, since replies get lost. */
export function renewSession(
  db: Database,
  credential: Credential,
  now: Date,
): Promise<Tokens | null> {
  return db.transaction().execute(async (trx) => {
    const user = await findByRefreshToken(trx, credential, now);
    if (!user) return null;
    const usedHash = digest(credential.token);
    await dropSpentTokens(trx, user.sessionId, usedHash);
    await trx
      .updateTable('sessions')
      .set({ expires_at: sessionEnd(now) })
      .where('id', '=', user.sessionId)
      .execute();
    return issueTokens(trx, user.sessionId, usedHash, now);
  });
}

export async function endSession(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function endSessionsOf(
  db: Database,
  userId: string,
  keptSessionId: string | null = null,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
}

export async function sessionExists(db: Database, sessionId: string): Promise<boolean> {
  const session = db.selectFrom('sessions').select('id').where('id', '=', sessionId);
  return (await session.executeTakeFirst()) !== undefined;
}
