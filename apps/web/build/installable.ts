import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
// By path, because Vite compiles only the relative imports of its own configuration.
import { API_PREFIXES } from '../../../packages/core/src/http/paths.ts';

/** Opened in a tab, these are the server's to answer. The app's own requests always are. */
const SERVER_PATHS = new RegExp(`^/(${API_PREFIXES.join('|')})([/?]|$)`);

/** The manifest, and a service worker that holds one whole version of the site. */
export function installable(): Plugin[] {
  return VitePWA({
    // The entry point registers it, once the first screen has loaded.
    injectRegister: false,
    manifest: {
      name: 'Ultramarathon Pace Planner',
      short_name: 'Pace Planner',
      description: 'Aid-station splits from real results, and live tracking for your crew.',
      display: 'standalone',
      background_color: '#F2F3F4',
      theme_color: '#F2F3F4',
      icons: [
        { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
        { src: '/icon-512.png', sizes: '512x512', type: 'image/png' },
        { src: '/icon-maskable.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
      ],
    },
    workbox: {
      globPatterns: ['**/*.{html,js,css,wasm,woff2,svg}'],
      // SQLite's package brings these along, and nothing loads them.
      globIgnores: ['**/sqlite3-worker1-*', '**/sqlite3-opfs-async-proxy-*'],
      navigateFallback: '/index.html',
      navigateFallbackDenylist: [SERVER_PATHS],
      // A new version waits until every tab has closed: no race is reloaded, and an open tab can
      // still load the rest of its own version.
      skipWaiting: false,
      clientsClaim: true,
      inlineWorkboxRuntime: true,
      mode: 'production',
    },
  });
}
