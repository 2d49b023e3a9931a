import { MS_PER_DAY } from '@pace/core/time/instant';
import type { Database } from '../database/database';

const KEEP_DELETED_MS = 30 * MS_PER_DAY;

/** Nothing updates a deleted plan, so `updated_at` is when it was deleted. */
export async function purgeDeletedPlans(db: Database, now: Date): Promise<void> {
  await db
    .deleteFrom('plans')
    .where('deleted', '=', true)
    .where('updated_at', '<', new Date(now.getTime() - KEEP_DELETED_MS))
    .execute();
}
