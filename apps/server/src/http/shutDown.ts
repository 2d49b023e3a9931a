import type { FastifyInstance } from 'fastify';

const GRACE_MS = 5000;
const SWEEP_INTERVAL_MS = 20;

/**
 * By itself, Fastify would wait out the keep-alive of a request that was under way, and the closing
 * handshake of a phone that has lost its signal.
 */
export async function shutDown(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_INTERVAL_MS);
  const deadline = setTimeout(() => {
    app.server.closeAllConnections();
    for (const socket of app.websocketServer.clients) socket.terminate();
  }, GRACE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
