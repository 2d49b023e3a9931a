import type { FollowedRunner } from '@pace/client/following/types';
import type { Units } from '@pace/core/plan/types';
import { estimatedKm } from '@pace/core/sharing/whereabouts';
import { formatDistance } from '@pace/core/units/units';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { CourseProfile } from '../../charts/CourseProfile';
import { AfterAnswer } from '../../components/AfterAnswer';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Panes } from '../../components/Panes';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { useUnits } from '../../hooks/useUnits';
import { describeDistance, describeZone } from '../../wording';
import { ResultSlab } from '../results/ResultSlab';
import { ConnectionLine } from './ConnectionLine';
import { CrewFacts, Windows } from './Outlook';
import { RunnerSlab } from './RunnerSlab';
import { UnitsSwitch } from './UnitsSwitch';
import type { WatchedRace } from './useWatchedRace';

interface DashboardProps {
  runner: FollowedRunner;
  race: WatchedRace;
  table: ReactNode;
  banner?: ReactNode;
  footer?: ReactNode;
  /** Goes straight under the answer. */
  children?: ReactNode;
}

/** One runner's race, for a follower and for the crew alike. */
export function Dashboard({
  runner,
  race,
  table,
  banner,
  footer,
  children,
}: DashboardProps): ReactElement {
  const { progress } = race;
  const { course, status } = progress.plan;
  const units = useUnits();
  const isWide = useIsWide();
  const profile = <ProfileCard race={race} units={units} />;
  return (
    <Screen
      scroll={!isWide}
      title={runner.view.runner_name}
      subtitle={`${course.race_name} · ${describeDistance(course, units)}`}
      banner={
        <>
          <ConnectionLine runner={runner} now={race.now} />
          {banner}
        </>
      }
      footer={footer}
      testID="dashboard"
    >
      <Panes
        tableShare={1.5}
        answer={
          <>
            {status === 'completed' ? (
              <ResultSlab progress={progress} units={units} />
            ) : (
              <RunnerSlab race={race} units={units} />
            )}
            {children}
            <Windows {...race} />
            <AfterAnswer>
              {!isWide && profile}
              <CrewFacts {...race} />
            </AfterAnswer>
          </>
        }
        table={
          <>
            {isWide && profile}
            {table}
            <Text variant="small" tone="quiet" align="center">
              {describeZone(progress.zone)}
            </Text>
          </>
        }
      />
    </Screen>
  );
}

function ProfileCard({ race, units }: { race: WatchedRace; units: Units }): ReactElement {
  const { plan, darkness, next } = useDeferredValue(race.progress);
  const runnerKm = useDeferredValue(estimatedKm(race.progress, race.outlook, race.now));
  return (
    <Card gap="sm">
      <CourseProfile
        course={plan.course}
        units={units}
        nights={darkness?.nights}
        runnerKm={runnerKm}
        testID="dashboard.profile"
      />
      <Row justify="space-between">
        <Text variant="small" tone="quiet">
          {runnerKm !== null && next
            ? 'Placed by the last check-in and the forecast, not by GPS.'
            : `${formatDistance(plan.course.distance_km, units)} in all`}
        </Text>
        <UnitsSwitch />
      </Row>
    </Card>
  );
}
