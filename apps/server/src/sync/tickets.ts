import type { User } from '../context';
import type { Database } from '../database/database';
import { createSecret, digest } from '../secrets';

const TICKET_LIFE_MS = 60_000;

/** A browser cannot put headers on a socket, so the session buys a ticket that is good once. */
export async function issueTicket(db: Database, user: User, now: Date): Promise<string> {
  const ticket = createSecret();
  await db
    .insertInto('stream_tickets')
    .values({
      ticket_hash: digest(ticket),
      session_id: user.sessionId,
      expires_at: new Date(now.getTime() + TICKET_LIFE_MS),
    })
    .execute();
  return ticket;
}

export function redeemTicket(db: Database, ticket: string, now: Date): Promise<User | undefined> {
  return db
    .deleteFrom('stream_tickets')
    .using('sessions')
    .whereRef('sessions.id', '=', 'session_id')
    .where('ticket_hash', '=', digest(ticket))
    .where('stream_tickets.expires_at', '>', now)
    .returning(['sessions.user_id as id', 'sessions.id as sessionId'])
    .executeTakeFirst();
}

export async function dropExpiredTickets(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('stream_tickets').where('expires_at', '<=', now).execute();
}
