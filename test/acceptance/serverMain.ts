import { staticWebsite } from '@pace/server/website/staticWebsite';
import { catalogOf } from '../support/catalog';
import { startTestServer } from '../support/server';
import { COURSE } from './westernStates';

const [siteFolder] = process.argv.slice(2);
const server = await startTestServer({
  catalog: catalogOf(COURSE.slug),
  website: siteFolder ? staticWebsite(siteFolder) : undefined,
});
process.once('disconnect', () => void server.close());
process.send?.({ url: server.url, databaseUrl: server.databaseUrl });
