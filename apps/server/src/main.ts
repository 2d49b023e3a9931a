import { fileURLToPath } from 'node:url';
import { bundledCatalog } from '../../../catalog/index';
import { runUntilStopped } from './process';
import { startServer } from './server';
import { readSettings } from './settings';
import { staticWebsite } from './website/staticWebsite';

/** This file runs as dist/server/main.js. */
const WEBSITE_DIR = fileURLToPath(new URL('../web', import.meta.url));

await runUntilStopped(async () => {
  const server = await startServer({
    settings: readSettings(process.env),
    website: staticWebsite(WEBSITE_DIR),
    bundledCatalog,
  });
  // pg-boss leaves some of its own queries unawaited, and they reject when the database restarts.
  process.on('unhandledRejection', (err) => server.app.log.error({ err }, 'Unhandled rejection'));
  return server;
});
