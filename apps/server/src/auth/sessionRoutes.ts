import type { FastifyInstance, FastifyRequest } from 'fastify';
import { object, string } from 'yup';
import type { ServerContext } from '../context';
import { parseInput } from '../http/input';
import { clearTokenCookies, readRefreshCredential, setTokenCookies } from './credentials';
import { notSignedIn } from './guards';
import { endSession, findByRefreshToken, renewSession, type Credential } from './sessions';

const tokenSchema = object({ refresh_token: string() });

function requireCredential({ headers, body = {} }: FastifyRequest): Credential {
  const credential = readRefreshCredential(headers, parseInput(tokenSchema, body).refresh_token);
  if (!credential) throw notSignedIn();
  return credential;
}

export function sessionRoutes(app: FastifyInstance, { db, clock, settings }: ServerContext): void {
  app.post('/auth/refresh', async (request, reply) => {
    const credential = requireCredential(request);
    const tokens = await renewSession(db, credential, clock.now());
    if (!tokens) throw notSignedIn();
    // They go back the way they came, so a script cannot trade a cookie for tokens it can read.
    if (!credential.isCookie) return tokens;
    setTokenCookies(reply, settings, tokens);
    return {};
  });

  app.post('/auth/logout', async (request, reply) => {
    const user = await findByRefreshToken(db, requireCredential(request), clock.now());
    // With no such session, the cookies may be those of an account that has signed in since.
    if (user) {
      await endSession(db, user.sessionId);
      clearTokenCookies(reply, settings);
    }
    reply.status(204);
  });
}
