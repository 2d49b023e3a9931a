import { moveRecord, removeRecord } from '@pace/core/race/corrections';
import { wrongStationHint } from '@pace/core/race/wrongStation';
import type { PlanChange } from '@pace/core/sync/commands';
import { formatDuration } from '@pace/core/time/format';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { changeInOrder, type RaceProps } from './controls';

interface WrongStationNoticeProps extends RaceProps {
  /** Offered when the first section was too short, as after a forgotten Go Live. */
  onCorrectStart?(): void;
}

export function WrongStationNotice({
  progress,
  controls,
  onCorrectStart,
}: WrongStationNoticeProps): ReactElement | null {
  const [keptId, setKeptId] = useState<string | null>(null);
  const mend = useAction((...changes: PlanChange[]) => changeInOrder(controls, changes));
  const hint = wrongStationHint(progress, controls.recorder, controls.now());
  if (!hint || hint.record.id === keptId) return null;

  const { row, record, actualMin, plannedMin, likelier } = hint;
  const suspectsStart = row.leg?.fromIndex === -1 && actualMin < plannedMin;
  return (
    <Notice
      tone="caution"
      message={`Was that ${row.station.name}? It took ${formatDuration(actualMin)}, and the plan says ${formatDuration(plannedMin)}.`}
      testID="hint.message"
    >
      <Button grow label="Yes" onPress={() => setKeptId(record.id)} testID="hint.keep" />
      <Button
        grow
        label="Undo"
        onPress={() => mend.run(removeRecord(row, record))}
        testID="hint.undo"
      />
      {likelier && (
        <Button
          grow
          label={`Move to ${likelier.station.name}`}
          onPress={() => mend.run(...moveRecord(row, record, likelier.station.id))}
          testID="hint.move"
        />
      )}
      {suspectsStart && onCorrectStart && (
        <Button grow label="Correct start" onPress={onCorrectStart} testID="hint.correctStart" />
      )}
      <ErrorNotice error={mend.error} />
    </Notice>
  );
}
