import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { CourseData } from '@pace/core/catalog/types';
import { toComposites } from '@pace/core/pacing/composites';
import type { Database } from '../database/database';
import { SetupError } from '../settings';
import { readCourse, readIndex } from './read';
import { withRevision } from './revision';

const BANNER = '// Written by `npm run catalog -- bundle`. Do not edit.';

/** Declared apart from the loader, so that the type checker never reads the JSON. */
const LOADER_TYPES = `${BANNER}
import type { BundledCatalog } from '@pace/core/catalog/types';

export const bundledCatalog: BundledCatalog;
`;

/** Each path is spelled out, because bundlers follow only literal imports. */
function loaderSource(slugs: string[]): string {
  const entries = slugs.map((slug) => {
    const [name, path] = [slug, `./courses/${slug}.json`].map((text) => JSON.stringify(text));
    return `  [${name}, () => import(${path})],`;
  });
  return `${BANNER}
const courses = new Map([
${entries.join('\n')}
]);

export const bundledCatalog = {
  loadIndex: async () => (await import("./races.json")).default,
  loadCourse: async (slug) => (await courses.get(slug)?.())?.default ?? null,
};
`;
}

/** Real results belong to their publishers, so only composites leave the database. */
function toBundled({ course, rows }: CourseData): CourseData {
  return withRevision(course, rows.runner_count.includes(1) ? toComposites(rows) : rows);
}

/** Writes the database's catalog into `dir`, replacing the bundle that is there. */
export async function writeBundle(
  db: Database,
  dir: string,
): Promise<{ courseCount: number; byteCount: number }> {
  const index = await readIndex(db);
  const summaries = index.races.flatMap(({ courses }) => courses);
  if (summaries.length === 0) {
    throw new SetupError('The database has no course. Import some first, or check DATABASE_URL.');
  }

  const files = new Map<string, string>();
  for (const summary of summaries) {
    const bundled = toBundled(await readCourse(db, summary.id));
    summary.revision = bundled.course.revision;
    files.set(`courses/${summary.slug}.json`, `${JSON.stringify(bundled)}\n`);
  }
  files.set('races.json', `${JSON.stringify(index, null, 2)}\n`);
  files.set('index.js', loaderSource(summaries.map(({ slug }) => slug).sort()));
  files.set('index.d.ts', LOADER_TYPES);

  await rm(join(dir, 'courses'), { recursive: true, force: true });
  await mkdir(join(dir, 'courses'), { recursive: true });
  for (const [path, text] of files) await writeFile(join(dir, path), text);
  const byteCount = [...files.values()].reduce((sum, text) => sum + Buffer.byteLength(text), 0);
  return { courseCount: summaries.length, byteCount };
}
