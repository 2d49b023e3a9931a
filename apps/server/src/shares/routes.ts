import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { createGate } from './access';
import { crewRoutes } from './crewRoutes';
import { feedRoutes } from './feedRoutes';
import { followRoutes } from './followRoutes';
import { ownerRoutes } from './ownerRoutes';

export async function shareRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  const gate = createGate(context);
  ownerRoutes(app, context);
  followRoutes(app, context, gate);
  crewRoutes(app, context, gate);
  await feedRoutes(app, context, gate);
}
