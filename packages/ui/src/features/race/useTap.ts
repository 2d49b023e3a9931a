import type { Station } from '@pace/core/catalog/types';
import type { RecordKind } from '@pace/core/plan/types';
import { DOUBLE_TAP_MS, tapChange } from '@pace/core/race/taps';
import type { Instant } from '@pace/core/time/types';
import { useEffect, useState } from 'react';
import { failureMessage } from '../../hooks/useAction';
import { useClient } from '../../hooks/useClient';
import type { RaceControls } from './controls';

interface StationTap {
  kind: RecordKind;
  station: Station;
  at: Instant;
}

interface Tapping {
  tap(kind: RecordKind, station: Station): void;
  /** The arrival that was just stored, for as long as another tap would count as a bounce. */
  ticked: StationTap | null;
  /** A tap that could not be stored keeps its time for the next try. */
  failed: (StationTap & { message: string; retry(): void }) | null;
}

export function useTap(controls: RaceControls): Tapping {
  const { clock, haptics } = useClient().platform;
  const [ticked, setTicked] = useState<StationTap | null>(null);
  const [failed, setFailed] = useState<Tapping['failed']>(null);
  useEffect(
    () => (ticked ? clock.after(DOUBLE_TAP_MS, () => setTicked(null)) : undefined),
    [clock, ticked],
  );

  async function store(stationTap: StationTap): Promise<void> {
    const { kind, station, at } = stationTap;
    const tap = { kind, stationId: station.id, at, recorder: controls.recorder };
    try {
      const command = await controls.change((plan) => tapChange(plan, tap));
      if (command === null) return;
    } catch (failure) {
      const retry = (): void => void store(stationTap);
      setFailed({ ...stationTap, message: failureMessage(failure), retry });
      return;
    }
    setFailed(null);
    if (kind === 'arrival') setTicked(stationTap);
    haptics.tick();
  }

  return {
    tap: (kind, station) => void store({ kind, station, at: controls.now() }),
    ticked,
    failed,
  };
}
