import { searchRaces, type DistanceClass } from '@pace/core/catalog/browse';
import type { CatalogIndex, Race } from '@pace/core/catalog/types';
import { memo, useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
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

export const RaceList = memo(function RaceList({ index, query, distanceClass }: RaceListProps) {
  const navigation = useAppNavigation();
  const columnCount = useIsWide() ? 3 : 1;
  const races = useMemo(
    () => searchRaces(index, query, distanceClass),
    [index, query, distanceClass],
  );
  const list = useRef<FlatList<Race>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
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
      {/* A list that recycles its rows would shuffle the keyboard's order on the website. */}
      <FlatList
        key={columnCount}
        ref={list}
        data={races}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <RaceCard race={item} />
          </View>
        )}
        keyExtractor={({ id }) => id}
        numColumns={columnCount}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No race found"
            message="Try another name, place or distance, or request the race."
            testID="races.empty"
          />
        }
        testID="races.list"
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The cells' padding makes the gaps between columns, and this takes it back at the edges.
  frame: { flex: 1, marginHorizontal: -space.sm, marginTop: -space.md },
  cell: { paddingHorizontal: space.sm, paddingBottom: space.lg },
  count: { paddingLeft: space.sm, paddingBottom: space.xs },
});
