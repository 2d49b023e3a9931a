import type { FastifyInstance } from 'fastify';
import { startMailedCodes } from '../auth/mailedCodes';
import { sessionRoutes } from '../auth/sessionRoutes';
import { signInRoutes } from '../auth/signInRoutes';
import type { ServerContext } from '../context';
import { createSmtpMailer } from '../mail/mailer';
import { accountRoutes } from './accountRoutes';
import { sweepExpired } from './sweepExpired';

export async function accountsFeature(app: FastifyInstance, context: ServerContext): Promise<void> {
  const codes = await startMailedCodes(context, createSmtpMailer(context.settings));
  signInRoutes(app, context, codes);
  sessionRoutes(app, context);
  accountRoutes(app, context, codes);
  await context.jobs.schedule('sweep-expired', '17 * * * *', () => sweepExpired(context));
}
