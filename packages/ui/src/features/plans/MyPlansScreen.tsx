import type { PlanStatus } from '@pace/core/plan/types';
import { useAtomValue } from 'jotai';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { EmptyState, NotReady } from '../../components/States';
import { useAccount } from '../../hooks/useClient';
import { useIsWide } from '../../hooks/useIsWide';
import type { ScreenProps } from '../../navigation/routes';
import { SyncBanner } from '../sync/SyncBanner';
import { PlanList } from './list/PlanList';

const FILTERS = [
  { value: 'plans', label: 'Plans' },
  { value: 'results', label: 'Results' },
] as const;

export default function MyPlansScreen({ navigation, route }: ScreenProps<'MyPlans'>): ReactElement {
  const isWide = useIsWide();
  // When the app opens on a live race, that screen goes ahead of this list.
  const summaries = useDeferredValue(useAtomValue(useAccount().plans.summariesAtom));
  const filter = route.params?.show === 'results' ? 'results' : 'plans';
  const withStatus = (status: PlanStatus) =>
    summaries.state === 'ready' ? summaries.value.filter((plan) => plan.status === status) : [];
  const shown =
    filter === 'results'
      ? withStatus('completed')
      : [...withStatus('live'), ...withStatus('draft')];

  const buildButton = (
    <Button
      kind="primary"
      icon="add"
      label="Build a plan"
      onPress={() => navigation.navigate('ChooseRace')}
      testID="plans.build"
    />
  );
  const offersBuildBelow = summaries.state === 'ready' && filter === 'plans' && shown.length === 0;
  const empty =
    filter === 'plans' ? (
      <EmptyState
        icon="mountain"
        title="No plans yet"
        message="Pick a race and a finish time. Your splits come from people who have run it that fast."
        testID="plans.empty"
      >
        {buildButton}
      </EmptyState>
    ) : (
      <EmptyState
        icon="finish"
        title="No results yet"
        message="Go live with a plan on race day. When the race ends, it is saved here."
        testID="plans.empty"
      />
    );

  return (
    <Screen
      section="MyPlans"
      title="My Plans"
      scroll={false}
      actions={offersBuildBelow ? null : buildButton}
      banner={<SyncBanner />}
      testID="plans.screen"
    >
      <View style={isWide && styles.wideFilter}>
        <Segmented
          label="Show"
          options={FILTERS}
          value={filter}
          onChange={(show) => navigation.setParams({ show: show === 'plans' ? undefined : show })}
          testID="plans.filter"
        />
      </View>
      {summaries.state === 'ready' ? (
        <PlanList key={filter} plans={shown} empty={empty} />
      ) : (
        <NotReady loadable={summaries} subject="your plans" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ wideFilter: { width: 320 } });
