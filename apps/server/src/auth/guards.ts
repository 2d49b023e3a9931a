import type { ServerClock, ServerContext } from '../context';
import type { Database } from '../database/database';
import { ApiError } from '../http/errors';
import { readAccessCredential } from './credentials';
import { findByAccessToken } from './sessions';

type Guards = Pick<ServerContext, 'requireUser' | 'findUser'>;

export function notSignedIn(): ApiError {
  return new ApiError(401, 'not_signed_in', 'Sign in to do this.');
}

export function createGuards(db: Database, clock: ServerClock): Guards {
  const findUser: Guards['findUser'] = async ({ headers }) => {
    const credential = readAccessCredential(headers);
    if (!credential) return null;
    const user = await findByAccessToken(db, credential, clock.now());
    if (!user) throw notSignedIn();
    return user;
  };
  return {
    findUser,
    async requireUser(request) {
      const user = await findUser(request);
      if (!user) throw notSignedIn();
      return user;
    },
  };
}
