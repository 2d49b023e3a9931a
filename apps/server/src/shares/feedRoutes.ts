import type { WebSocket } from '@fastify/websocket';
import { idSchema } from '@pace/core/plan/schemas';
import { CREW_SECRET_HEADER } from '@pace/core/sharing/protocol';
import type { HeldTags, WireMessage } from '@pace/core/sharing/wire';
import { isStorableText } from '@pace/core/text/clean';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { object } from 'yup';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/input';
import { onCredential } from '../http/sockets';
import { notShared, type Gate, type Grant } from './access';
import { dismiss } from './followerSocket';
import { openHub } from './hub';
import { loadSharedPlan } from './views';

type ByCode = { Params: { code: string } };

const followSchema = object({ follow: idSchema.optional() });

/** An unreadable tag counts as none. A device would go on sending one that was refused. */
function heldTagsIn(query: unknown): HeldTags {
  const { tag, history_tag } = query as Record<string, unknown>;
  const read = (value: unknown) =>
    typeof value === 'string' && isStorableText(value) ? value : undefined;
  return { tag: read(tag), history_tag: read(history_tag) };
}

export async function feedRoutes(
  app: FastifyInstance,
  context: ServerContext,
  gate: Gate,
): Promise<void> {
  const { db, clock, log } = context;
  const hub = await openHub(context);
  app.addHook('preClose', async () => hub.close());

  async function admitByCode({ params, query, ip }: FastifyRequest<ByCode>): Promise<Grant> {
    const followId = parseInput(followSchema, query).follow;
    return gate.admitFollower({ code: params.code, followId, ip });
  }

  async function read(admission: Promise<Grant>, query: unknown): Promise<WireMessage> {
    const { planId, linkId } = await admission;
    const held = heldTagsIn(query);
    const shared = await loadSharedPlan(db, planId, [held]);
    if (!shared?.linkIds.includes(linkId)) throw notShared();
    return { type: 'view', server_time: clock.now().toISOString(), view: shared.viewFor(held) };
  }

  async function stream(
    socket: WebSocket,
    admission: Promise<Grant>,
    query: unknown,
  ): Promise<void> {
    try {
      hub.add(socket, await admission, heldTagsIn(query));
    } catch (err) {
      const code = err instanceof ApiError && err.code;
      if (code === 'not_shared' || code === 'throttled') return dismiss(socket, code);
      if (!code) log.warn({ err }, 'A follower could not be admitted');
      socket.terminate();
    }
  }

  app.get<ByCode>('/shares/:code', (request) => read(admitByCode(request), request.query));

  app.get<ByCode>('/shares/:code/stream', { websocket: true }, (socket, request) =>
    stream(socket, admitByCode(request), request.query),
  );

  app.get('/crew-link', ({ headers, query }) =>
    read(gate.admitCrew(headers[CREW_SECRET_HEADER]), query),
  );

  app.get('/crew-link/stream', { websocket: true }, (socket, { query }) =>
    onCredential(socket, (secret) => void stream(socket, gate.admitCrew(secret), query)),
  );
}
