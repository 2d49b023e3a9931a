import type { LocalPlan } from '@pace/client/plans/types';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useAccount } from '../hooks/useClient';
import { Screen } from './Screen';
import { NotReady } from './States';

interface WithPlanProps {
  planId: string;
  /** The screen's title until the plan is there. */
  title: string;
  children(local: LocalPlan): ReactElement;
}

/** Opens one of the runner's plans for a screen, and stands in for the screen while it cannot. */
export function WithPlan({ planId, title, children }: WithPlanProps): ReactElement {
  const local = useAtomValue(useAccount().plans.planAtom(planId));
  if (local.state === 'ready') return children(local.value);
  return (
    <Screen title={title}>
      <NotReady loadable={local} subject="this plan" />
    </Screen>
  );
}
