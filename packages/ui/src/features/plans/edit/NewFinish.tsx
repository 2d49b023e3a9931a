import { describeStanding } from '@pace/core/plan/describe';
import { plannedFinishMin } from '@pace/core/plan/splits';
import { formatPlanClock } from '@pace/core/plan/table';
import type { Plan } from '@pace/core/plan/types';
import type { RaceProgress } from '@pace/core/race/progress';
import { formatDuration, formatElapsed } from '@pace/core/time/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CourseProfile } from '../../../charts/CourseProfile';
import { Rule, Slab } from '../../../components/Card';
import { Row, Stack } from '../../../components/Layout';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../hooks/useIsWide';
import { useUnits } from '../../../hooks/useUnits';
import { space } from '../../../theme/tokens';
import { TightestCutoff } from '../TightestCutoff';

/** Always in sight while segments are typed, so a phone gets only a slim strip. */
export function NewFinish({ saved, edited }: { saved: Plan; edited: RaceProgress }): ReactElement {
  const isWide = useIsWide();
  const units = useUnits();
  const { finishMin, finishAt } = edited.summary;
  return (
    <Slab style={!isWide && styles.strip}>
      <Row wrap>
        <Stat
          variant={isWide ? 'hero' : 'title'}
          label="Finish"
          value={formatElapsed(finishMin)}
          detail={isWide ? describeStanding(edited.plan) : undefined}
          testID="edit.finish"
        />
        <Stack gap="none" align="flex-end">
          <Text variant="strong" testID="edit.shift">
            {describeShift(finishMin - plannedFinishMin(saved))}
          </Text>
          <Text variant="small" tone="quiet">
            At {formatPlanClock(finishAt, edited)}
          </Text>
        </Stack>
      </Row>
      {isWide && (
        <>
          <Rule />
          <TightestCutoff progress={edited} />
          <CourseProfile course={saved.course} units={units} nights={edited.darkness?.nights} />
        </>
      )}
    </Slab>
  );
}

function describeShift(shiftMin: number): string {
  if (shiftMin === 0) return 'As saved';
  return `${formatDuration(shiftMin)} ${shiftMin > 0 ? 'slower' : 'faster'}`;
}

const styles = StyleSheet.create({ strip: { marginBottom: space.sm, paddingVertical: space.sm } });
