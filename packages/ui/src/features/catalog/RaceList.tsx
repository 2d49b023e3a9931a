import { searchRaces, type DistanceClass } from '@pace/core/catalog/browse';
import type { CatalogIndex } from '@pace/core/catalog/types';
import { memo, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Grid, Row } from '../../components/Layout';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../theme/tokens';
import { countOf } from '../../wording';
import { RaceCard } from './RaceCard';

interface RaceListProps {
  index: CatalogIndex;
  query: string;
  distanceClass: DistanceClass | null;
}

const FIRST_SCREENFUL = 6;

/**
 * Not a virtual list: on the website those shuffle the keyboard's order, or come back blank from
 * under another screen.
 */
export const RaceList = memo(function RaceList({ index, query, distanceClass }: RaceListProps) {
  const navigation = useAppNavigation();
  const drawnCount = useDeferredValue(Infinity, FIRST_SCREENFUL);
  const races = useMemo(
    () => searchRaces(index, query, distanceClass),
    [index, query, distanceClass],
  );
  const list = useRef<ScrollView>(null);
  useEffect(() => {
    list.current?.scrollTo({ y: 0, animated: false });
  }, [query, distanceClass]);

  return (
    <View style={styles.frame}>
      <Row justify="space-between" style={styles.count}>
        <Text variant="label" tone="quiet" role="status" testID="races.count">
          {countOf(races.length, 'race')}
        </Text>
        <Button
          kind="quiet"
          icon="add"
          label="Request a race"
          onPress={() => navigation.navigate('RequestRace')}
          testID="races.request"
        />
      </Row>
      <ScrollView
        ref={list}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        testID="races.list"
      >
        {races.length === 0 && (
          <EmptyState
            icon="search"
            title="No race found"
            message="Try another name, place or distance, or request the race."
            testID="races.empty"
          />
        )}
        <Grid gap="lg">
          {races.slice(0, drawnCount).map((race) => (
            <RaceCard key={race.id} race={race} />
          ))}
        </Grid>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1, marginTop: -space.md },
  count: { marginRight: -space.md, paddingBottom: space.xs },
  list: { paddingBottom: space.xl },
});
