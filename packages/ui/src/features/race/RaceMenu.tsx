import { formatFinishRecord, type RaceOutlook } from '@pace/core/race/outlook';
import { recordsOf } from '@pace/core/sync/records';
import { useState, type ReactElement } from 'react';
import { Confirmation, Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';
import type { RaceProps } from './controls';

interface RaceMenuProps extends RaceProps {
  outlook: RaceOutlook;
  onCorrectStart(): void;
  onClose(): void;
}

export function RaceMenu({
  progress: { plan, last, next },
  controls,
  outlook: { finishRecord },
  onCorrectStart,
  onClose,
}: RaceMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const [step, setStep] = useState<'menu' | 'record' | 'draft' | 'dnf'>('menu');

  function open(screen: 'PlanDetail' | 'EditSplits'): void {
    onClose();
    navigation.navigate(screen, { planId: plan.id });
  }

  if (step === 'record' && finishRecord && last) {
    return (
      <Dialog title={`Past runners at ${last.station.name}`} onClose={onClose}>
        <Text testID="live.finishRecord">{formatFinishRecord(finishRecord)}</Text>
      </Dialog>
    );
  }
  if (step === 'draft') {
    const seen_record_ids = recordsOf(plan).map(({ id }) => id);
    const count = seen_record_ids.length;
    const erased =
      count === 0
        ? 'the start'
        : `the start and ${count} recorded ${count === 1 ? 'time' : 'times'}`;
    return (
      <Dialog title="Return to draft?" onClose={onClose}>
        <Confirmation
          destructive
          message={`This erases ${erased}. The plan and its share links stay.`}
          confirmLabel="Return to draft"
          onConfirm={() => controls.change({ type: 'race.return_to_draft', seen_record_ids })}
          onClose={onClose}
        />
      </Dialog>
    );
  }
  if (step === 'dnf') {
    const where = last ? `at ${last.station.name}` : 'before the first station';
    return (
      <Dialog title="End the race?" onClose={onClose}>
        <Confirmation
          destructive
          message={`It is saved as a DNF ${where}, with every time so far. You can reopen it.`}
          confirmLabel="End race (DNF)"
          cancelLabel="Keep going"
          onConfirm={() => controls.change({ type: 'race.end', outcome: 'dnf' })}
          onClose={onClose}
        />
      </Dialog>
    );
  }
  return (
    <Dialog flush title="Race" onClose={onClose}>
      <ListRow
        icon="table"
        title="See the plan"
        onPress={() => open('PlanDetail')}
        testID="live.menu.plan"
      />
      {next && (
        <ListRow
          icon="rescale"
          title="Rescale the rest"
          detail="Set a new finish time"
          onPress={() => open('EditSplits')}
          testID="live.menu.rescale"
        />
      )}
      <ListRow
        icon="clock"
        title="Correct the start or the gun"
        onPress={onCorrectStart}
        testID="live.menu.start"
      />
      {finishRecord && (
        <ListRow
          icon="crew"
          title="How others fared from here"
          onPress={() => setStep('record')}
          testID="live.menu.record"
        />
      )}
      <ListRow
        icon="undo"
        title="Return to draft"
        detail="After a try-out or a false start"
        onPress={() => setStep('draft')}
        testID="live.menu.draft"
      />
      {next && (
        <ListRow
          icon="close"
          tone="danger"
          title="End race (DNF)"
          onPress={() => setStep('dnf')}
          testID="live.menu.dnf"
        />
      )}
    </Dialog>
  );
}
