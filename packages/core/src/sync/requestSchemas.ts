import { array, object, string } from 'yup';
import { idSchema } from '../plan/schemas';
import { SYNC_LIMITS } from './limits';

/** The commands are checked one by one later, so that a malformed one is rejected alone. */
export const pushBodySchema = object({
  commands: array().required().max(SYNC_LIMITS.commandsPerRequest),
});

export const pullBodySchema = object({
  plans: array(object({ id: idSchema, tag: string().defined().nullable() }).required())
    .required()
    .max(SYNC_LIMITS.plansPerPull),
});
