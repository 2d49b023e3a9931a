import type { PlanSummary } from '@pace/core/plan/types';
import { useAtomValue } from 'jotai';
import { useAccount } from './useClient';

/** `null` when no plan is live, and `undefined` while the plans are still loading. */
export function useLivePlan(): PlanSummary | null | undefined {
  const summaries = useAtomValue(useAccount().plans.summariesAtom);
  if (summaries.state !== 'ready') return undefined;
  return summaries.value.find(({ status }) => status === 'live') ?? null;
}
