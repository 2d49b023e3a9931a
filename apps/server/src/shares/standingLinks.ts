import { sql, type Expression, type RawBuilder } from 'kysely';

export function standingLinkIds(planId: string | Expression<string>): RawBuilder<string[]> {
  return sql`to_json(ARRAY(
    SELECT id FROM shares WHERE plan_id = ${planId} AND NOT revoked UNION ALL
    SELECT id FROM crew_links WHERE plan_id = ${planId} AND NOT revoked
  ))`;
}
