import { contentOf } from '@pace/core/plan/create';
import type { Plan, PlanContent } from '@pace/core/plan/types';
import { useAccount } from '../../hooks/useClient';

/** Saves changes to `base`, the version that the user was looking at as they made them. */
export function useEditPlan(base: Plan): (changes: Partial<PlanContent>) => Promise<unknown> {
  const { plans } = useAccount();
  return (changes) =>
    plans.change(base.id, {
      type: 'plan.edit',
      base_edit_id: base.edit_id,
      content: contentOf({ ...base, ...changes }),
    });
}
