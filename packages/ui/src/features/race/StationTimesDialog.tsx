import { formatPlanClock } from '@pace/core/plan/table';
import type { RecordKind } from '@pace/core/plan/types';
import { recordsAt, removeRecord } from '@pace/core/race/corrections';
import type { RaceRow } from '@pace/core/race/progress';
import { mayCorrect, timeOf, type TimeRecord } from '@pace/core/sync/records';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Confirmation, Dialog } from '../../components/Dialog';
import { Row } from '../../components/Layout';
import { Stat } from '../../components/Stat';
import type { RaceProps } from './controls';
import { RecordTimeForm } from './RecordTimeForm';
import { RivalNotice } from './RivalNotice';
import { recorderName } from './wording';

interface StationTimesDialogProps extends RaceProps {
  row: RaceRow;
  onClose(): void;
}

/** Changes, clears or fills in one station's times, during the race or after it. */
export function StationTimesDialog({
  row,
  onClose,
  ...race
}: StationTimesDialogProps): ReactElement {
  const { progress, controls } = race;
  const [editing, setEditing] = useState<RecordKind | null>(
    row.arrival || row.departure ? null : 'arrival',
  );
  const [clearing, setClearing] = useState<TimeRecord | null>(null);

  function timeLine(kind: RecordKind): ReactElement {
    const [record] = recordsAt(row, kind);
    const isOwn = record !== undefined && mayCorrect(controls.recorder, record.recorded_by);
    const how = record?.source === 'tap' ? 'Tapped' : 'Typed';
    return (
      <Row wrap>
        <Stat
          label={kind === 'arrival' ? 'Arrived' : 'Left'}
          value={record ? formatPlanClock(timeOf(record), progress) : 'No time'}
          detail={record && `${how} by ${recorderName(record.recorded_by, controls.recorder)}`}
        />
        <Button
          label={isOwn ? 'Change' : 'Enter time'}
          onPress={() => setEditing(kind)}
          testID={`times.${kind}.edit`}
        />
        {isOwn && (
          <Button
            kind="danger"
            label="Clear"
            onPress={() => setClearing(record)}
            testID={`times.${kind}.clear`}
          />
        )}
      </Row>
    );
  }

  function content(): ReactElement {
    if (editing) {
      const initial = row[editing]?.at ?? null;
      return (
        <RecordTimeForm {...race} row={row} kind={editing} initial={initial} onSaved={onClose} />
      );
    }
    if (clearing) {
      const endsResult = row.station.is_finish && progress.plan.outcome === 'finished';
      const consequence = endsResult
        ? 'Without it the result counts as a DNF.'
        : 'You can fill it in again later.';
      return (
        <Confirmation
          destructive
          message={`Clear ${formatPlanClock(timeOf(clearing), progress)}? ${consequence}`}
          confirmLabel="Clear time"
          onConfirm={() => controls.change(removeRecord(row, clearing))}
          onClose={onClose}
        />
      );
    }
    const rivals = [...(row.arrival?.rivals ?? []), ...(row.departure?.rivals ?? [])];
    return (
      <>
        {timeLine('arrival')}
        {!row.station.is_finish && timeLine('departure')}
        {rivals.map((rival) => (
          <RivalNotice key={rival.id} {...race} row={row} rival={rival} />
        ))}
      </>
    );
  }

  return (
    <Dialog title={row.station.name} onClose={onClose}>
      {content()}
    </Dialog>
  );
}
