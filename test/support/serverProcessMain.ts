import { startTestServer } from './server';
import { reportToParent } from './serverProcess';

// An empty setting takes its default, so the pool is as large as in production.
const env = { DATABASE_POOL_SIZE: '' };
const server = await startTestServer({ databaseUrl: process.env.DATABASE_URL, env });
reportToParent(server.url);
