import type { Plan } from '@pace/core/plan/types';
import { useCallback, useMemo, useState } from 'react';

interface Draft<Form> {
  /** The plan as it was when the user began to change it. */
  base: Plan;
  form: Form;
}

/** Follows the plan until the first change. From then on nothing that syncs in disturbs the form. */
export function useDraft<Form>(
  plan: Plan,
  formOf: (plan: Plan) => Form,
): Draft<Form> & { update(change: (form: Form) => Form): void } {
  const [draft, setDraft] = useState<Draft<Form> | null>(null);
  const untouched = useMemo(() => ({ base: plan, form: formOf(plan) }), [plan, formOf]);
  const update = useCallback(
    (change: (form: Form) => Form) =>
      setDraft((earlier) => {
        const { base, form } = earlier ?? untouched;
        return { base, form: change(form) };
      }),
    [untouched],
  );
  return { ...(draft ?? untouched), update };
}
