import { describeStanding } from '@pace/core/plan/describe';
import { rescale } from '@pace/core/plan/edit';
import type { PlanContent } from '@pace/core/plan/types';
import type { RaceProgress } from '@pace/core/race/progress';
import { formatDuration, formatElapsed } from '@pace/core/time/format';
import { parseTarget } from '@pace/core/time/parseDuration';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Text } from '../../../components/Text';
import { TargetField } from '../../../fields/TimeFields';

interface RescaleDialogProps {
  content: PlanContent;
  progress: RaceProgress;
  onRescaled(content: PlanContent): void;
  onClose(): void;
}

export function RescaleDialog({
  content,
  progress,
  onRescaled,
  onClose,
}: RescaleDialogProps): ReactElement {
  const { plan, last, summary } = progress;
  const [text, setText] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const target = parseTarget(text);
  const reached = last ? { index: last.index, elapsedMin: last.arrival.elapsedMin } : undefined;
  const rescaled = target.ok ? rescale(content, target.value, reached) : target;

  function submit(): void {
    setSubmitted(true);
    if (!rescaled.ok) return;
    onRescaled(rescaled.value);
    onClose();
  }

  return (
    <Dialog title={last ? 'Rescale the rest' : 'Rescale to target'} onClose={onClose}>
      <Text>
        {last
          ? `You reached ${last.station.name} in ${formatElapsed(last.arrival.elapsedMin)}. The segments after it are fitted to the new finish time.`
          : 'Every segment grows or shrinks by the same share, so the plan keeps its shape.'}
      </Text>
      <TargetField
        large
        autoFocus
        label="New finish time"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        submitted={submitted}
        hint={
          rescaled.ok
            ? `${formatDuration(rescaled.value.target_finish_min)} · ${describeStanding({ ...plan, ...rescaled.value })}`
            : `Hours and minutes from your start. It is ${formatElapsed(summary.finishMin)} now.`
        }
        error={submitted && !rescaled.ok ? rescaled.message : null}
        testID="rescale.target"
      />
      <Button kind="primary" label="Rescale" onPress={submit} testID="rescale.apply" />
    </Dialog>
  );
}
