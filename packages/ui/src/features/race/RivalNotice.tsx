import { formatPlanClock } from '@pace/core/plan/table';
import { keepOnlyRecord, moveRecord, recordsAt, removeRecord } from '@pace/core/race/corrections';
import type { RaceRow } from '@pace/core/race/progress';
import type { PlanChange } from '@pace/core/sync/commands';
import { kindOf, mayCorrect, timeOf, type TimeRecord } from '@pace/core/sync/records';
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
  const describe = (record: TimeRecord): string =>
    `${formatPlanClock(timeOf(record), progress)}, from ${recorderName(record.recorded_by, controls.recorder)},`;
  const [counted = rival] = recordsAt(row, kindOf(rival));
  const message = `Two ${kindOf(rival)} times at ${row.station.name}. ${describe(counted)} counts. ${describe(rival)} does not.`;

  return (
    <Notice icon="clock" message={message} testID="rival.message">
      {mayCorrect(controls.recorder, rival.recorded_by) && (
        <>
          {controls.recorder.role === 'runner' && (
            <Button
              grow
              label={`Use ${time}`}
              onPress={() => settle.run(keepOnlyRecord(row, rival))}
              testID="rival.use"
            />
          )}
          {following && (
            <Button
              grow
              label={`Move to ${following.name}`}
              onPress={() => settle.run(...moveRecord(row, rival, following.id))}
              testID="rival.move"
            />
          )}
          <Button
            grow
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
