import type { WebSocket } from '@fastify/websocket';
import { SYNC_HEARTBEAT_MS, type TicketReply } from '@pace/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { onCredential, POLICY_VIOLATION } from '../http/sockets';
import { listenForPlanChanges } from './planChanges';
import { loadDigest } from './tags';
import { issueTicket, redeemTicket } from './tickets';
import { createWatchers, sendNotice } from './watchers';

/** An open app reconnects. A phone in a pocket runs no timers, so its radio is left to sleep. */
const STREAM_LIFE_MS = 10 * 60_000;

export async function syncStreamRoutes(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const { db, clock, log } = context;
  const watchers = createWatchers(db);

  function sendDigests(): void {
    watchers.sendDigests().catch((err) => log.warn({ err }, 'Open apps missed a heartbeat'));
  }

  async function admit(socket: WebSocket, ticket: string): Promise<void> {
    const user = await redeemTicket(db, ticket, clock.now());
    if (!user || socket.readyState !== socket.OPEN) return socket.close(POLICY_VIOLATION);
    // In this order, no change falls between the digest and the first notice.
    watchers.add(socket, user);
    sendNotice(socket, { type: 'digest', digest: await loadDigest(db, user.id) });
  }

  await listenForPlanChanges(context.notifications, {
    onChange: watchers.tellOf,
    onReconnect: sendDigests,
  });
  const heartbeat = setInterval(sendDigests, SYNC_HEARTBEAT_MS);
  app.addHook('onClose', async () => clearInterval(heartbeat));

  app.post('/sync/tickets', async (request): Promise<TicketReply> => {
    const user = await context.requireUser(request);
    return { ticket: await issueTicket(db, user, clock.now()) };
  });

  app.get('/sync/stream', { websocket: true }, (socket) => {
    onCredential(socket, (ticket) => {
      const hangUp = setTimeout(() => socket.close(), STREAM_LIFE_MS);
      socket.once('close', () => clearTimeout(hangUp));
      admit(socket, ticket).catch((err) => {
        log.warn({ err }, 'An open app could not be admitted');
        socket.terminate();
      });
    });
  });
}
