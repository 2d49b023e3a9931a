import { array, boolean, object, string, ValidationError, type ObjectShape } from 'yup';
import { idSchema, planContentSchema, planCourseSchema } from '../plan/schemas';
import { cleanLine } from '../text/clean';
import { toEpochMs, toInstant } from '../time/instant';
import type { Command } from './commands';
import { SYNC_LIMITS } from './limits';
import { refused, type Refusal } from './verdicts';

const MAX_DETAIL_LENGTH = 160;

const recordIds = array(idSchema).max(2 * SYNC_LIMITS.recordsPerRole);

/** Any year that a device's clock can be set to. `Date.parse` alone lets 30 February through. */
const instant = string().test({
  message: '${path} must be a UTC time such as 2027-06-26T12:00:00.000Z',
  skipAbsent: true,
  test: (text = '') =>
    /^(19[7-9]|2)/.test(text) &&
    !Number.isNaN(toEpochMs(text)) &&
    toInstant(toEpochMs(text)) === text,
});

const oneOf = (...values: string[]) => string().required().oneOf(values);
const start = { started_at: instant.required(), gun_at: instant.required() };
const seenRace = { seen_started_at: instant.nullable(), seen_record_ids: recordIds };

const FIELDS: Record<Command['type'], ObjectShape> = {
  'plan.create': { course: planCourseSchema.required(), content: planContentSchema.required() },
  'plan.edit': { base_edit_id: idSchema, content: planContentSchema.required() },
  'plan.delete': { ...seenRace, seen_status: oneOf('draft', 'live', 'completed') },
  'race.start': start,
  'race.correct_start': start,
  'race.return_to_draft': { ...seenRace, seen_record_ids: recordIds.required() },
  'race.end': { outcome: oneOf('finished', 'dnf') },
  'race.reopen': {},
  'record.add': {
    kind: oneOf('arrival', 'departure'),
    station_id: idSchema,
    at: instant.required(),
    source: oneOf('tap', 'manual'),
    replaces_record_ids: recordIds.required(),
  },
  'record.remove': { record_ids: recordIds.required() },
};

const schemaByType = new Map(
  Object.entries(FIELDS).map(([type, fields]) => [type, object(fields)]),
);

const stampSchema = object({
  type: oneOf(...Object.keys(FIELDS)),
  id: idSchema,
  plan_id: idSchema,
  issued_at: instant.required(),
  issued_offline: boolean().required(),
}).required();

/** `null` if the value is a well-formed command. */
export function findCommandFault(value: unknown): Refusal | null {
  try {
    const { type } = stampSchema.validateSync(value, { strict: true });
    schemaByType.get(type)?.validateSync(value, { strict: true });
    return null;
  } catch (error) {
    // A value of the wrong shape can also trip a schema's own test.
    const detail = error instanceof ValidationError ? error.message : '';
    return refused('malformed', cleanLine(detail, MAX_DETAIL_LENGTH));
  }
}
