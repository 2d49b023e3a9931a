import { isSamePassage } from '@pace/core/sync/records';
import type { ReactElement } from 'react';
import type { RaceProps } from './controls';
import { RivalNotice } from './RivalNotice';

/** Second arrivals far from the one that counts. Close ones wait in the station's own dialog. */
export function Disagreements(race: RaceProps): ReactElement[] {
  return race.progress.rows.flatMap((row) => {
    const { arrival } = row;
    const distant = arrival?.rivals.filter((rival) => !isSamePassage(rival, arrival.record)) ?? [];
    return distant.map((rival) => <RivalNotice key={rival.id} {...race} row={row} rival={rival} />);
  });
}
