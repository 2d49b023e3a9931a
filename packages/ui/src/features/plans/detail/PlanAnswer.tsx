import { formatPercentile } from '@pace/core/pacing/percentiles';
import { describeStanding } from '@pace/core/plan/describe';
import { summarizePlan } from '@pace/core/plan/summary';
import { formatPlanClock } from '@pace/core/plan/table';
import type { RaceProgress } from '@pace/core/race/progress';
import { formatDate, formatElapsed } from '@pace/core/time/format';
import { localDateAt, localTimeAt } from '@pace/core/time/zone';
import { formatHeight } from '@pace/core/units/units';
import type { ReactElement } from 'react';
import { CourseProfile } from '../../../charts/CourseProfile';
import { Rule, Slab } from '../../../components/Card';
import { Row, Stack } from '../../../components/Layout';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../hooks/useIsWide';
import { useUnits } from '../../../hooks/useUnits';
import { describeDistance } from '../../../wording';
import { StatusBadge } from '../StatusBadge';
import { TightestCutoff } from '../TightestCutoff';

export function PlanAnswer({ progress }: { progress: RaceProgress }): ReactElement {
  const units = useUnits();
  const isWide = useIsWide();
  const { plan, summary, startAt, zone } = progress;

  return (
    <Slab>
      <Row align="flex-start">
        <Stat
          variant="hero"
          label="Planned finish"
          value={formatElapsed(summary.finishMin)}
          detail={`At ${formatPlanClock(summary.finishAt, progress)} · ${describeStanding(plan)}`}
          testID="plan.finish"
        />
        <Stack gap="xs" align="flex-end">
          <StatusBadge status={plan.status} testID="plan.status" />
          <Text variant="small" tone="quiet" testID="plan.version">
            {`Version ${plan.version}`}
          </Text>
        </Stack>
      </Row>
      <Rule />
      <StatRow>
        <Stat
          label={plan.started_at === null ? 'Start' : 'Started'}
          value={localTimeAt(startAt, zone)}
          detail={formatDate(localDateAt(startAt, zone))}
          testID="plan.start"
        />
        {plan.status === 'completed' ? (
          <Result progress={progress} />
        ) : (
          <TightestCutoff progress={progress} />
        )}
      </StatRow>
      <CourseProfile
        course={plan.course}
        units={units}
        nights={progress.darkness?.nights}
        runnerKm={plan.status === 'draft' ? null : (progress.last?.station.cum_km ?? 0)}
        height={isWide ? 190 : 130}
        testID="plan.profile"
      />
      <Text variant="small" tone="quiet">
        {`${describeDistance(plan.course, units)} · gain ${formatHeight(plan.course.gain_m, units)}`}
      </Text>
    </Slab>
  );
}

function Result({ progress }: { progress: RaceProgress }): ReactElement {
  const { actual_finish_min, finish_percentile } = summarizePlan(progress.plan);
  if (actual_finish_min === null || finish_percentile === null) {
    return <Stat label="Result" value="DNF" detail={progress.last?.station.name} />;
  }
  return (
    <Stat
      label="Result"
      value={formatElapsed(actual_finish_min)}
      detail={formatPercentile(finish_percentile)}
      testID="plan.result"
    />
  );
}
