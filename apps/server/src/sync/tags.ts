import { randomInt } from 'node:crypto';
import type { Digest, PlanTag, PlanVersion } from '@pace/core/sync/protocol';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../database/database';

/** Forty bits, so that the tags of millions of plans add up inside SQLite's 64. */
export function createTag(): PlanTag {
  return String(randomInt(1, 2 ** 40));
}

export function digestOf(ownerId: string | Expression<string>): RawBuilder<Digest> {
  return sql`(SELECT coalesce(sum(tag), 0)::text FROM plans WHERE owner_id = ${ownerId} AND NOT deleted)`;
}

export async function loadDigest(db: Database, ownerId: string): Promise<Digest> {
  const row = await db.selectNoFrom(digestOf(ownerId).as('digest')).executeTakeFirstOrThrow();
  return row.digest;
}

export function loadVersions(db: Database, ownerId: string): Promise<PlanVersion[]> {
  return db
    .selectFrom('plans')
    .select(['id', sql<PlanTag>`tag::text`.as('tag')])
    .where('owner_id', '=', ownerId)
    .where('deleted', '=', false)
    .orderBy(sql`status = 'live'`, 'desc')
    .orderBy('updated_at', 'desc')
    .execute();
}
