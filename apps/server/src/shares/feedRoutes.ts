import { idSchema } from '@pace/core/plan/schemas';
import { CREW_SECRET_HEADER } from '@pace/core/sharing/protocol';
import type { ViewMessage } from '@pace/core/sharing/types';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { WebSocket } from 'ws';
import { object } from 'yup';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/input';
import { notShared, type Gate, type Grant } from './access';
import { dismiss } from './followerSocket';
import { openHub } from './hub';
import { loadSharedPlan } from './views';

type ByCode = { Params: { code: string } };

const SECRET_WAIT_MS = 10_000;
const querySchema = object({ follow: idSchema.optional() });

export async function feedRoutes(
  app: FastifyInstance,
  context: ServerContext,
  gate: Gate,
): Promise<void> {
  const hub = await openHub(context);
  app.addHook('preClose', async () => hub.close());

  async function admitByCode({ params, query, ip }: FastifyRequest<ByCode>): Promise<Grant> {
    const followId = parseInput(querySchema, query).follow;
    return gate.admitFollower({ code: params.code, followId, ip });
  }

  async function read(admission: Promise<Grant>): Promise<ViewMessage> {
    const shared = await loadSharedPlan(context, (await admission).planId);
    if (!shared) throw notShared();
    return shared.message;
  }

  async function stream(socket: WebSocket, admission: Promise<Grant>): Promise<void> {
    try {
      hub.add(socket, await admission);
    } catch (err) {
      const code = err instanceof ApiError && err.code;
      if (code === 'not_shared' || code === 'throttled') return dismiss(socket, code);
      if (!code) context.log.warn({ err }, 'A follower could not be admitted');
      socket.terminate();
    }
  }

  app.get<ByCode>('/shares/:code', (request) => read(admitByCode(request)));

  app.get<ByCode>('/shares/:code/stream', { websocket: true }, (socket, request) =>
    stream(socket, admitByCode(request)),
  );

  app.get('/crew-link', ({ headers }) => read(gate.admitCrew(headers[CREW_SECRET_HEADER])));

  app.get('/crew-link/stream', { websocket: true }, (socket) => {
    const impatience = setTimeout(() => socket.terminate(), SECRET_WAIT_MS);
    socket.once('close', () => clearTimeout(impatience));
    socket.once('message', (secret) => {
      clearTimeout(impatience);
      void stream(socket, gate.admitCrew(secret));
    });
  });
}
