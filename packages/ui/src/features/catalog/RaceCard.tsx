import type { CourseSummary, Race } from '@pace/core/catalog/types';
import type { Units } from '@pace/core/plan/types';
import { formatDistance, formatHeight } from '@pace/core/units/units';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Heading, Text } from '../../components/Text';
import { useUnits } from '../../hooks/useUnits';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../theme/tokens';

function describeCourse(race: Race, course: CourseSummary, units: Units): string {
  const gain =
    course.gain_m === null ? 'gain unknown' : `${formatHeight(course.gain_m, units)} gain`;
  const route = course.course_as_of === race.year ? [] : [`${course.course_as_of} route`];
  return [`${course.station_count} stations`, gain, ...route].join(' · ');
}

export const RaceCard = memo(function RaceCard({ race }: { race: Race }) {
  const navigation = useAppNavigation();
  const units = useUnits();
  return (
    <Card flush style={styles.card} testID="races.race">
      <Stack gap="none" style={styles.heading}>
        <Heading>{race.name}</Heading>
        <Text variant="small" tone="quiet">
          {race.location_region} · {race.year} route
        </Text>
      </Stack>
      {race.courses.map((course) => (
        <ListRow
          key={course.id}
          title={course.distance_label}
          detail={describeCourse(race, course, units)}
          trailing={
            <Row gap="xs">
              <Text variant="heading">{formatDistance(course.distance_km, units)}</Text>
              <Icon name="forward" tone="quiet" />
            </Row>
          }
          onPress={() => navigation.navigate('BuildPlan', { slug: course.slug })}
          testID={`races.course.${course.slug}`}
        />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
