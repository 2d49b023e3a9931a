import type { Goal } from '@pace/core/plan/compare';
import { describeStanding, headlampCalls } from '@pace/core/plan/describe';
import { formatCutoffMargin, formatPlanClock, tightestCutoff } from '@pace/core/plan/table';
import { formatElapsed } from '@pace/core/time/format';
import { formatPace } from '@pace/core/units/units';
import { Fragment, type ReactElement } from 'react';
import { CourseProfile } from '../../../charts/CourseProfile';
import { Rule, Slab } from '../../../components/Card';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../hooks/useIsWide';
import { useUnits } from '../../../hooks/useUnits';

export function GoalsAnswer({ goals }: { goals: Goal[] }): ReactElement {
  const units = useUnits();
  return useIsWide() ? (
    <Row gap="lg" align="stretch">
      {goals.map((goal) => (
        <Slab grow key={goal.letter}>
          <Stack grow>
            <GoalFacts goal={goal} />
          </Stack>
          <CourseProfile
            course={goal.plan.course}
            units={units}
            nights={goal.table.darkness?.nights}
            height={120}
          />
        </Slab>
      ))}
    </Row>
  ) : (
    <Slab>
      {goals.map((goal, index) => (
        <Fragment key={goal.letter}>
          {index > 0 && <Rule />}
          <GoalFacts goal={goal} />
        </Fragment>
      ))}
    </Slab>
  );
}

function GoalFacts({ goal: { letter, plan, table } }: { goal: Goal }): ReactElement {
  const units = useUnits();
  const { finishMin, finishAt, paceMinPerKm } = table.summary;
  const tightest = tightestCutoff(table.rows);
  const headlampPlaces = headlampCalls(table).map(({ from }) => from);
  return (
    <Stack gap="none">
      <Row>
        <Text variant="title" tone="quiet">
          {letter}
        </Text>
        <Stack grow>
          <Text variant="strong" testID={`compare.${letter}.name`}>
            {plan.name}
          </Text>
        </Stack>
        <Text variant="title" testID={`compare.${letter}.finish`}>
          {formatElapsed(finishMin)}
        </Text>
      </Row>
      <Text variant="small" tone="quiet">
        {`Finish at ${formatPlanClock(finishAt, table)} · ${formatPace(paceMinPerKm, units)} · ${describeStanding(plan)}`}
      </Text>
      {tightest && (
        <Text variant="small" tone={tightest.marginMin < 0 ? 'danger' : 'quiet'}>
          {`${formatCutoffMargin(tightest.marginMin)} at ${tightest.station.name}`}
        </Text>
      )}
      {headlampPlaces.length > 0 && (
        <Text variant="small" tone="night">
          {`Headlamp from ${headlampPlaces.join(' and ')}`}
        </Text>
      )}
    </Stack>
  );
}
