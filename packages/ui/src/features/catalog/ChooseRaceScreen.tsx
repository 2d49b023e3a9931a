import { DISTANCE_CLASSES, type DistanceClass } from '@pace/core/catalog/browse';
import { useAtomValue } from 'jotai';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { Columns } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { NotReady } from '../../components/States';
import { TextField } from '../../components/TextField';
import { useClient } from '../../hooks/useClient';
import { RaceList } from './RaceList';

type Filter = DistanceClass | 'all';

const FILTERS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...DISTANCE_CLASSES.map((value) => ({ value, label: value })),
];

export default function ChooseRaceScreen(): ReactElement {
  const index = useAtomValue(useClient().catalog.indexAtom);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  // The controls answer at once, and the list follows.
  const listedQuery = useDeferredValue(query);
  const listedClass = useDeferredValue(filter === 'all' ? null : filter);

  return (
    <Screen title="Choose a race" scroll={false} testID="races.screen">
      <Columns
        firstShare={0.6}
        first={
          <TextField
            label="Search races"
            hideLabel
            icon="search"
            placeholder="Race or place"
            value={query}
            onChangeText={setQuery}
            maxLength={80}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            clearButtonMode="always"
            returnKeyType="search"
            testID="races.search"
          />
        }
        second={
          <Segmented<Filter>
            label="Distance"
            options={FILTERS}
            value={filter}
            onChange={setFilter}
            testID="races.filter"
          />
        }
      />
      {index.state === 'ready' ? (
        <RaceList index={index.value} query={listedQuery} distanceClass={listedClass} />
      ) : (
        <NotReady loadable={index} subject="races" />
      )}
    </Screen>
  );
}
