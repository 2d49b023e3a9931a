import { staticWebsite } from '@pace/server/website/staticWebsite';
import { startTestServer } from './server';
import { reportToParent } from './serverProcess';

// An empty setting takes its default, so the pool is as large as in production.
const env = { DATABASE_POOL_SIZE: '' };
const { DATABASE_URL, SITE_DIR } = process.env;
const website = SITE_DIR ? staticWebsite(SITE_DIR) : undefined;
const server = await startTestServer({ databaseUrl: DATABASE_URL, website, env });
reportToParent(server.url);
