import type { Course } from '@pace/core/catalog/types';
import { targetRange } from '@pace/core/pacing/percentiles';
import { MIN_REFERENCE_FINISHERS } from '@pace/core/pacing/reference';
import { mayBecomeTarget, readTarget } from '@pace/core/pacing/target';
import { formatElapsed } from '@pace/core/time/format';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Segmented } from '../../components/Segmented';
import { TextField } from '../../components/TextField';
import { numberPad, TargetField } from '../../fields/TimeFields';
import { ScheduleFields } from './ScheduleFields';
import type { PlanForm } from './usePlanForm';

interface PlanFieldsProps {
  course: Course;
  form: PlanForm;
}

const MODES = [
  { value: 'time', label: 'Finish time' },
  { value: 'percentile', label: 'Percentile' },
] as const;

const ALL_FINISHERS_WARNING = `Fewer than ${MIN_REFERENCE_FINISHERS} runners finished near this time, so the plan uses all finishers and may suit you less well.`;

function TargetInput({ course, form }: PlanFieldsProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const { mode, submitted } = form;
  const tableMin = course.finish_percentiles_min;
  const text = form.texts[mode];
  const target = readTarget(tableMin, mode, text);
  const isUnfinished =
    isTyping && !submitted && (text === '' || mayBecomeTarget(tableMin, mode, text));
  const field = {
    large: true,
    value: text,
    onChangeText: (typed: string) => form.setText(mode, typed),
    onFocus: () => setIsTyping(true),
    onBlur: () => setIsTyping(false),
    error: target.ok || isUnfinished ? null : target.message,
    testID: 'build.target',
  };

  if (mode === 'percentile') {
    const hint = '1 to 99, where 10 is faster than 90% of finishers.';
    return (
      <TextField
        {...numberPad}
        {...field}
        label="Target percentile"
        hint={hint}
        maxLength={12}
        returnKeyType="done"
      />
    );
  }
  const { fastestMin, slowestMin } = targetRange(tableMin);
  const hint = `${formatElapsed(fastestMin)} to ${formatElapsed(slowestMin)}. The colon is optional.`;
  return <TargetField {...field} label="Target finish time" hint={hint} submitted={submitted} />;
}

export function PlanFields({ course, form }: PlanFieldsProps): ReactElement {
  return (
    <Card gap="lg">
      <Segmented
        label="Plan by"
        options={MODES}
        value={form.mode}
        onChange={form.setMode}
        testID="build.mode"
      />
      <TargetInput course={course} form={form} />
      {form.plan?.used_all_finishers && (
        <Notice tone="caution" message={ALL_FINISHERS_WARNING} testID="build.warning" />
      )}
      <ScheduleFields
        course={course}
        date={form.texts.date}
        start={form.texts.start}
        setText={form.setText}
        today={form.today}
        isDateSuggested={form.isDateSuggested}
        submitted={form.submitted}
      />
    </Card>
  );
}
