import { formatPercentile } from '@pace/core/pacing/percentiles';
import type { PlanSummary } from '@pace/core/plan/types';
import { formatAgo, formatDate, formatElapsed } from '@pace/core/time/format';
import type { Instant } from '@pace/core/time/types';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useAccount, useClient } from '../../../hooks/useClient';
import { useIsWide } from '../../../hooks/useIsWide';
import { useUnits } from '../../../hooks/useUnits';
import { useAppNavigation } from '../../../navigation/routes';
import { makeStyles } from '../../../theme/theme';
import { radius, size, space } from '../../../theme/tokens';
import { describeDistance } from '../../../wording';
import { StatusBadge } from '../StatusBadge';
import { SwipeToDelete } from './SwipeToDelete';

interface PlanListRowProps {
  plan: PlanSummary;
  now: Instant;
  onDelete(plan: PlanSummary): void;
}

export const PlanListRow = memo(function PlanListRow({
  plan,
  now,
  onDelete,
}: PlanListRowProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const navigation = useAppNavigation();
  const { store } = useClient();
  const { plans } = useAccount();
  const canDelete = plan.status !== 'live';
  const screen = plan.status === 'completed' ? 'ResultReview' : 'PlanDetail';
  return (
    <View style={styles.card}>
      <SwipeToDelete enabled={canDelete} onDelete={() => onDelete(plan)}>
        {(isSwiping) => (
          <>
            <Pressable
              role="button"
              disabled={isSwiping}
              // The plan is read from the database while the finger is still down.
              onPressIn={() => store.get(plans.planAtom(plan.id))}
              onPress={() => navigation.navigate(screen, { planId: plan.id })}
              style={({ pressed }) => [styles.body, pressed && styles.pressed]}
              testID="plans.row"
            >
              <PlanFacts plan={plan} now={now} />
            </Pressable>
            {canDelete && (
              <View style={[styles.corner, isWide && styles.wideCorner]}>
                <IconButton
                  icon="trash"
                  tone="quiet"
                  label={`Delete ${plan.name}, ${plan.race_name}`}
                  onPress={() => onDelete(plan)}
                  testID="plans.delete"
                />
              </View>
            )}
          </>
        )}
      </SwipeToDelete>
    </View>
  );
});

function PlanFacts({ plan, now }: Omit<PlanListRowProps, 'onDelete'>): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const units = useUnits();
  const { time, detail, target } = headlineOf(plan);
  const status = (
    <Row wrap style={[styles.status, isWide && styles.wideStatus]}>
      <StatusBadge status={plan.status} testID="plans.row.status" />
      <Text variant="small" tone="quiet">
        Updated {formatAgo(plan.updated_at, now)}
      </Text>
    </Row>
  );
  return (
    <>
      <Row gap="lg" align={isWide ? 'center' : 'flex-start'}>
        <Stack gap="none" grow style={isWide && styles.wideNames}>
          <Text variant="heading" style={isWide && styles.wideName} testID="plans.row.name">
            {plan.name}
          </Text>
          <Stack gap="none" grow={isWide}>
            <Text>{plan.race_name}</Text>
            <Text variant="small" tone="quiet">
              {describeDistance(plan, units)}
              {isWide ? ` · ${formatDate(plan.race_date)}` : ''}
            </Text>
          </Stack>
        </Stack>
        <Stack gap="none" align="flex-end" style={isWide && styles.wideTime}>
          <Text variant="figure" testID="plans.row.time">
            {time}
          </Text>
          <Text variant="small" tone="quiet" testID="plans.row.detail">
            {detail}
          </Text>
          {target !== undefined && (
            <Text variant="small" tone="quiet">
              {target}
            </Text>
          )}
        </Stack>
        {isWide && status}
      </Row>
      {!isWide && status}
    </>
  );
}

function headlineOf(plan: PlanSummary): { time: string; detail: string; target?: string } {
  const { actual_finish_min, finish_percentile, target_percentile } = plan;
  const target = `Target ${formatElapsed(plan.target_finish_min)}`;
  if (actual_finish_min !== null && finish_percentile !== null) {
    const detail = formatPercentile(finish_percentile);
    return { time: formatElapsed(actual_finish_min), detail, target };
  }
  if (plan.outcome === 'dnf') return { time: 'DNF', detail: target };
  const time = formatElapsed(plan.planned_finish_min);
  if (plan.planned_finish_min !== plan.target_finish_min) return { time, detail: target };
  return {
    time,
    detail: target_percentile === null ? 'Target' : formatPercentile(target_percentile),
  };
}

const useStyles = makeStyles((colors) => ({
  card: {
    marginBottom: space.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.regular,
    overflow: 'hidden',
  },
  body: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.surface,
    outlineOffset: -2,
  },
  pressed: { backgroundColor: colors.sunken },
  status: { paddingRight: size.target },
  corner: { position: 'absolute', right: space.xs, bottom: 0, justifyContent: 'center' },
  wideCorner: { top: 0 },
  wideNames: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  wideName: { width: '40%' },
  wideTime: { minWidth: 96 },
  wideStatus: { width: 340, paddingLeft: space.xl },
}));
