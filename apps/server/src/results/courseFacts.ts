import type { Coverage, Credit, Position } from '@pace/core/catalog/types';
import type { LocalDate, LocalTime } from '@pace/core/time/types';
import { DateTime, IANAZone } from 'luxon';
import { array, object, string } from 'yup';
import { blamingPath, InputError } from './inputError';
import { readText, requireUtf8 } from './table';
import { cutoffText, positionFields, toMinutes, validate, wholeNumber } from './validation';

export type TimeBasis = 'elapsed' | 'clock';

export interface YearFacts {
  year: number;
  date: LocalDate | null;
  /** `null` when the year started at the course's usual time. */
  start_time_local: LocalTime | null;
  coverage: Coverage;
  finishers_in_race: number | null;
  /** Needed only for a file that doesn't show which it holds. */
  times: TimeBasis | null;
}

/** `course.json`, validated. */
export interface CourseFacts {
  race: string;
  distance_label: string;
  region: string;
  timezone: string;
  start_time_local: LocalTime | null;
  cutoff_minutes: number | null;
  course_as_of: number;
  start: Position;
  /** Oldest first. */
  years: YearFacts[];
  credit: Credit;
}

const NOT_AN_OBJECT = '${path} must be an object in braces';

const text = string().typeError('${path} must be text').trim();

const startTime = text
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/, '${path} must be a 24-hour time, such as 05:00')
  .nullable()
  .default(null);

const calendarYear = wholeNumber.min(1900).max(2999).required();

const yearSchema = object({
  date: text
    .test(
      'date',
      '${path} must be a date, such as 2025-06-28',
      (date) => typeof date !== 'string' || DateTime.fromFormat(date, 'yyyy-MM-dd').isValid,
    )
    .nullable()
    .default(null),
  start_time_local: startTime,
  times: text.oneOf<TimeBasis>(['elapsed', 'clock']).nullable().default(null),
  coverage: text.oneOf<Coverage>(['starters', 'finishers', 'sample']).required(),
  finishers_in_race: wholeNumber
    .min(0)
    .nullable()
    .default(null)
    .when('coverage', { is: 'sample', then: (count) => count.required() }),
})
  .label('it')
  .typeError(NOT_AN_OBJECT);

const factsSchema = object({
  race: text.max(200).required(),
  distance_label: text.max(200).required(),
  region: text.max(200).required(),
  timezone: text
    .required()
    .test(
      'zone',
      '${path} must be an IANA name, such as America/Denver',
      (zone) => !zone || IANAZone.isValidZone(zone),
    ),
  start_time_local: startTime,
  cutoff: cutoffText,
  course_as_of: calendarYear,
  start: object(positionFields).typeError(NOT_AN_OBJECT),
  years: object().typeError(NOT_AN_OBJECT).strict(),
  credit: object({
    publisher: text.required(),
    collected_by: array(text.required()).typeError('${path} must be a list').default([]),
    elevation: text.nullable().default(null),
  }).typeError(NOT_AN_OBJECT),
})
  .label('The file')
  .typeError(NOT_AN_OBJECT);

function parseJson(json: string): { years?: object } {
  requireUtf8(json);
  try {
    return JSON.parse(json) as { years?: object };
  } catch (error) {
    throw new InputError(`This is not valid JSON: ${(error as SyntaxError).message}.`);
  }
}

function toYearFacts([year, facts]: [string, unknown]): YearFacts {
  const place = `Year ${year}: `;
  return {
    year: validate(calendarYear.label('its name'), year, place),
    ...validate(yearSchema, facts, place),
  };
}

export function readCourseFacts(path: string): Promise<CourseFacts> {
  return blamingPath(path, async () => {
    const json = parseJson(await readText(path));
    const { cutoff, ...facts } = validate(factsSchema, json);
    return {
      ...facts,
      cutoff_minutes: cutoff === null ? null : toMinutes(cutoff),
      years: Object.entries(json.years ?? {}).map(toYearFacts),
    };
  });
}
