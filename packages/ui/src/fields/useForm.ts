import { ServerError } from '@pace/client/http/errors';
import { useState } from 'react';
import { ValidationError, type Schema } from 'yup';
import { useAction } from '../hooks/useAction';

type Errors = Record<string, string | undefined>;

export interface Form<Field extends string> {
  values: Record<Field, string>;
  /** A failure that belongs to no one field. */
  error: string | null;
  field(name: Field): { value: string; error?: string; onChangeText(text: string): void };
  showErrors(errors: Errors): void;
}

const WHOLE_FORM = '';

/** The server's refusals that belong beside a field, on a form that has it. */
const FIELD_OF_CODE: Record<string, string> = {
  email_taken: 'email',
  common_password: 'password',
  wrong_password: 'current_password',
  wrong_code: 'code',
};

export function useForm<Field extends string>(initial: Record<Field, string>): Form<Field> {
  const [values, setValues] = useState(initial);
  const [errors, showErrors] = useState<Errors>({});
  return {
    values,
    error: errors[WHOLE_FORM] ?? null,
    showErrors,
    field: (name) => ({
      value: values[name],
      error: errors[name],
      onChangeText(text) {
        setValues((before) => ({ ...before, [name]: text }));
        showErrors((before) => ({ ...before, [name]: undefined }));
      },
    }),
  };
}

function placeErrors(error: Error, values: object): Errors {
  if (ValidationError.isError(error)) {
    const faults = error.inner.map(({ path = WHOLE_FORM, message }) => [path, message]);
    // Reversed, so that a field's first fault is the one kept.
    return Object.fromEntries(faults.reverse());
  }
  const field = error instanceof ServerError ? FIELD_OF_CODE[error.code] : undefined;
  return { [field && field in values ? field : WHOLE_FORM]: error.message };
}

/** The props of a button that checks the form by the server's own schema, and then sends it. */
export function useSubmit<Field extends string, Valid>(
  form: Form<Field>,
  schema: Schema<Valid>,
  send: (valid: Valid) => Promise<unknown>,
): { onPress(): void; busy: boolean } {
  const { run, busy } = useAction(async () => {
    form.showErrors({});
    try {
      await send(schema.validateSync(form.values, { abortEarly: false, stripUnknown: true }));
    } catch (error) {
      form.showErrors(placeErrors(error as Error, form.values));
    }
  });
  return { onPress: run, busy };
}
