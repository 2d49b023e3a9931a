import type { Units } from '@pace/core/plan/types';
import { useState, type ReactElement } from 'react';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { RaceProps } from './controls';
import { RaceTable } from './RaceTable';
import { StationTimesDialog } from './StationTimesDialog';

/** The station table, with each row leading to its corrections. */
export function EditableRaceTable({ units, ...race }: RaceProps & { units: Units }): ReactElement {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const openRow = openIndex === null ? undefined : race.progress.rows[openIndex];
  return (
    <Stack gap="sm">
      <RaceTable
        progress={race.progress}
        units={units}
        namesEveryRecorder={race.controls.recorder.role === 'crew'}
        onPressRow={setOpenIndex}
      />
      <Text variant="small" tone="quiet" align="center">
        Pick a station to change, clear or fill in its time.
      </Text>
      {openRow && <StationTimesDialog {...race} row={openRow} onClose={() => setOpenIndex(null)} />}
    </Stack>
  );
}
