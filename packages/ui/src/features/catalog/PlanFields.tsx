import type { Course } from '@pace/core/catalog/types';
import { targetRange } from '@pace/core/pacing/percentiles';
import { MIN_REFERENCE_FINISHERS } from '@pace/core/pacing/reference';
import { mayBecomeTarget, readTarget } from '@pace/core/pacing/target';
import { formatDate, formatElapsed } from '@pace/core/time/format';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Segmented } from '../../components/Segmented';
import { TextField } from '../../components/TextField';
import { DateField } from '../../fields/DateField';
import { ClockTimeField, numberPad, TargetField } from '../../fields/TimeFields';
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
    const hint = '1 to 99. 10 is faster than 90% of finishers.';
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

function dateHint({ course, form }: PlanFieldsProps): string | undefined {
  if (course.last_known_date === null) return 'We have no date for this race. Pick yours.';
  const known = formatDate(course.last_known_date);
  return form.isDateSuggested ? `Suggested from ${known}: check the date.` : undefined;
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
      <Columns
        firstShare={0.68}
        first={
          <DateField
            label="Race date"
            hint={dateHint({ course, form })}
            today={form.today}
            value={form.texts.date}
            onChangeText={(text) => form.setText('date', text)}
            submitted={form.submitted}
            testID="build.date"
          />
        }
        second={
          <ClockTimeField
            label="Start time"
            hint={
              course.start_time_local
                ? 'Local time at the race.'
                : 'Unknown: see your race’s guide.'
            }
            value={form.texts.start}
            onChangeText={(text) => form.setText('start', text)}
            submitted={form.submitted}
            testID="build.start"
          />
        }
      />
    </Card>
  );
}
