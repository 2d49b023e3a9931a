import type { WebSocket } from '@fastify/websocket';
import type { SyncNotice } from '@pace/core/sync/protocol';
import { sql } from 'kysely';
import type { User } from '../context';
import type { Database } from '../database/database';
import { POLICY_VIOLATION } from '../http/sockets';
import type { ChangedPlan } from './planChanges';
import { digestOf } from './tags';

/** The open apps that this process tells of changes to their account's plans. */
export interface Watchers {
  add(socket: WebSocket, user: User): void;
  tellOf(changed: ChangedPlan): void;
  /** Makes up for lost notifications, and hangs up on sessions that have ended. */
  sendDigests(): Promise<void>;
}

export function sendNotice(socket: WebSocket, notice: SyncNotice): void {
  socket.send(JSON.stringify(notice));
}

export function createWatchers(db: Database): Watchers {
  const sessionIdsByOwner = new Map<string, Map<WebSocket, string>>();

  return {
    add(socket, user) {
      const sessionIds = sessionIdsByOwner.get(user.id) ?? new Map<WebSocket, string>();
      sessionIdsByOwner.set(user.id, sessionIds.set(socket, user.sessionId));
      socket.once('close', () => {
        sessionIds.delete(socket);
        if (sessionIds.size === 0) sessionIdsByOwner.delete(user.id);
      });
    },

    tellOf({ id, owner_id, tag }) {
      for (const socket of sessionIdsByOwner.get(owner_id)?.keys() ?? []) {
        sendNotice(socket, { type: 'plan', id, tag });
      }
    },

    async sendDigests() {
      const watchers = [...sessionIdsByOwner.values()].flatMap((sessionIds) => [...sessionIds]);
      if (watchers.length === 0) return;
      const rows = await db
        .selectFrom('sessions')
        .select(({ ref }) => ['id', digestOf(ref('sessions.user_id')).as('digest')])
        .where('id', '=', sql<string>`ANY (${watchers.map(([, sessionId]) => sessionId)})`)
        .execute();
      const digestBySession = new Map(rows.map(({ id, digest }) => [id, digest]));
      for (const [socket, sessionId] of watchers) {
        const digest = digestBySession.get(sessionId);
        if (digest === undefined) socket.close(POLICY_VIOLATION);
        else sendNotice(socket, { type: 'digest', digest });
      }
    },
  };
}
