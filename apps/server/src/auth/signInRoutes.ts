import {
  emailSchema,
  redeemSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
} from '@pace/core/account/schemas';
import type { SignInReply } from '@pace/core/account/types';
import { TOKEN_MODE_HEADER } from '@pace/core/http/protocol';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { findProfileByEmail, toProfile } from '../account/profiles';
import type { ServerContext } from '../context';
import { parseInput } from '../http/input';
import { setTokenCookies } from './credentials';
import type { MailedCodes } from './mailedCodes';
import { hashNewPassword, PASSWORD_GUESSES } from './passwords';
import { signInByPassword, signInByProvedAddress, signUp, type SignedIn } from './signIn';

/** The ways into an account. None needs a session, so each counts against its network address. */
export function signInRoutes(
  app: FastifyInstance,
  context: ServerContext,
  codes: MailedCodes,
): void {
  const { db, settings } = context;
  const limit = settings.limits.authAttemptsPerHour;
  const attempts = context.throttle({ name: 'auth', limit, windowSec: 3600 });
  const guesses = context.throttle(PASSWORD_GUESSES);
  const counted = { preHandler: ({ ip }: { ip: string }) => attempts.consume(ip) };

  function welcome(reply: FastifyReply, signedIn: SignedIn): SignInReply {
    const { profile, tokens, needsNewPassword = false } = signedIn;
    const greeting = { profile: toProfile(profile), needs_new_password: needsNewPassword };
    if (reply.request.headers[TOKEN_MODE_HEADER] !== 'cookie') return { ...greeting, ...tokens };
    setTokenCookies(reply, settings, tokens);
    return greeting;
  }

  app.post('/auth/sign-up', counted, async ({ body, log }, reply) => {
    const signedIn = await signUp(context, parseInput(signUpSchema, body));
    // The account exists by now, and Settings can ask for another code.
    await codes
      .send(signedIn.profile.email, 'confirm')
      .catch((err) => log.warn({ err }, 'No confirmation was queued'));
    return welcome(reply.status(201), signedIn);
  });

  app.post('/auth/login', counted, async ({ body }, reply) => {
    const form = parseInput(signInSchema, body);
    await guesses.consume(form.email);
    const signedIn = await signInByPassword(context, form);
    await guesses.refund(form.email);
    return welcome(reply, signedIn);
  });

  app.post('/auth/magic-link', counted, async ({ body }, reply) => {
    await codes.send(parseInput(emailSchema, body).email, 'sign_in');
    reply.status(204);
  });

  app.post('/auth/code', counted, async ({ body }, reply) => {
    const { email, code } = parseInput(redeemSchema, body);
    await codes.spend(email, ['sign_in', 'confirm'], code);
    return welcome(reply, await signInByProvedAddress(context, email, null));
  });

  app.post('/auth/reset-link', counted, async ({ body }, reply) => {
    const { email } = parseInput(emailSchema, body);
    if (await findProfileByEmail(db, email)) await codes.send(email, 'reset');
    reply.status(204);
  });

  app.post('/auth/reset', counted, async ({ body }, reply) => {
    const { email, code, password } = parseInput(resetSchema, body);
    // First, so that a refused password does not use the code up.
    const passwordHash = await hashNewPassword(password, email);
    await codes.spend(email, ['reset'], code);
    await guesses.reset(email);
    return welcome(reply, await signInByProvedAddress(context, email, passwordHash));
  });
}
