import { crewRows, formatWindow } from '@pace/core/race/outlook';
import type { RaceRow } from '@pace/core/race/progress';
import { crewArrivalRow, isCrewAtLastStation } from '@pace/core/sharing/whereabouts';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { RadioList } from '../../../components/Choices';
import { Dialog } from '../../../components/Dialog';
import { Text } from '../../../components/Text';
import { ArrivedBar } from '../../race/ArrivedBar';
import type { RaceControls } from '../../race/controls';
import type { WatchedRace } from '../useWatchedRace';

interface CrewBarProps {
  race: WatchedRace;
  controls: RaceControls;
  onStart(): void;
}

export function CrewBar({ race, controls, onStart }: CrewBarProps): ReactElement {
  const { progress, outlook, now } = race;
  const [pickedIndex, setPickedIndex] = useState<number | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  if (progress.plan.status === 'draft') {
    return (
      <Button
        kind="primary"
        icon="start"
        label="Start the race"
        onPress={onStart}
        testID="crew.start"
      />
    );
  }

  const row = crewArrivalRow(progress, outlook, { recorder: controls.recorder, pickedIndex, now });
  return (
    <>
      <ArrivedBar
        progress={progress}
        controls={controls}
        row={row}
        offersLeft={isCrewAtLastStation(progress, controls.recorder)}
        atFinish={
          <Text tone="quiet" align="center">
            The finish is recorded. The runner saves the result.
          </Text>
        }
      >
        {row && (
          <Button
            grow
            label="Other station"
            onPress={() => setIsPicking(true)}
            testID="crew.pickStation"
          />
        )}
      </ArrivedBar>
      {isPicking && row && (
        <StationPicker
          race={race}
          current={row}
          onPick={setPickedIndex}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

interface StationPickerProps {
  race: WatchedRace;
  current: RaceRow;
  onPick(index: number): void;
  onClose(): void;
}

function StationPicker({
  race: { progress, outlook },
  current,
  onPick,
  onClose,
}: StationPickerProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const likely = [current, ...crewRows(progress.rows)];
  const shown = outlook.forecasts.filter(({ row }) => showsAll || likely.includes(row));
  return (
    <Dialog title="Where are you?" onClose={onClose}>
      {shown.length < outlook.forecasts.length && (
        <Button
          label="Also show stations with no crew"
          onPress={() => setShowsAll(true)}
          testID="crew.allStations"
        />
      )}
      <RadioList
        label="Station"
        options={shown.map((forecast) => ({
          value: String(forecast.row.station.seq),
          label: forecast.row.station.name,
          detail: `Likely ${formatWindow(forecast, progress)}`,
        }))}
        value={String(current.station.seq)}
        onChange={(seq) => {
          onPick(Number(seq) - 1);
          onClose();
        }}
        testID="crew.station"
      />
    </Dialog>
  );
}
