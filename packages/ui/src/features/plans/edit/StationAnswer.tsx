import { isOverCutoff, leavesAfterCutoff } from '@pace/core/plan/describe';
import {
  formatCutoffMargin,
  formatPlanClock,
  type PlanRow,
  type PlanTable,
} from '@pace/core/plan/table';
import type { PlanCourse } from '@pace/core/plan/types';
import { formatDuration, formatElapsed } from '@pace/core/time/format';
import { formatDistance, formatHeight, formatPace } from '@pace/core/units/units';
import type { ReactElement } from 'react';
import { CourseProfile } from '../../../charts/CourseProfile';
import { Rule, Slab } from '../../../components/Card';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../hooks/useIsWide';
import { useUnits } from '../../../hooks/useUnits';

interface StationAnswerProps {
  course: PlanCourse;
  row: PlanRow;
  table: PlanTable;
}

export function StationAnswer({ course, row, table }: StationAnswerProps): ReactElement {
  const units = useUnits();
  const isWide = useIsWide();
  const { station, split, cutoff, leaveBy } = row;
  const from = table.rows[row.index - 1]?.station.name ?? 'the start';
  const climb =
    station.seg_gain_m === null
      ? 'climb unknown'
      : `${formatHeight(station.seg_gain_m, units)} up, ${formatHeight(station.seg_loss_m, units)} down`;
  return (
    <Slab>
      <StatRow>
        <Stat
          variant="title"
          label={split.estimated ? 'Arrive (estimated)' : 'Arrive'}
          value={formatPlanClock(row.arrivesAt, table)}
          detail={`${formatElapsed(row.elapsedMin)} elapsed${row.isDark ? ', dark' : ''}`}
          testID="station.arrival"
        />
        {!station.is_finish && (
          <Stat
            variant="title"
            label="Leave by"
            value={leaveBy === null ? 'Not set' : formatPlanClock(leaveBy, table)}
            tone={leaveBy === null ? 'quiet' : leavesAfterCutoff(row) ? 'caution' : 'text'}
            detail={describeStop(row)}
            testID="station.leaveBy"
          />
        )}
      </StatRow>
      <Rule />
      <Text variant="strong" tone={isOverCutoff(row) ? 'danger' : 'text'} testID="station.cutoff">
        {cutoff
          ? `Cutoff ${formatPlanClock(cutoff.at, table)} · ${formatCutoffMargin(cutoff.marginMin)}`
          : 'No cutoff known here'}
      </Text>
      <CourseProfile
        course={course}
        units={units}
        nights={table.darkness?.nights}
        runnerKm={station.cum_km}
        height={isWide ? 240 : 110}
      />
      <Text variant="small" tone="quiet">
        {`${formatDistance(row.segmentKm, units)} from ${from} (${climb}), in ${formatDuration(row.segmentMin - split.carried_min)} at ${formatPace(row.paceMinPerKm, units)}.`}
      </Text>
    </Slab>
  );
}

function describeStop(row: PlanRow): string {
  if (row.split.stop_min === null) return 'Plan a stop below';
  return leavesAfterCutoff(row) ? 'After the cutoff' : `${formatDuration(row.split.stop_min)} stop`;
}
