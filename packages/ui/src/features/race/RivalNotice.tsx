import { formatPlanClock } from '@pace/core/plan/table';
import { keepOnlyRecord, kindOf, moveRecord, removeRecord } from '@pace/core/race/corrections';
import type { RaceRow } from '@pace/core/race/progress';
import type { PlanChange } from '@pace/core/sync/commands';
import { mayCorrect, timeOf, type TimeRecord } from '@pace/core/sync/records';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { changeInOrder, type RaceProps } from './controls';
import { recorderName } from './wording';

interface RivalNoticeProps extends RaceProps {
  row: RaceRow;
  rival: TimeRecord;
}

/** A second record of a station, which was kept but does not count. */
export function RivalNotice({ progress, controls, row, rival }: RivalNoticeProps): ReactElement {
  const settle = useAction((...changes: PlanChange[]) => changeInOrder(controls, changes));
  const time = formatPlanClock(timeOf(rival), progress);
  const following = progress.rows[row.index + 1]?.station;
  const message = `${row.station.name} has a second ${kindOf(rival)} time, which does not count: ${time}, from ${recorderName(rival.recorded_by)}.`;
  return (
    <Notice icon="clock" message={message} testID="rival.message">
      {mayCorrect(controls.recorder, rival.recorded_by) && (
        <>
          {controls.recorder.role === 'runner' && (
            <Button
              label={`Use ${time}`}
              onPress={() => settle.run(keepOnlyRecord(row, rival))}
              testID="rival.use"
            />
          )}
          {following && (
            <Button
              label={`Move to ${following.name}`}
              onPress={() => settle.run(...moveRecord(row, rival, following.id))}
              testID="rival.move"
            />
          )}
          <Button
            kind="danger"
            label="Discard"
            onPress={() => settle.run(removeRecord(row, rival))}
            testID="rival.discard"
          />
          <ErrorNotice error={settle.error} />
        </>
      )}
    </Notice>
  );
}
