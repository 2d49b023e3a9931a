import type { FastifyInstance } from 'fastify';
import { accountsFeature } from './account/feature';
import { catalogRoutes } from './catalog/routes';
import type { ServerContext } from './context';
import { requestRoutes } from './requests/routes';
import { healthRoutes } from './http/healthRoutes';
import { shareRoutes } from './shares/routes';
import { usageRoutes } from './usage/usageRoutes';
import { appLinkRoutes } from './website/appLinkRoutes';
import { monitoringRoutes } from './website/monitoringRoutes';
import { syncRoutes } from './sync/routes';
import { syncStreamRoutes } from './sync/streamRoutes';

type Feature = (app: FastifyInstance, context: ServerContext) => void | Promise<void>;

// prettier-ignore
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
