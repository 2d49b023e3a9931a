import type { Plan } from '@pace/core/plan/types';
import { raceProgress } from '@pace/core/race/progress';
import { MS_PER_MIN, toInstant } from '@pace/core/time/instant';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { WithPlan } from '../../components/WithPlan';
import { useAction } from '../../hooks/useAction';
import { useIsWide } from '../../hooks/useIsWide';
import { useNowMs } from '../../hooks/useNowMs';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/tokens';
import { SyncBanner } from '../sync/SyncBanner';
import { ArrivedBar } from './ArrivedBar';
import { BigButton } from './BigButton';
import { useRunnerControls } from './controls';
import { RaceMenu } from './RaceMenu';
import { RacePanes } from './RacePanes';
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
  const isWide = useIsWide();
  const now = toInstant(useNowMs(MS_PER_MIN));
  const controls = useRunnerControls(plan.id);
  const progress = useMemo(() => raceProgress(plan), [plan]);
  // The tick does not wait for the forecast to be worked out and drawn.
  const drawn = useDeferredValue(progress);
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
      <RacePanes progress={drawn} controls={controls} />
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
