import { FIRST_RACE_YEAR, LAST_RACE_YEAR } from '@pace/core/time/calendar';
import { MIN_PER_DAY, MS_PER_MIN } from '@pace/core/time/instant';
import type { RaceZone } from '@pace/core/time/types';
import { IANAZone } from 'luxon';

/** Fixed, not counted from today, so that the same files always give the same catalog. */
const FIRST_EPOCH_MIN = Date.UTC(FIRST_RACE_YEAR, 0, 1) / MS_PER_MIN;
const LAST_EPOCH_MIN = Date.UTC(LAST_RACE_YEAR + 1, 0, 1) / MS_PER_MIN;

/** No zone changes its offset and changes it back within a week. */
const STEP_MIN = 7 * MIN_PER_DAY;

/** A zone's offset changes in every year that a race may be set in, by this Node's time zone data. */
export function describeZone(name: string): RaceZone {
  const zone = IANAZone.create(name);
  const offsetAt = (epochMin: number): number => zone.offset(epochMin * MS_PER_MIN);
  const findChange = (beforeMin: number, afterMin: number): number => {
    if (afterMin - beforeMin === 1) return afterMin;
    const middleMin = Math.floor((beforeMin + afterMin) / 2);
    return offsetAt(middleMin) === offsetAt(beforeMin)
      ? findChange(middleMin, afterMin)
      : findChange(beforeMin, middleMin);
  };

  const initialOffsetMin = offsetAt(FIRST_EPOCH_MIN);
  const changes: RaceZone['changes'] = [];
  for (let epochMin = FIRST_EPOCH_MIN; epochMin < LAST_EPOCH_MIN; epochMin += STEP_MIN) {
    const offsetMin = offsetAt(epochMin + STEP_MIN);
    if (offsetMin !== (changes.at(-1)?.[1] ?? initialOffsetMin)) {
      changes.push([findChange(epochMin, epochMin + STEP_MIN), offsetMin]);
    }
  }
  return { name, initial_offset_min: initialOffsetMin, changes };
}
