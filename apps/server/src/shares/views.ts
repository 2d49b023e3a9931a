import type { CourseHistory } from '@pace/core/forecast/types';
import type { ViewMessage } from '@pace/core/sharing/types';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { loadPlan } from '../sync/loadPlan';

/** Enough of a shared plan to tell whether its followers are up to date, and still welcome. */
export interface Standing {
  planId: string;
  tag: string;
  runnerName: string;
  linkIds: string[];
}

export interface SharedPlan extends Standing {
  message: ViewMessage;
}

function selectStandings(db: Database) {
  return db
    .selectFrom('plans')
    .innerJoin('profiles', 'profiles.id', 'plans.owner_id')
    .where('deleted', '=', false)
    .select([
      'plans.id as planId',
      sql<string>`tag::text`.as('tag'),
      'display_name as runnerName',
      sql<string[]>`ARRAY(
        SELECT id FROM shares WHERE plan_id = plans.id AND NOT revoked UNION ALL
        SELECT id FROM crew_links WHERE plan_id = plans.id AND NOT revoked
      )`.as('linkIds'),
    ]);
}

/** Leaves out the plans that are gone. */
export function loadStandings(db: Database, planIds: string[]): Promise<Standing[]> {
  return selectStandings(db)
    .where('plans.id', '=', sql<string>`ANY (${planIds})`)
    .execute();
}

export async function loadSharedPlan(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  planId: string,
): Promise<SharedPlan | null> {
  const history = sql<CourseHistory | null>`(SELECT history FROM courses WHERE id = course_id)`;
  const [tagged, row] = await Promise.all([
    loadPlan(db, planId),
    selectStandings(db)
      .select(history.as('history'))
      .where('plans.id', '=', planId)
      .executeTakeFirst(),
  ]);
  if (!tagged || !row) return null;
  const view = { ...tagged, runner_name: row.runnerName || 'Your runner', history: row.history };
  const message: ViewMessage = { type: 'view', server_time: clock.now().toISOString(), view };
  // The two queries may straddle a change, so the tag is the one read with the plan.
  return { ...row, tag: tagged.tag, message };
}
