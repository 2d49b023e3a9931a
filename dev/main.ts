import { runUntilStopped } from '@pace/server/process';
import { startServer } from '@pace/server/server';
import { readSettings, SetupError } from '@pace/server/settings';
import { parseArgs } from 'node:util';
import { bundledCatalog } from '../catalog/index';
import { createDatabaseIfMissing, chooseDatabaseUrl } from './database';
import { DEMO_PATH, serveDemo } from './demo';
import { startMailCatcher, type CaughtMail } from './mailCatcher';
import { buildWebsite, serveDevWebsite } from './website';

const { built } = parseArgs({ options: { built: { type: 'boolean' } } }).values;

function printMail({ to, subject, text }: CaughtMail): void {
  console.log(`\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, '  | ')}\n`);
}

function explainDatabaseFault({ message, code }: NodeJS.ErrnoException): never {
  throw new SetupError(
    `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL to an address such as postgres://user:password@localhost:5432/pace_planner`,
  );
}

await runUntilStopped(async () => {
  const mailCatcher = await startMailCatcher(printMail);
  const settings = readSettings({
    HOST: '127.0.0.1',
    LOG_LEVEL: 'warn',
    ...process.env,
    PUBLIC_URL: process.env.PUBLIC_URL || 'http://localhost',
    DATABASE_URL: chooseDatabaseUrl('pace_planner'),
    SMTP_URL: mailCatcher.smtpUrl,
  });
  await createDatabaseIfMissing(settings.databaseUrl).catch(explainDatabaseFault);
  const server = await startServer({
    settings,
    website: built ? await buildWebsite() : serveDevWebsite,
    bundledCatalog,
    extraRoutes: serveDemo,
  });
  // With PORT=0, the port is known only now.
  if (!process.env.PUBLIC_URL) settings.publicUrl += `:${server.port}`;

  console.log(`\nPace Planner is running at ${settings.publicUrl}`);
  console.log(`Demo of a race, replayed at speed: ${settings.publicUrl}${DEMO_PATH}`);
  console.log('Mail is not delivered. It is printed here.');
  if (!built) console.log('To install the site or start it offline, use: npm run dev -- --built');
  return { close: () => server.close().then(mailCatcher.close) };
});
