import type { FollowedRunner } from '@pace/client/following/types';
import { normalizeToken } from '@pace/core/sharing/links';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useClient } from '../../hooks/useClient';
import { useUnits } from '../../hooks/useUnits';
import type { ScreenProps } from '../../navigation/routes';
import { RaceTable } from '../race/RaceTable';
import { Dashboard } from './Dashboard';
import { NoDashboard } from './NoDashboard';
import { useWatchedRace } from './useWatchedRace';

export default function DashboardScreen({ route }: ScreenProps<'Dashboard'>): ReactElement {
  const token = normalizeToken(route.params.code);
  const runner = useAtomValue(useClient().following.runnerAtom({ kind: 'follow', token }));
  return runner.state === 'ready' ? (
    <ReadOnlyDashboard runner={runner.value} />
  ) : (
    <NoDashboard loadable={runner} />
  );
}

function ReadOnlyDashboard({ runner }: { runner: FollowedRunner }): ReactElement {
  const race = useWatchedRace(runner);
  const table = <RaceTable progress={race.progress} units={useUnits()} namesEveryRecorder />;
  return <Dashboard runner={runner} race={race} table={table} />;
}
