import { existsSync, readdirSync, statSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import { SetupError, type Settings } from '../settings';
import type { Website } from './website';

/** Every screen's address gets the one page. */
const PAGE = 'index.html';

function contentSecurityPolicy({ publicUrl, sentryDsn }: Settings): string {
  const socketOrigin = publicUrl.replace(/^http/, 'ws');
  const sentryOrigin = sentryDsn ? new URL(sentryDsn).origin : '';
  return [
    "default-src 'self'",
    // SQLite is WebAssembly.
    "script-src 'self' 'wasm-unsafe-eval'",
    // react-native-web and the printed sheets write their styles into the page.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    `connect-src 'self' ${socketOrigin} ${sentryOrigin}`.trim(),
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

function listFiles(root: string): Set<string> {
  if (!existsSync(join(root, PAGE))) {
    throw new SetupError(`There is no website in ${root}. Run "npm run build" first.`);
  }
  const paths = readdirSync(root, { recursive: true, encoding: 'utf8' });
  const files = paths.filter((path) => statSync(join(root, path)).isFile());
  return new Set(files.map((path) => path.replaceAll(sep, '/')));
}

/** Serves the built website, with the `.br` and `.gz` files that the build made beside each file. */
export function staticWebsite(folder: string): Website {
  return async (app, settings) => {
    const root = resolve(folder);
    const files = listFiles(root);
    const policy = contentSecurityPolicy(settings);
    const options = { root, serve: false, preCompressed: true, cacheControl: false };
    await app.register(fastifyStatic, options);

    app.get<{ Params: { '*': string } }>('/*', { compress: false }, ({ params }, reply) => {
      const path = params['*'];
      const isHashed = path.startsWith('assets/');
      // The page, sent in place of an old version's script, would be cached as that script.
      if (isHashed && !files.has(path)) return reply.callNotFound();
      reply.headers({
        'cache-control': isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        'content-security-policy': policy,
        vary: 'accept-encoding',
      });
      return reply.sendFile(files.has(path) ? path : PAGE);
    });
  };
}
