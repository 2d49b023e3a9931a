import type { PlanContent } from './types';

type HasSplits = Pick<PlanContent, 'splits'>;

/** Index -1 is the start. */
export function elapsedMinAt({ splits }: HasSplits, index: number): number {
  return splits[index]?.planned_elapsed_min ?? 0;
}

/** The segment that ends at this station. */
export function segmentMinAt(plan: HasSplits, index: number): number {
  return elapsedMinAt(plan, index) - elapsedMinAt(plan, index - 1);
}

/** It differs from the target once segments have been edited. */
export function plannedFinishMin(plan: HasSplits): number {
  return elapsedMinAt(plan, plan.splits.length - 1);
}
