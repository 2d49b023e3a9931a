import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';

/** The links that people are sent. Android lists them in the app's manifest instead. */
export const APP_LINK_PATHS = ['/follow/*', '/crew/*', '/sign-in/code', '/reset-password'];

/** The two files by which iOS and Android learn that this site's links may open the app. */
export function appLinkRoutes(app: FastifyInstance, { settings }: ServerContext): void {
  const { appleAppIds, androidPackage, androidCertFingerprints } = settings;

  app.get('/.well-known/apple-app-site-association', async () => ({
    applinks: {
      details: [{ appIDs: appleAppIds, components: APP_LINK_PATHS.map((path) => ({ '/': path })) }],
    },
    webcredentials: { apps: appleAppIds },
  }));

  app.get('/.well-known/assetlinks.json', async () => {
    if (!androidPackage) return [];
    const target = {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: androidCertFingerprints,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
}
