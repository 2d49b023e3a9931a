import { isWellFormed, normalizeToken } from '@pace/core/sharing/links';
import { NOT_SHARED_MESSAGE } from '@pace/core/sharing/protocol';
import type { LinkKind } from '@pace/core/sharing/types';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { PREPARED } from '../database/prepared';
import { ApiError } from '../http/errors';
import { LINK_TABLES } from './tables';

export const WRONG_CODE_RULE = { name: 'share-code', limit: 30, windowSec: 10 * 60 };

/** What a standing link opens. */
export interface Grant {
  linkId: string;
  planId: string;
  ownerId: string;
}

/** Both answer 403 for a link that is unknown, revoked, or to a deleted plan. */
export interface Gate {
  admitFollower(caller: { code: string; followId?: string; ip: string }): Promise<Grant>;
  admitCrew(secret: unknown): Promise<Grant>;
}

interface FoundLink extends Grant {
  stands: boolean;
  hasJoined: boolean;
}

export function notShared(): ApiError {
  return new ApiError(403, 'not_shared', `${NOT_SHARED_MESSAGE}. Ask the runner for a new link.`);
}

async function findLink(
  db: Database,
  kind: LinkKind,
  typedToken: string,
  followId: string | null = null,
): Promise<FoundLink | undefined> {
  const token = normalizeToken(typedToken);
  if (!isWellFormed({ kind, token })) return undefined;
  const { rows } = await sql<FoundLink>`
    SELECT link.id AS "linkId", plans.id AS "planId", owner_id AS "ownerId",
      NOT (revoked OR deleted) AS stands,
      EXISTS (SELECT FROM follows WHERE id = ${followId} AND share_id = link.id) AS "hasJoined"
    FROM ${sql.table(LINK_TABLES[kind])} link JOIN plans ON plans.id = plan_id
    WHERE code = ${token} ${PREPARED}`.execute(db);
  return rows[0];
}

function grantOf(link: FoundLink | undefined): Grant {
  if (!link?.stands) throw notShared();
  return link;
}

export function createGate({ db, throttle }: ServerContext): Gate {
  const wrongCodes = throttle(WRONG_CODE_RULE);
  return {
    async admitFollower({ code, followId, ip }) {
      const link = await findLink(db, 'follow', code, followId);
      // A right code costs nothing, but past the limit it too is refused, or guessing would go on.
      if (!link?.hasJoined) await wrongCodes.consume(ip, link?.stands ? 0 : 1);
      return grantOf(link);
    },
    // At 160 bits a crew secret needs no throttle.
    admitCrew: async (secret) => grantOf(await findLink(db, 'crew', String(secret))),
  };
}
