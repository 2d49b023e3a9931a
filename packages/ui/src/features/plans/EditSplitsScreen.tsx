import { applyTypedSegments, hasSameSplits } from '@pace/core/plan/forms';
import type { Plan, PlanContent } from '@pace/core/plan/types';
import { raceProgress } from '@pace/core/race/progress';
import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Panes } from '../../components/Panes';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { WithPlan } from '../../components/WithPlan';
import { useClient } from '../../hooks/useClient';
import { useIsWide } from '../../hooks/useIsWide';
import type { ScreenProps } from '../../navigation/routes';
import { NewFinish } from './edit/NewFinish';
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
          <EditSplits key={plan.id} plan={plan} opensRescale={route.params.open === 'rescale'} />
        )
      }
    </WithPlan>
  );
}

function EditSplits({ plan, opensRescale }: { plan: Plan; opensRescale: boolean }): ReactElement {
  const { usage } = useClient();
  const isWide = useIsWide();
  const { base, form, update } = useDraft(plan, formOf);
  const editPlan = useEditPlan(base);
  const [isRescaling, setIsRescaling] = useState(opensRescale);
  const typeSegment = useCallback(
    (index: number, text: string) =>
      update(({ content, texts }) => ({ content, texts: new Map(texts).set(index, text) })),
    [update],
  );

  const { content, failures } = applyTypedSegments(form.content, form.texts);
  const progress = raceProgress({ ...plan, splits: content.splits });
  const { last } = progress;
  const mistyped = progress.rows.find((row) => failures.has(row.index));
  const newFinish = <NewFinish saved={base} edited={progress} />;
  const segments = (
    <SegmentsTable
      progress={progress}
      texts={form.texts}
      failures={failures}
      onType={typeSegment}
    />
  );
  return (
    <Screen
      scroll={!isWide}
      title={TITLE}
      subtitle={plan.name}
      banner={!isWide && newFinish}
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
      {isWide ? <Panes answer={newFinish} table={segments} /> : segments}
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
