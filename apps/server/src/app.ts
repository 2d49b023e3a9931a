import type { FastifyInstance } from 'fastify';
import { accountsFeature } from './account/feature';
import { catalogRoutes } from './catalog/routes';
import type { ServerContext } from './context';
import { healthRoutes } from './http/healthRoutes';
import { requestRoutes } from './requests/routes';
import { shareRoutes } from './shares/routes';
import { syncRoutes } from './sync/routes';
import { syncStreamRoutes } from './sync/streamRoutes';
import { usageRoutes } from './usage/usageRoutes';
import { appLinkRoutes } from './website/appLinkRoutes';
import { monitoringRoutes } from './website/monitoringRoutes';

type Feature = (app: FastifyInstance, context: ServerContext) => void | Promise<void>;

const features: Feature[] = [
  healthRoutes,
  catalogRoutes,
  requestRoutes,
  accountsFeature,
  usageRoutes,
  appLinkRoutes,
  monitoringRoutes,
  syncRoutes,
  syncStreamRoutes,
  shareRoutes,
];

/** Each feature gets a scope of its own, so that its hooks touch only its routes. */
export async function registerFeatures(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  for (const feature of features) await app.register(async (scope) => feature(scope, context));
}
