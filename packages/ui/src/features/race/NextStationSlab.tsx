import { formatCutoffMargin, formatPlanClock } from '@pace/core/plan/table';
import type { Units } from '@pace/core/plan/types';
import { nextCutoff, type NextCutoff } from '@pace/core/race/nextCutoff';
import { formatWindow, type RaceOutlook } from '@pace/core/race/outlook';
import type { RaceProgress } from '@pace/core/race/progress';
import { formatDelta, formatElapsed } from '@pace/core/time/format';
import type { Instant } from '@pace/core/time/types';
import { formatDistance, formatHeight, formatPace } from '@pace/core/units/units';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Rule, Slab } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { MarkWords } from '../plans/StationMarks';
import { deltaTone } from './wording';

interface NextStationSlabProps {
  progress: RaceProgress;
  outlook: RaceOutlook;
  now: Instant;
  units: Units;
}

const TIGHT_CUTOFF_MIN = 30;

/** What a runner looks at the phone for: where next, ahead or behind, and time in hand. */
export function NextStationSlab({
  progress,
  outlook,
  now,
  units,
}: NextStationSlabProps): ReactElement {
  const { last, next } = progress;
  const cutoff = nextCutoff(progress, outlook, now);
  const delta = last && last.deltaMin !== null && (
    <Stat
      label="Against plan"
      value={formatDelta(last.deltaMin)}
      tone={deltaTone(last.deltaMin)}
      testID="live.delta"
    />
  );

  if (!next) {
    return (
      <Slab>
        <Stat
          variant="hero"
          label="At the finish"
          value={formatElapsed(last?.arrival.elapsedMin ?? 0)}
        />
        {delta}
      </Slab>
    );
  }

  function describeCutoff({ station, at, neededPaceMinPerKm: pace }: NextCutoff): string {
    const time = formatPlanClock(at, progress);
    if (pace === null) return `${station.name} closed at ${time}.`;
    return `${station.name} closes ${time}. You need ${formatPace(pace, units)} or faster from ${last?.station.name ?? 'the start'}.`;
  }

  const gainM = next.station.seg_gain_m;
  const climb = gainM ? ` · ${formatHeight(gainM, units)} up` : '';
  return (
    <Slab>
      <Stack gap="none">
        <Stat
          variant="title"
          label={`Next station · in ${formatDistance(next.segmentKm, units)}${climb}`}
          value={next.station.name}
          testID="live.next"
        />
        {outlook.next && (
          <Text variant="figure" tone="accent" testID="forecast.next">
            Likely {formatWindow(outlook.next, progress)}
          </Text>
        )}
        <Row wrap justify="space-between" style={styles.planned}>
          <Text tone="quiet" testID="live.planned">
            Planned {formatPlanClock(next.arrivesAt, progress)}
          </Text>
          <MarkWords split={next.split} />
        </Row>
      </Stack>
      {(delta || cutoff) && (
        <>
          <Rule />
          <StatRow>
            {delta}
            {cutoff && (
              <Stat
                label="Next cutoff"
                value={formatCutoffMargin(cutoff.inHandMin)}
                tone={cutoffTone(cutoff.inHandMin)}
                testID="live.cutoff"
              />
            )}
          </StatRow>
        </>
      )}
      {cutoff && (
        <Text variant="small" tone="quiet" testID="live.cutoff.pace">
          {describeCutoff(cutoff)}
        </Text>
      )}
    </Slab>
  );
}

function cutoffTone(inHandMin: number): 'danger' | 'caution' | 'text' {
  if (inHandMin < 0) return 'danger';
  return inHandMin < TIGHT_CUTOFF_MIN ? 'caution' : 'text';
}

const styles = StyleSheet.create({ planned: { rowGap: 0 } });
