import { formatPercentile } from '@pace/core/pacing/percentiles';
import { summarizePlan } from '@pace/core/plan/summary';
import type { Units } from '@pace/core/plan/types';
import type { RaceProgress } from '@pace/core/race/progress';
import { formatDelta, formatElapsed } from '@pace/core/time/format';
import { formatDistance, formatPace, paceMinPerKm } from '@pace/core/units/units';
import type { ReactElement } from 'react';
import { Rule, Slab } from '../../components/Card';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { deltaTone } from '../race/wording';

interface ResultSlabProps {
  progress: RaceProgress;
  units: Units;
}

export function ResultSlab({ progress: { plan, last }, units }: ResultSlabProps): ReactElement {
  if (!last) {
    return (
      <Slab>
        <Stat
          variant="title"
          label="Did not finish"
          value="DNF before the first station"
          testID="result.time"
        />
      </Slab>
    );
  }
  const { station, arrival, deltaMin } = last;
  const percentile = summarizePlan(plan).finish_percentile;
  const elapsed = formatElapsed(arrival.elapsedMin);
  return (
    <Slab>
      {percentile === null ? (
        <Stat
          variant="title"
          label="Did not finish"
          value={`DNF at ${station.name}`}
          detail={`${formatDistance(station.cum_km, units)} in ${elapsed}`}
          testID="result.time"
        />
      ) : (
        <>
          <Stat variant="hero" label="Finish time" value={elapsed} testID="result.time" />
          <Text variant="figure" tone="accent" testID="result.percentile">
            {formatPercentile(percentile)} of past finishers
          </Text>
        </>
      )}
      <Rule />
      <StatRow>
        <Stat label="Planned" value={formatElapsed(last.elapsedMin)} />
        {deltaMin !== null && (
          <Stat
            label="Against plan"
            value={formatDelta(deltaMin)}
            tone={deltaTone(deltaMin)}
            testID="result.delta"
          />
        )}
        <Stat
          label="Average pace"
          value={formatPace(paceMinPerKm(arrival.elapsedMin, station.cum_km), units)}
        />
      </StatRow>
    </Slab>
  );
}
