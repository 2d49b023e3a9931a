import type { Course } from '@pace/core/catalog/types';
import type { GeneratedPlan } from '@pace/core/pacing/generate';
import { formatPercentile, percentileOfFinish } from '@pace/core/pacing/percentiles';
import { formatElapsed } from '@pace/core/time/format';
import { formatCount, formatPace, NO_FIGURE, paceMinPerKm } from '@pace/core/units/units';
import type { ReactElement } from 'react';
import { Slab } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { useUnits } from '../../hooks/useUnits';
import { FinishChart } from './FinishChart';

interface TargetSlabProps {
  course: Course;
  plan: GeneratedPlan | null;
}

export function TargetSlab({ course, plan }: TargetSlabProps): ReactElement {
  const units = useUnits();
  const tableMin = course.finish_percentiles_min;
  return (
    <Slab>
      <Row align="flex-end" wrap>
        <Stat
          variant="hero"
          label="Finish time"
          value={plan ? formatElapsed(plan.target_finish_min) : NO_FIGURE}
          testID="build.finish"
        />
        {plan && (
          <Text variant="title" tone="accent" testID="build.percentile">
            {formatPercentile(
              plan.target_percentile ?? percentileOfFinish(tableMin, plan.target_finish_min),
            )}
          </Text>
        )}
      </Row>
      <FinishChart tableMin={tableMin} plan={plan} height={useIsWide() ? 150 : 96} />
      <StatRow>
        <Stat
          label="Reference finishers"
          value={plan ? formatCount(plan.reference_count) : NO_FIGURE}
          testID="build.references"
        />
        <Stat
          label="Average pace"
          value={
            plan
              ? formatPace(
                  paceMinPerKm(Math.round(plan.target_finish_min), course.distance_km),
                  units,
                )
              : NO_FIGURE
          }
          testID="build.pace"
        />
      </StatRow>
    </Slab>
  );
}
