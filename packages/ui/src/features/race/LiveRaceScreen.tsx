import type { Plan } from '@pace/core/plan/types';
import { raceOutlook } from '@pace/core/race/outlook';
import { raceProgress, type RaceProgress } from '@pace/core/race/progress';
import { MS_PER_MIN, toInstant } from '@pace/core/time/instant';
import { useAtomValue } from 'jotai';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CourseProfile } from '../../charts/CourseProfile';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Panes } from '../../components/Panes';
import { Screen } from '../../components/Screen';
import { WithPlan } from '../../components/WithPlan';
import { useAction } from '../../hooks/useAction';
import { useClient } from '../../hooks/useClient';
import { useIsWide } from '../../hooks/useIsWide';
import { useNowMs } from '../../hooks/useNowMs';
import { useUnits } from '../../hooks/useUnits';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/tokens';
import { SyncBanner } from '../sync/SyncBanner';
import { ArrivedBar } from './ArrivedBar';
import { AtStationCard } from './AtStationCard';
import { BigButton } from './BigButton';
import { useRunnerControls } from './controls';
import { Disagreements } from './Disagreements';
import { EditableRaceTable } from './EditableRaceTable';
import { FinishRecord } from './FinishRecord';
import { ForecastCard } from './ForecastCard';
import { NextStationSlab } from './NextStationSlab';
import { RaceMenu } from './RaceMenu';
import { StartDialog } from './StartDialog';
import { useScreenForStatus } from './useScreenForStatus';
import { describePhase } from './wording';
import { WrongStationNotice } from './WrongStationNotice';

export default function LiveRaceScreen({ route }: ScreenProps<'LiveRace'>): ReactElement {
  return (
    <WithPlan planId={route.params.planId} title="Live race">
      {({ plan }) => <LiveRace plan={plan} />}
    </WithPlan>
  );
}

function LiveRace({ plan }: { plan: Plan }): ReactElement {
  useScreenForStatus(plan, 'live');
  const navigation = useAppNavigation();
  const units = useUnits();
  const isWide = useIsWide();
  const now = toInstant(useNowMs(MS_PER_MIN));
  const controls = useRunnerControls(plan.id);
  const history = useAtomValue(useClient().catalog.historyAtom(plan.course.slug));
  const progress = useMemo(() => raceProgress(plan), [plan]);
  const outlook = useMemo(() => raceOutlook(progress, history), [progress, history]);
  // Neither Arrived nor its tick waits for the profile and the long table to be drawn.
  const drawn = useDeferredValue<RaceProgress | null>(progress, null);
  const [dialog, setDialog] = useState<'menu' | 'start' | null>(null);
  const finish = useAction(() => controls.change({ type: 'race.end', outcome: 'finished' }));
  const race = { progress, controls };
  const closeDialog = (): void => setDialog(null);
  const correctStart = (): void => setDialog('start');

  return (
    <Screen
      scroll={!isWide}
      title={describePhase(progress, now)}
      subtitle={plan.course.race_name}
      actions={
        <Row gap="none" style={styles.actions}>
          <IconButton
            icon="share"
            label="Share"
            onPress={() => navigation.navigate('Share', { planId: plan.id })}
            testID="live.share"
          />
          <IconButton
            icon="more"
            label="More race actions"
            onPress={() => setDialog('menu')}
            testID="live.menu"
          />
        </Row>
      }
      banner={
        <>
          <SyncBanner planId={plan.id} />
          <WrongStationNotice {...race} onCorrectStart={correctStart} />
        </>
      }
      footer={
        <>
          <ErrorNotice error={finish.error} />
          <ArrivedBar
            {...race}
            row={progress.next}
            atFinish={
              <BigButton
                icon="finish"
                label="Finish"
                detail="Save the result"
                onPress={finish.run}
                testID="live.finish"
              />
            }
          />
        </>
      }
      testID="live"
    >
      <Panes
        tableShare={1.5}
        answer={
          <>
            <NextStationSlab progress={progress} outlook={outlook} now={now} units={units} />
            <Disagreements {...race} />
            <AtStationCard progress={progress} />
            <ForecastCard progress={progress} outlook={outlook}>
              <FinishRecord key={progress.last?.index} outlook={outlook} />
            </ForecastCard>
            {drawn && (
              <Card>
                <CourseProfile
                  course={drawn.plan.course}
                  units={units}
                  nights={drawn.darkness?.nights}
                  runnerKm={drawn.last?.station.cum_km ?? 0}
                />
              </Card>
            )}
          </>
        }
        table={drawn && <EditableRaceTable progress={drawn} controls={controls} units={units} />}
      />
      {dialog === 'menu' && (
        <RaceMenu {...race} onCorrectStart={correctStart} onClose={closeDialog} />
      )}
      {dialog === 'start' && (
        <StartDialog {...race} title="Correct the start" onClose={closeDialog} />
      )}
    </Screen>
  );
}

// Leaves the title one line on the narrowest phone.
const styles = StyleSheet.create({ actions: { marginRight: -space.md } });
