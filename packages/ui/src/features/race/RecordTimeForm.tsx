import type { RecordKind } from '@pace/core/plan/types';
import { enterTime } from '@pace/core/race/corrections';
import { recordSpan } from '@pace/core/race/manualTime';
import type { RaceRow } from '@pace/core/race/progress';
import { formatDelta, formatElapsed } from '@pace/core/time/format';
import { minutesBetween } from '@pace/core/time/instant';
import type { Instant } from '@pace/core/time/types';
import type { ReactElement } from 'react';
import type { RaceProps } from './controls';
import { MomentForm } from './MomentForm';

interface RecordTimeFormProps extends RaceProps {
  row: RaceRow;
  kind: RecordKind;
  initial: Instant | null;
  onSaved(): void;
}

export function RecordTimeForm({
  progress,
  controls,
  row,
  kind,
  initial,
  onSaved,
}: RecordTimeFormProps): ReactElement {
  function describe(at: Instant): string {
    const elapsedMin = minutesBetween(progress.startAt, at);
    const elapsed = `Elapsed ${formatElapsed(elapsedMin)}`;
    return kind === 'arrival' ? `${elapsed}, ${formatDelta(elapsedMin - row.elapsedMin)}` : elapsed;
  }
  return (
    <MomentForm
      label={kind === 'arrival' ? 'Arrived at' : 'Left at'}
      span={() => recordSpan(progress, row, kind, controls.now())}
      initial={initial}
      describe={describe}
      saveLabel="Save time"
      onSave={(at) => controls.change(enterTime(row, kind, at, controls.recorder)).then(onSaved)}
    />
  );
}
