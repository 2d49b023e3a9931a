import { searchRaces, type DistanceClass } from '@pace/core/catalog/browse';
import type { CatalogIndex } from '@pace/core/catalog/types';
import { memo, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../theme/tokens';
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
  const isWide = useIsWide();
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
          {races.length === 1 ? '1 race' : `${races.length} races`}
        </Text>
        <Button
          kind="quiet"
          icon="add"
          label="Request a race"
          onPress={() => navigation.navigate('RequestRace')}
          testID="races.request"
        />
      </Row>
      <ScrollView ref={list} keyboardShouldPersistTaps="handled" testID="races.list">
        {races.length === 0 && (
          <EmptyState
            icon="search"
            title="No race found"
            message="Try another name, place or distance, or request the race."
            testID="races.empty"
          />
        )}
        <Row gap="none" align="stretch" wrap>
          {races.slice(0, drawnCount).map((race) => (
            <View key={race.id} style={[styles.cell, isWide && styles.third]}>
              <RaceCard race={race} />
            </View>
          ))}
        </Row>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  // The cells' padding makes the gaps between columns, and this takes it back at the edges.
  frame: { flex: 1, marginHorizontal: -space.sm, marginTop: -space.md },
  cell: { width: '100%', paddingHorizontal: space.sm, paddingBottom: space.lg },
  third: { width: '33.33%' },
  count: { paddingLeft: space.sm, paddingBottom: space.xs },
});
