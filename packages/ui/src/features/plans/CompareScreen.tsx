import { comparePlans, MAX_COMPARED_PLANS } from '@pace/core/plan/compare';
import type { Plan, PlanSummary } from '@pace/core/plan/types';
import { formatDate, formatElapsed } from '@pace/core/time/format';
import { atom, useAtomValue } from 'jotai';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { AfterAnswer } from '../../components/AfterAnswer';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Choices';
import { Dialog } from '../../components/Dialog';
import { Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState, LoadingState, NotReady } from '../../components/States';
import { WithPlan } from '../../components/WithPlan';
import { useAccount, useClient } from '../../hooks/useClient';
import type { ScreenProps } from '../../navigation/routes';
import { ComparisonTable } from './compare/ComparisonTable';
import { GoalsAnswer } from './compare/GoalsAnswer';

const TITLE = 'Compare goals';

export default function CompareScreen(props: ScreenProps<'Compare'>): ReactElement {
  return (
    <WithPlan planId={props.route.params.planId} title={TITLE}>
      {({ plan }) => <Compare {...props} plan={plan} />}
    </WithPlan>
  );
}

function Compare({
  plan,
  navigation,
  route,
}: ScreenProps<'Compare'> & { plan: Plan }): ReactElement {
  const summaries = useAtomValue(useAccount().plans.summariesAtom);
  const [isPicking, setIsPicking] = useState(false);
  const others = (summaries.state === 'ready' ? summaries.value : []).filter(
    (other) => other.course_id === plan.course.id && other.id !== plan.id,
  );
  const pickedIds = others
    .map(({ id }) => id)
    .filter((id) => route.params.with?.includes(id) ?? true)
    .slice(0, MAX_COMPARED_PLANS - 1);

  return (
    <Screen
      title={TITLE}
      subtitle={plan.course.race_name}
      actions={
        others.length > 0 && (
          <Button label="Pick plans" onPress={() => setIsPicking(true)} testID="compare.pick" />
        )
      }
      testID="compare.screen"
    >
      {summaries.state !== 'ready' ? (
        <NotReady loadable={summaries} subject="your plans" />
      ) : others.length > 0 ? (
        <SideBySide idList={[plan.id, ...pickedIds].join()} />
      ) : (
        <EmptyState
          icon="compare"
          title="Nothing to compare yet"
          message="Build a plan for a great day or a hard one, and see up to three side by side."
          testID="compare.empty"
        >
          <Button
            kind="primary"
            icon="add"
            label="Build another plan"
            onPress={() => navigation.navigate('BuildPlan', { slug: plan.course.slug })}
          />
        </EmptyState>
      )}
      {isPicking && (
        <PickDialog
          others={others}
          pickedIds={pickedIds}
          onChange={(ids) => navigation.setParams({ with: ids.join() })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

/** The ids come as one string, so that the same choice keeps the same atom. */
function SideBySide({ idList }: { idList: string }): ReactElement {
  const { usage } = useClient();
  const { plans } = useAccount();
  const comparisonAtom = useMemo(
    () =>
      atom((get) => {
        const opened = idList.split(',').map((id) => get(plans.planAtom(id)));
        if (opened.some(({ state }) => state === 'loading')) return null;
        return comparePlans(
          opened.flatMap((local) => (local.state === 'ready' ? [local.value.plan] : [])),
        );
      }),
    [plans, idList],
  );
  const comparison = useAtomValue(comparisonAtom);
  useEffect(() => usage.track('plans_compared'), [usage]);
  if (!comparison) return <LoadingState />;
  return (
    <>
      <GoalsAnswer goals={comparison.goals} />
      <AfterAnswer>
        <ComparisonTable comparison={comparison} />
      </AfterAnswer>
    </>
  );
}

interface PickDialogProps {
  others: PlanSummary[];
  pickedIds: string[];
  onChange(ids: string[]): void;
  onClose(): void;
}

function PickDialog({ others, pickedIds, onChange, onClose }: PickDialogProps): ReactElement {
  const isFull = pickedIds.length === MAX_COMPARED_PLANS - 1;
  return (
    <Dialog title="Compare with up to two" onClose={onClose}>
      <Stack gap="none">
        {others.map(({ id, name, planned_finish_min, race_date }) => (
          <Checkbox
            key={id}
            label={name}
            detail={`${formatElapsed(planned_finish_min)} · ${formatDate(race_date)}`}
            checked={pickedIds.includes(id)}
            disabled={isFull && !pickedIds.includes(id)}
            onChange={(checked) =>
              onChange(checked ? [...pickedIds, id] : pickedIds.filter((other) => other !== id))
            }
            testID="compare.option"
          />
        ))}
      </Stack>
      <Button kind="primary" label="Done" onPress={onClose} testID="compare.done" />
    </Dialog>
  );
}
