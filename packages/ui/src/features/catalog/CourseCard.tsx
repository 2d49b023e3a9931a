import type { Course } from '@pace/core/catalog/types';
import { formatElapsed } from '@pace/core/time/format';
import { formatCount, formatDistance, formatHeight, UNKNOWN } from '@pace/core/units/units';
import { memo } from 'react';
import { CourseProfile } from '../../charts/CourseProfile';
import { Card } from '../../components/Card';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useUnits } from '../../hooks/useUnits';

function describeSource({ finisher_count, result_years: years, credit }: Course): string {
  const span =
    years.length > 1
      ? `${years.length} races from ${years[0]} to ${years[years.length - 1]}`
      : years[0];
  const collectors = credit.collected_by.join(', ');
  return [
    `Based on ${formatCount(finisher_count)} finishers in ${span}.`,
    `Results published by ${credit.publisher}.`,
    ...(collectors ? [`Collected by ${collectors}.`] : []),
  ].join(' ');
}

export const CourseCard = memo(function CourseCard({ course }: { course: Course }) {
  const units = useUnits();
  const { cutoff_minutes } = course;
  return (
    <Card title={`The ${course.course_as_of} route`} testID="build.course">
      <StatRow>
        <Stat label="Distance" value={formatDistance(course.distance_km, units)} />
        <Stat label="Gain" value={formatHeight(course.gain_m, units)} />
        <Stat
          label="Cutoff"
          value={cutoff_minutes === null ? UNKNOWN : formatElapsed(cutoff_minutes)}
        />
      </StatRow>
      <CourseProfile course={course} units={units} height={130} />
      <Text variant="small" tone="quiet" testID="build.credit">
        Routes and cutoffs change, so check your race’s guide. {describeSource(course)}
      </Text>
    </Card>
  );
});
