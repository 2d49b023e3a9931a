import { describeMissedCutoffs, headlampCalls } from '@pace/core/plan/describe';
import type { PlanTable } from '@pace/core/plan/table';
import type { Plan } from '@pace/core/plan/types';
import { raceProgress, type RaceProgress } from '@pace/core/race/progress';
import { formatCount } from '@pace/core/units/units';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { AfterAnswer } from '../../components/AfterAnswer';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Panes } from '../../components/Panes';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { WithPlan } from '../../components/WithPlan';
import { useIsWide } from '../../hooks/useIsWide';
import type { ScreenProps } from '../../navigation/routes';
import { describeZone } from '../../wording';
import { SyncBanner } from '../sync/SyncBanner';
import { MainAction, PlanActions } from './detail/PlanActions';
import { PlanAnswer } from './detail/PlanAnswer';
import { PlanMenu } from './detail/PlanMenu';
import { SplitsTable } from './detail/SplitsTable';

export default function PlanDetailScreen({ route }: ScreenProps<'PlanDetail'>): ReactElement {
  return (
    <WithPlan planId={route.params.planId} title="Plan">
      {({ plan }) => <PlanDetail plan={plan} />}
    </WithPlan>
  );
}

function PlanDetail({ plan }: { plan: Plan }): ReactElement {
  const isWide = useIsWide();
  const progress = useMemo(() => raceProgress(plan), [plan]);
  const overview = <PlanOverview progress={progress} />;
  // A save on a screen above this one does not wait for the long table.
  const table = <SplitsTable planId={plan.id} table={useDeferredValue(progress)} />;
  const background = <PlanBackground plan={plan} table={progress} />;
  return (
    <Screen
      scroll={!isWide}
      title={plan.name}
      subtitle={plan.course.race_name}
      actions={
        <>
          {isWide && <MainAction plan={plan} />}
          <PlanMenu plan={plan} />
        </>
      }
      banner={<SyncBanner planId={plan.id} />}
      footer={!isWide && <MainAction plan={plan} />}
      testID="plan.screen"
    >
      {isWide ? (
        <Panes
          answer={
            <>
              {overview}
              {background}
            </>
          }
          table={table}
        />
      ) : (
        <>
          {overview}
          <AfterAnswer>
            {table}
            {background}
          </AfterAnswer>
        </>
      )}
    </Screen>
  );
}

function PlanOverview({ progress }: { progress: RaceProgress }): ReactElement {
  const missedCutoffs = describeMissedCutoffs(progress.rows);
  return (
    <>
      <PlanAnswer progress={progress} />
      <PlanActions plan={progress.plan} />
      {missedCutoffs !== null && (
        <Notice tone="danger" message={missedCutoffs} testID="plan.overCutoff" />
      )}
      {progress.plan.used_all_finishers && (
        <Notice
          tone="caution"
          message="Too few people have finished near this time, so the splits follow all finishers. Take them as a rough guide."
          testID="plan.allFinishers"
        />
      )}
    </>
  );
}

function PlanBackground({ plan, table }: { plan: Plan; table: PlanTable }): ReactElement {
  const calls = headlampCalls(table);
  const remarks = [
    `Built from the splits of ${formatCount(plan.reference_count)} finishers, on the ${plan.course.course_as_of} course. Routes and cutoffs change, so check them with the race.`,
    describeZone(table.zone),
    plan.splits.some((split) => split.estimated) &&
      'An estimated station had too few finishers timed, so it is placed by distance and climb.',
    plan.course.stations.some((station) => station.seg_gain_m === null) &&
      'A dash stands for a gain that is unknown.',
    plan.status === 'completed' && 'The race is over, so its planned splits are locked.',
  ];
  return (
    <>
      {calls.length > 0 && (
        <Card flush testID="plan.darkness">
          {calls.map(({ from, reason }) => (
            <ListRow key={reason} icon="night" title={`Headlamp from ${from}`} detail={reason} />
          ))}
        </Card>
      )}
      <Text variant="small" tone="quiet" testID="plan.remarks">
        {remarks.filter(Boolean).join(' ')}
      </Text>
    </>
  );
}
