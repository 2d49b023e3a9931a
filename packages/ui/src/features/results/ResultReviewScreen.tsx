import type { Plan } from '@pace/core/plan/types';
import { raceProgress } from '@pace/core/race/progress';
import { formatDate } from '@pace/core/time/format';
import { localDateAt } from '@pace/core/time/zone';
import { useMemo, useState, type ReactElement } from 'react';
import { AfterAnswer } from '../../components/AfterAnswer';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog, Dialog } from '../../components/Dialog';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Panes } from '../../components/Panes';
import { Screen } from '../../components/Screen';
import { WithPlan } from '../../components/WithPlan';
import { useIsWide } from '../../hooks/useIsWide';
import { useUnits } from '../../hooks/useUnits';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRunnerControls } from '../race/controls';
import { Disagreements } from '../race/Disagreements';
import { EditableRaceTable } from '../race/EditableRaceTable';
import { StartDialog } from '../race/StartDialog';
import { useScreenForStatus } from '../race/useScreenForStatus';
import { SyncBanner } from '../sync/SyncBanner';
import { DeltaChart } from './DeltaChart';
import { ResultSlab } from './ResultSlab';
import { SwingsCard } from './SwingsCard';

export default function ResultReviewScreen({ route }: ScreenProps<'ResultReview'>): ReactElement {
  return (
    <WithPlan planId={route.params.planId} title="Result">
      {({ plan }) => <ResultReview plan={plan} />}
    </WithPlan>
  );
}

function ResultReview({ plan }: { plan: Plan }): ReactElement {
  useScreenForStatus(plan, 'completed');
  const navigation = useAppNavigation();
  const units = useUnits();
  const isWide = useIsWide();
  const controls = useRunnerControls(plan.id);
  const progress = useMemo(() => raceProgress(plan), [plan]);
  const [dialog, setDialog] = useState<'menu' | 'start' | 'reopen' | null>(null);
  const race = { progress, controls };
  const closeDialog = (): void => setDialog(null);

  function open(screen: 'Export' | 'Share' | 'PlanDetail'): void {
    navigation.navigate(screen, { planId: plan.id });
  }

  return (
    <Screen
      scroll={!isWide}
      title={plan.course.race_name}
      subtitle={`Result · ${formatDate(localDateAt(progress.startAt, progress.zone))}`}
      actions={
        <IconButton
          icon="more"
          label="More result actions"
          onPress={() => setDialog('menu')}
          testID="result.menu"
        />
      }
      banner={<SyncBanner planId={plan.id} />}
      testID="result"
    >
      <Panes
        tableShare={1.5}
        answer={
          <>
            <ResultSlab progress={progress} units={units} />
            <Row wrap>
              <Button
                grow
                kind="primary"
                icon="export"
                label="Export"
                onPress={() => open('Export')}
                testID="result.export"
              />
              <Button
                grow
                icon="share"
                label="Share"
                onPress={() => open('Share')}
                testID="result.share"
              />
            </Row>
            <Disagreements {...race} />
            {progress.last && (
              <Card title="Actual against plan">
                <DeltaChart progress={progress} units={units} />
              </Card>
            )}
            <AfterAnswer>
              <SwingsCard progress={progress} />
            </AfterAnswer>
          </>
        }
        table={<EditableRaceTable {...race} units={units} />}
      />
      {dialog === 'start' && (
        <StartDialog {...race} title="Correct the start" onClose={closeDialog} />
      )}
      {dialog === 'menu' && (
        <Dialog flush title="Result" onClose={closeDialog}>
          <ListRow
            icon="table"
            title="See the plan"
            detail="Rename, duplicate or delete"
            onPress={() => open('PlanDetail')}
            testID="result.menu.plan"
          />
          <ListRow
            icon="clock"
            title="Correct the start or the gun"
            onPress={() => setDialog('start')}
            testID="result.menu.start"
          />
          <ListRow
            icon="undo"
            title="Reopen the race"
            detail="If it was ended by mistake"
            onPress={() => setDialog('reopen')}
            testID="result.menu.reopen"
          />
        </Dialog>
      )}
      {dialog === 'reopen' && (
        <ConfirmDialog
          title="Reopen the race?"
          message="It goes live again, with every recorded time."
          confirmLabel="Reopen"
          onConfirm={() => controls.change({ type: 'race.reopen' })}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
