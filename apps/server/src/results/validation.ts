import { number, string, ValidationError, type Schema } from 'yup';
import { InputError } from './inputError';

const NOT_A_NUMBER = '${path} must be a number';

/** Takes a decimal comma too. */
export const decimal = number()
  .transform((value: number, text: unknown) =>
    typeof text === 'string'
      ? Number(text.normalize('NFKC').replace(',', '.').replace('−', '-'))
      : value,
  )
  .typeError(NOT_A_NUMBER);

export const wholeNumber = number().typeError(NOT_A_NUMBER).integer();

export const metres = decimal
  .test(
    'no-thousands-separator',
    '${path} "${originalValue}" is ambiguous, so write it with no thousands separator',
    (_, { originalValue }) =>
      typeof originalValue !== 'string' || !/^\d{1,2}[.,]\d{3}$/.test(originalValue),
  )
  .max(30_000)
  .nullable()
  .default(null);

export const positionFields = {
  lat: decimal.min(-90).max(90).nullable().default(null),
  lon: decimal.min(-180).max(180).nullable().default(null),
  elevation_m: metres.min(-500),
};

export const cutoffText = string()
  .matches(/^\d{1,3}:[0-5]\d(:00)?$/, '${path} must be hours and minutes, such as 30:00')
  .nullable()
  .default(null);

export function toMinutes(hoursAndMinutes: string): number {
  const [hours = 0, minutes = 0] = hoursAndMinutes.split(':').map(Number);
  return hours * 60 + minutes;
}

export function validate<T>(schema: Schema<T>, value: unknown, place = ''): T {
  try {
    return schema.validateSync(value, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new InputError(`${place}${error.errors.join('; ')}.`);
  }
}
