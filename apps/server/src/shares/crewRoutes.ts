import { idSchema } from '@pace/core/plan/schemas';
import { crewRecorder } from '@pace/core/sharing/crewMember';
import { CREW_SECRET_HEADER } from '@pace/core/sharing/protocol';
import { SYNC_LIMITS } from '@pace/core/sync/limits';
import type { PushReply } from '@pace/core/sync/protocol';
import { pushBodySchema } from '@pace/core/sync/requestSchemas';
import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';
import type { ServerContext } from '../context';
import { parseInput } from '../http/input';
import { runCommands } from '../sync/runCommands';
import type { Gate } from './access';

const crewPushSchema = pushBodySchema.shape({
  member: object({ key: idSchema, name: string().default('') }).required(),
});

export function crewRoutes(app: FastifyInstance, { db }: ServerContext, gate: Gate): void {
  app.post(
    '/crew-link/commands',
    { bodyLimit: SYNC_LIMITS.requestBytes },
    async ({ headers, body }): Promise<PushReply> => {
      const { ownerId, planId } = await gate.admitCrew(headers[CREW_SECRET_HEADER]);
      const { member, commands } = parseInput(crewPushSchema, body);
      return runCommands(db, { ownerId, planId, recorder: crewRecorder(member), commands });
    },
  );
}
