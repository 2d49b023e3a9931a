import { recordsOf } from '@pace/core/sync/records';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog, Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/routes';
import { countOf } from '../../wording';
import type { RaceProps } from './controls';

interface RaceMenuProps extends RaceProps {
  onCorrectStart(): void;
  onClose(): void;
}

export function RaceMenu({
  progress: { plan, last, next },
  controls,
  onCorrectStart,
  onClose,
}: RaceMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const [step, setStep] = useState<'menu' | 'draft' | 'dnf'>('menu');

  if (step === 'draft') {
    const seen_record_ids = recordsOf(plan).map(({ id }) => id);
    const count = seen_record_ids.length;
    const erased = count === 0 ? 'the start' : `the start and ${countOf(count, 'recorded time')}`;
    return (
      <ConfirmDialog
        title="Return to draft?"
        destructive
        message={`This erases ${erased}. The plan and its share links stay.`}
        confirmLabel="Return to draft"
        onConfirm={() => controls.change({ type: 'race.return_to_draft', seen_record_ids })}
        onClose={onClose}
      />
    );
  }
  if (step === 'dnf') {
    const where = last ? `at ${last.station.name}` : 'before the first station';
    return (
      <ConfirmDialog
        title="End the race?"
        destructive
        message={`It is saved as a DNF ${where}, with every time so far. You can reopen it.`}
        confirmLabel="End race (DNF)"
        cancelLabel="Keep going"
        onConfirm={() => controls.change({ type: 'race.end', outcome: 'dnf' })}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog flush title="Race" onClose={onClose}>
      <ListRow
        icon="table"
        title="See the plan"
        onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
        testID="live.menu.plan"
      />
      {next && (
        <ListRow
          icon="rescale"
          title="Rescale the rest"
          detail="Set a new finish time"
          onPress={() => navigation.navigate('EditSplits', { planId: plan.id, open: 'rescale' })}
          testID="live.menu.rescale"
        />
      )}
      <ListRow
        icon="clock"
        title="Correct the start or the gun"
        onPress={onCorrectStart}
        testID="live.menu.start"
      />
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
