import { readFileSync } from 'node:fs';
import type { Database } from '@pace/server/database/database';
import { sql } from 'kysely';

/** Runs the query under a comment in the maintainer's page, with `id` for its placeholder. */
export async function runDocumentedQuery(db: Database, comment: string, id = '') {
  const query = new RegExp(`^-- ${comment}.*\\n([^;]+);`, 'm').exec(
    readFileSync('docs/maintainer.md', 'utf8'),
  )?.[1];
  if (!query) throw new Error(`docs/maintainer.md has no query "${comment}".`);
  return (await sql.raw(query.replace('REQUEST-ID', id)).execute(db)).rows;
}
