import { basename, resolve } from 'node:path';
import { formatCount } from '@pace/core/units/units';
import { importCourse } from '../catalog/importCourse';
import { analyzeCatalog } from '../catalog/write';
import type { Database } from '../database/database';
import { InputError } from '../results/inputError';
import { describeImport } from './importReport';

/** Prints a line for each course. A refused course does not hold up the others. */
export async function importFolders(
  db: Database,
  dirs: string[],
  isVerbose: boolean,
): Promise<void> {
  const total = { finishers: 0, setAside: 0 };
  const refusals: string[] = [];
  for (const [index, dir] of dirs.entries()) {
    const heading = `[${index + 1}/${dirs.length}] ${basename(resolve(dir))}:`;
    try {
      const imported = await importCourse(db, dir);
      total.finishers += imported.course.finisher_count;
      total.setAside += imported.setAside.length;
      console.log(`${heading} ${describeImport(imported, isVerbose)}`);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      refusals.push(error.message);
      console.log(`${heading} refused`);
    }
  }
  await analyzeCatalog(db);

  const hint = total.setAside > 0 && !isVerbose ? ' (--verbose lists them)' : '';
  console.log(
    `Courses loaded: ${dirs.length - refusals.length} of ${dirs.length}. ` +
      `Finishers: ${formatCount(total.finishers)}. ` +
      `Impossible times set aside: ${formatCount(total.setAside)}${hint}.`,
  );
  if (refusals.length > 0) {
    throw new InputError(['Refused, with nothing changed:', ...refusals].join('\n'));
  }
}
