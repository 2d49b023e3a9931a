import type { CrewDesk } from '@pace/client/crew/crewDesk';
import type { FollowedRunner } from '@pace/client/following/types';
import type { Loadable } from '@pace/client/loadable';
import { normalizeToken } from '@pace/core/sharing/links';
import { mayCorrect } from '@pace/core/sync/records';
import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useClient } from '../../hooks/useClient';
import { useUnits } from '../../hooks/useUnits';
import type { ScreenProps } from '../../navigation/routes';
import { Disagreements } from '../race/Disagreements';
import { EditableRaceTable } from '../race/EditableRaceTable';
import { RaceTable } from '../race/RaceTable';
import { StartDialog } from '../race/StartDialog';
import { WrongStationNotice } from '../race/WrongStationNotice';
import { SyncStrip } from '../sync/SyncStrip';
import { CrewBar } from './crew/CrewBar';
import { CrewName } from './crew/CrewName';
import { UnsentTimes } from './crew/UnsentTimes';
import { useCrewRace } from './crew/useCrewRace';
import { Dashboard } from './Dashboard';
import { NoDashboard } from './NoDashboard';
import { useWatchedRace } from './useWatchedRace';

export default function CrewDashboardScreen({ route }: ScreenProps<'CrewDashboard'>): ReactElement {
  const { following, crew } = useClient();
  const token = normalizeToken(route.params.secret);
  const runner = useAtomValue(following.runnerAtom({ kind: 'crew', token }));
  const desk = useAtomValue(crew.deskAtom(token));
  if (runner.state === 'ready') return <CrewDashboard runner={runner.value} desk={desk} />;
  return (
    <NoDashboard loadable={runner}>
      {desk.state === 'ready' && <UnsentTimes sync={desk.value.sync} canRetry={false} />}
    </NoDashboard>
  );
}

function CrewDashboard({
  runner,
  desk,
}: {
  runner: FollowedRunner;
  desk: Loadable<CrewDesk>;
}): ReactElement {
  const units = useUnits();
  const crewRace = useCrewRace(desk, runner.view.plan.id);
  const race = useWatchedRace(runner, crewRace.state === 'ready' ? crewRace.value.plan : undefined);
  const [isStarting, setIsStarting] = useState(false);

  if (crewRace.state !== 'ready') {
    return (
      <Dashboard
        runner={runner}
        race={race}
        table={<RaceTable progress={race.progress} units={units} namesEveryRecorder />}
      >
        {crewRace.state === 'failed' && (
          <Notice
            tone="danger"
            message={`Times cannot be recorded on this device. ${crewRace.message}`}
          />
        )}
      </Dashboard>
    );
  }

  const { plan, controls, sync } = crewRace.value;
  const recording = { progress: race.progress, controls };
  const openStart = (): void => setIsStarting(true);
  const correctStart = mayCorrect(controls.recorder, plan.started_by) ? openStart : undefined;
  return (
    <Dashboard
      runner={runner}
      race={race}
      table={<EditableRaceTable progress={race.progress} controls={controls} units={units} />}
      banner={
        <>
          <SyncStrip sync={sync} />
          <WrongStationNotice {...recording} onCorrectStart={correctStart} />
        </>
      }
      footer={
        plan.status !== 'completed' && (
          <CrewBar race={race} controls={controls} onStart={openStart} />
        )
      }
    >
      <CrewName />
      <UnsentTimes sync={sync} canRetry />
      <Disagreements {...recording} />
      {correctStart && (
        <Button
          icon="clock"
          label="Correct the start"
          onPress={correctStart}
          testID="crew.correctStart"
        />
      )}
      {isStarting && (
        <StartDialog
          {...recording}
          title={plan.status === 'draft' ? 'Start the race' : 'Correct the start'}
          onClose={() => setIsStarting(false)}
        />
      )}
    </Dashboard>
  );
}
