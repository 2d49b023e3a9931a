import type { CourseHistory } from '@pace/core/forecast/types';
import { trimView, type HeldTags, type Stamp, type TrimmedView } from '@pace/core/sharing/wire';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { PREPARED } from '../database/prepared';
import { PLAN_ROWS, toStoredPlan, type PlanRows } from '../sync/loadPlan';
import { standingLinkIds } from './standingLinks';

/** Enough of a shared plan to tell whether its followers are up to date, and still welcome. */
export interface Standing extends Stamp {
  planId: string;
  linkIds: string[];
}

export interface SharedPlan extends Standing {
  /** Only for a follower whose tags the plan was loaded for. */
  viewFor(held: HeldTags): TrimmedView;
}

const STANDINGS = sql`
  SELECT plans.id AS "planId", tag::text, coalesce(revision, '') AS history_tag,
    coalesce(nullif(display_name, ''), 'Your runner') AS runner_name,
    ${standingLinkIds(sql.ref('plans.id'))} AS "linkIds"
  FROM plans JOIN profiles ON profiles.id = owner_id LEFT JOIN courses ON courses.id = course_id
  WHERE NOT deleted`;

/** Leaves out the plans that are gone. */
export async function loadStandings(db: Database, planIds: string[]): Promise<Standing[]> {
  const { rows } = await sql<Standing>`${STANDINGS} AND plans.id = ANY (${planIds})`.execute(db);
  return rows;
}

/** Reads only the parts that one of the followers lacks, in one snapshot with the links. */
export async function loadSharedPlan(
  db: Database,
  planId: string,
  followers: HeldTags[],
): Promise<SharedPlan | null> {
  const allHold = (part: keyof HeldTags) =>
    sql`${sql.id('standing', part)} = ALL (${followers.map((held) => held[part] ?? null)})`;
  const { rows } = await sql<
    Standing & { planRows: PlanRows | null; history: CourseHistory | null }
  >`
    SELECT "planId", "linkIds", standing.tag, history_tag, runner_name,
      CASE WHEN ${allHold('tag')} THEN NULL ELSE ${PLAN_ROWS} END AS "planRows",
      CASE WHEN ${allHold('history_tag')} THEN NULL
        ELSE (SELECT history FROM courses WHERE id = course_id) END AS history
    FROM (${STANDINGS}) standing JOIN plans ON plans.id = "planId"
    WHERE plans.id = ${planId} ${PREPARED}`.execute(db);
  if (!rows[0]) return null;
  const { planRows, history, ...standing } = rows[0];
  const { tag, history_tag, runner_name } = standing;
  const plan = planRows ? toStoredPlan(planRows).plan : undefined;
  return {
    ...standing,
    viewFor: (held) => trimView({ runner_name, tag, plan, history_tag, history }, held),
  };
}
