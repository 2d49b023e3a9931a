import { describeStanding } from '@pace/core/plan/describe';
import { applyTypedSegments, hasSameSplits } from '@pace/core/plan/forms';
import { plannedFinishMin } from '@pace/core/plan/splits';
import { formatPlanClock, type PlanTable } from '@pace/core/plan/table';
import type { Plan, PlanContent } from '@pace/core/plan/types';
import { raceProgress } from '@pace/core/race/progress';
import { formatDuration, formatElapsed } from '@pace/core/time/format';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Slab } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Stat } from '../../components/Stat';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { WithPlan } from '../../components/WithPlan';
import { useClient } from '../../hooks/useClient';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/tokens';
import { RescaleDialog } from './edit/RescaleDialog';
import { SaveBar } from './edit/SaveBar';
import { SegmentsTable } from './edit/SegmentsTable';
import { useDraft } from './edit/useDraft';
import { useEditPlan } from './useEditPlan';

const TITLE = 'Edit splits';

interface SplitsForm {
  /** The saved plan, or the result of the last rescale. */
  content: PlanContent;
  /** What has been typed over its segments, by station index. */
  texts: ReadonlyMap<number, string>;
}

function formOf(content: PlanContent): SplitsForm {
  return { content, texts: new Map() };
}

export default function EditSplitsScreen({ route }: ScreenProps<'EditSplits'>): ReactElement {
  return (
    <WithPlan planId={route.params.planId} title={TITLE}>
      {({ plan }) =>
        plan.status === 'completed' ? (
          <Screen title={TITLE} subtitle={plan.name} narrow>
            <EmptyState
              icon="lock"
              title="These splits are locked"
              message="The race is over. Duplicate the plan to use them for another one."
              testID="edit.locked"
            />
          </Screen>
        ) : (
          <EditSplits key={plan.id} plan={plan} />
        )
      }
    </WithPlan>
  );
}

function EditSplits({ plan }: { plan: Plan }): ReactElement {
  const { usage } = useClient();
  const { base, form, update } = useDraft(plan, formOf);
  const editPlan = useEditPlan(base);
  const [isRescaling, setIsRescaling] = useState(false);
  const typeSegment = useCallback(
    (index: number, text: string) =>
      update(({ content, texts }) => ({ content, texts: new Map(texts).set(index, text) })),
    [update],
  );

  const { content, failures } = applyTypedSegments(form.content, form.texts);
  const progress = raceProgress({ ...plan, splits: content.splits });
  const { last } = progress;
  const mistyped = progress.rows.find((row) => failures.has(row.index));
  return (
    <Screen
      narrow
      title={TITLE}
      subtitle={plan.name}
      banner={<NewFinish saved={base} edited={progress.plan} table={progress} />}
      footer={
        <SaveBar
          hasChanges={
            !hasSameSplits(content, base) || content.target_finish_min !== base.target_finish_min
          }
          problem={mistyped ? `Correct the time to ${mistyped.station.name} first.` : null}
          onSave={() => editPlan(content).then(() => usage.track('splits_edited'))}
          testID="edit.save"
        >
          <Button
            icon="rescale"
            label={last ? 'Rescale the rest' : 'Rescale to target'}
            onPress={() => setIsRescaling(true)}
            testID="edit.rescale"
          />
        </SaveBar>
      }
      testID="edit.screen"
    >
      <Text variant="small" tone="quiet">
        {last ? `The plan up to ${last.station.name} is behind you and stays as it is. ` : ''}
        Type 45 for 45 minutes, or 145 for 1:45. Later arrivals follow.
      </Text>
      <SegmentsTable
        progress={progress}
        texts={form.texts}
        failures={failures}
        onType={typeSegment}
      />
      {isRescaling && (
        <RescaleDialog
          content={content}
          progress={progress}
          onRescaled={(rescaled) => update(() => formOf(rescaled))}
          onClose={() => setIsRescaling(false)}
        />
      )}
    </Screen>
  );
}

interface NewFinishProps {
  saved: Plan;
  edited: Plan;
  table: PlanTable;
}

function NewFinish({ saved, edited, table }: NewFinishProps): ReactElement {
  const { finishMin, finishAt } = table.summary;
  const shiftMin = finishMin - plannedFinishMin(saved);
  return (
    <Slab style={styles.slab}>
      <Row gap="lg">
        <Stat
          variant="title"
          label="Finish"
          value={formatElapsed(finishMin)}
          testID="edit.finish"
        />
        <Stack gap="none" align="flex-end" style={styles.change}>
          <Text variant="strong" align="right" testID="edit.shift">
            {shiftMin === 0
              ? 'As saved'
              : `${formatDuration(shiftMin)} ${shiftMin > 0 ? 'slower' : 'faster'}`}
          </Text>
          <Text variant="small" tone="quiet" align="right">
            At {formatPlanClock(finishAt, table)} · {describeStanding(edited)}
          </Text>
        </Stack>
      </Row>
    </Slab>
  );
}

const styles = StyleSheet.create({
  slab: { marginBottom: space.sm, paddingVertical: space.sm },
  change: { flex: 3 },
});
