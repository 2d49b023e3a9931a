import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { writeBundle } from '../catalog/bundle';
import { openDatabase, type Database } from '../database/database';
import { isDatabaseOutage } from '../database/outage';
import { listCourseFolders, readCourseDefinition } from '../results/courseFolder';
import { InputError } from '../results/inputError';
import { formatResultsCsv } from '../results/resultsCsv';
import { readResultsFile } from '../results/resultsFile';
import { readDatabaseUrl, SetupError } from '../settings';
import { importFolders } from './importFolders';

const BUNDLE_DIR = fileURLToPath(new URL('../../../../catalog', import.meta.url));

/** npm runs a script in the project's root, wherever the maintainer typed the command. */
function typedPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

async function withDatabase<Result>(work: (db: Database) => Promise<Result>): Promise<Result> {
  const { db } = await openDatabase(readDatabaseUrl(process.env));
  try {
    return await work(db);
  } catch (error) {
    if (!isDatabaseOutage(error)) throw error;
    throw new SetupError('The database went away. Nothing is half done: run the command again.');
  } finally {
    await db.destroy();
  }
}

const program = new Command('npm run catalog --').showHelpAfterError();

program
  .command('import')
  .description('load a course folder, or a folder of them, into DATABASE_URL')
  .argument('<dir>', 'the folder', typedPath)
  .option('-v, --verbose', 'list every time that is set aside', false)
  .action(async (dir: string, { verbose }: { verbose: boolean }) => {
    const dirs = await listCourseFolders(dir);
    await withDatabase((db) => importFolders(db, dirs, verbose));
  });

program
  .command('bundle')
  .description('write catalog/, which the apps ship, from DATABASE_URL')
  .action(async () => {
    const { courseCount, byteCount } = await withDatabase((db) => writeBundle(db, BUNDLE_DIR));
    console.log(
      `Wrote ${BUNDLE_DIR}. Courses: ${courseCount}. Size: ${(byteCount / 1e6).toFixed(2)} MB.`,
    );
  });

program
  .command('read')
  .description('print a timer’s CSV or XLSX file as a clean results CSV')
  .argument('<file>', 'the timer’s file', typedPath)
  .requiredOption('--course <dir>', 'the course folder whose stations it times', typedPath)
  .action(async (file: string, options: { course: string }) => {
    const course = await readCourseDefinition(options.course);
    const { runners, remarks } = await readResultsFile(file, course);
    for (const remark of [...course.remarks, ...remarks]) console.error(remark);
    process.stdout.write(formatResultsCsv(runners, course.stations));
  });

// A reader such as `head` may stop listening early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof InputError || error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
