import { codeSchema, passwordChangeSchema, profileChangeSchema } from '@pace/core/account/schemas';
import type { ProfileReply } from '@pace/core/account/types';
import { ACCOUNT_HEADER } from '@pace/core/http/protocol';
import type { FastifyInstance } from 'fastify';
import { clearTokenCookies } from '../auth/credentials';
import type { MailedCodes } from '../auth/mailedCodes';
import type { ServerContext } from '../context';
import { parseInput } from '../http/input';
import { changePassword } from './changePassword';
import { deleteAccount, isAccountGone } from './deleteAccount';
import { loadProfile, toProfile, updateProfile, type ProfileRow } from './profiles';

function profileReply(row: ProfileRow): ProfileReply {
  return { profile: toProfile(row) };
}

export function accountRoutes(
  app: FastifyInstance,
  context: ServerContext,
  codes: MailedCodes,
): void {
  const { db, clock, settings, requireUser } = context;

  app.get('/account', async (request) => {
    const user = await requireUser(request);
    return profileReply(await loadProfile(db, user.id));
  });

  app.patch('/account', async (request) => {
    const user = await requireUser(request);
    const change = parseInput(profileChangeSchema, request.body);
    const profile = await updateProfile(db, user.id, change);
    if (change.share_usage === false) {
      await db.deleteFrom('usage_events').where('user_id', '=', user.id).execute();
    }
    return profileReply(profile);
  });

  app.post('/account/confirmation-link', async (request, reply) => {
    const profile = await loadProfile(db, (await requireUser(request)).id);
    if (!profile.email_confirmed_at) await codes.send(profile.email, 'confirm');
    reply.status(204);
  });

  // The session shows that whoever chose the password also reads the mail, so nothing is ended.
  app.post('/account/confirm', async (request) => {
    const { id, email, email_confirmed_at } = await loadProfile(
      db,
      (await requireUser(request)).id,
    );
    await codes.spend(email, ['confirm', 'sign_in'], parseInput(codeSchema, request.body).code);
    const confirmed = { email_confirmed_at: email_confirmed_at ?? clock.now() };
    return profileReply(await updateProfile(db, id, confirmed));
  });

  app.post('/account/password', async (request) => {
    const user = await requireUser(request);
    const form = parseInput(passwordChangeSchema, request.body);
    return profileReply(await changePassword(context, user, form));
  });

  app.delete('/account', async (request, reply) => {
    // A device whose reply was lost asks again, and must hear that it worked to wipe its copy.
    if (await isAccountGone(db, request.headers[ACCOUNT_HEADER])) return reply.status(204).send();
    await deleteAccount(db, codes, (await requireUser(request)).id);
    clearTokenCookies(reply.status(204), settings);
  });
}
