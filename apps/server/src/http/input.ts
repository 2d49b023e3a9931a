import { ValidationError, type AnySchema, type InferType } from 'yup';
import { ApiError } from './errors';

/** yup's own message for a wrong type repeats the value, which may be a password. */
function describe({ type, path, params, message }: ValidationError): string {
  const isDefaultTypeError = type === 'typeError' && message.includes('but the final value was');
  return isDefaultTypeError ? `${path} must be of type ${String(params?.type)}.` : message;
}

/** Reads a request's body, query or parameters, and answers 400 with the cause if it cannot. */
export function parseInput<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    throw new ApiError(400, 'invalid_request', 'Send a JSON object as the body.');
  }
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    // yup itself throws on some values, such as an object whose `toString` is no function.
    const message = ValidationError.isError(error) ? describe(error) : 'Check each field’s type.';
    throw new ApiError(400, 'invalid_request', message);
  }
}
