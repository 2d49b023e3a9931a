import { formatPlanClock } from '@pace/core/plan/table';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { RadioList } from '../../components/Choices';
import { Dialog } from '../../components/Dialog';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { RaceProps } from './controls';
import { RecordTimeForm } from './RecordTimeForm';

interface ManualArrivalDialogProps extends RaceProps {
  firstIndex: number;
  onClose(): void;
}

/** A typed arrival. Picking a later station is how one is skipped. */
export function ManualArrivalDialog({
  progress,
  controls,
  firstIndex,
  onClose,
}: ManualArrivalDialogProps): ReactElement {
  const [openedAt] = useState(controls.now);
  const [index, setIndex] = useState(firstIndex);
  const [isPicking, setIsPicking] = useState(false);
  const row = progress.rows[index];
  const skipped = progress.rows.slice(progress.next?.index ?? index, index);
  const untimed = progress.rows.filter(({ arrival }) => arrival === null);

  return (
    <Dialog title={isPicking ? 'Which station?' : 'Enter a time'} onClose={onClose}>
      {isPicking || !row ? (
        <RadioList
          label="Station"
          options={untimed.map(({ station, arrivesAt }) => ({
            value: String(station.seq),
            label: station.name,
            detail: `Planned ${formatPlanClock(arrivesAt, progress)}`,
          }))}
          value={String(index + 1)}
          onChange={(seq) => {
            setIndex(Number(seq) - 1);
            setIsPicking(false);
          }}
          testID="manual.station"
        />
      ) : (
        <>
          <Row>
            <Stack gap="none" grow>
              <Text variant="heading">{row.station.name}</Text>
              {skipped.length > 0 && (
                <Text variant="small" tone="quiet">
                  Skips{' '}
                  {skipped.length === 1 ? skipped[0]?.station.name : `${skipped.length} stations`}
                </Text>
              )}
            </Stack>
            <Button
              label="Other station"
              onPress={() => setIsPicking(true)}
              testID="manual.pickStation"
            />
          </Row>
          <RecordTimeForm
            progress={progress}
            controls={controls}
            row={row}
            kind="arrival"
            initial={openedAt}
            onSaved={onClose}
          />
        </>
      )}
    </Dialog>
  );
}
