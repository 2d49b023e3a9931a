import type { Course } from '@pace/core/catalog/types';
import { formatDate } from '@pace/core/time/format';
import { memo } from 'react';
import { Columns } from '../../components/Layout';
import { DateField } from '../../fields/DateField';
import { ClockTimeField } from '../../fields/TimeFields';
import type { PlanForm } from './usePlanForm';

interface ScheduleFieldsProps extends Pick<
  PlanForm,
  'setText' | 'today' | 'isDateSuggested' | 'submitted'
> {
  course: Course;
  date: string;
  start: string;
}

function dateHint({ course, isDateSuggested }: ScheduleFieldsProps): string | undefined {
  if (course.last_known_date === null) return 'We have no date for this race. Pick yours.';
  const known = formatDate(course.last_known_date);
  return isDateSuggested ? `Suggested from ${known}: check the date.` : undefined;
}

export const ScheduleFields = memo(function ScheduleFields(props: ScheduleFieldsProps) {
  const { course, date, start, setText, today, submitted } = props;
  return (
    <Columns
      firstShare={0.68}
      first={
        <DateField
          label="Race date"
          hint={dateHint(props)}
          today={today}
          value={date}
          onChangeText={(text) => setText('date', text)}
          submitted={submitted}
          testID="build.date"
        />
      }
      second={
        <ClockTimeField
          label="Start time"
          hint={course.start_time_local ? 'Local time at the race.' : 'See your race’s guide.'}
          value={start}
          onChangeText={(text) => setText('start', text)}
          submitted={submitted}
          testID="build.start"
        />
      }
    />
  );
});
