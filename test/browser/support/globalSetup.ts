import { buildSite } from './site';

/** Builds the site once for all workers, unless SITE_DIR names a build to test. */
export default async function globalSetup() {
  if (process.env.SITE_DIR) return;
  const site = await buildSite('test');
  process.env.SITE_DIR = site.folder;
  return site.remove;
}
