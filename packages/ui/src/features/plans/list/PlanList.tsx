import type { PlanSummary } from '@pace/core/plan/types';
import { addMinutes, MS_PER_MIN, toInstant } from '@pace/core/time/instant';
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Activity, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from '../../../components/Button';
import { Slab } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Stat } from '../../../components/Stat';
import { useIsWide } from '../../../hooks/useIsWide';
import { useNowMs } from '../../../hooks/useNowMs';
import { useAppNavigation } from '../../../navigation/routes';
import { space } from '../../../theme/tokens';
import { DeletePlanDialog } from '../DeletePlanDialog';
import { PlanListRow } from './PlanListRow';

interface PlanListProps {
  plans: PlanSummary[];
  empty: ReactElement;
}

/** Left on, it would keep a new or just edited plan scrolled out of sight above the list. */
const KEEP_POSITION = { disabled: true };

/** A reused row keeps its place in the page, so in a browser Tab would visit rows out of order. */
const ROW_REUSE =
  Platform.OS === 'web'
    ? { getItemType: (_: PlanSummary, index: number) => index, maxItemsInRecyclePool: 0 }
    : { keyExtractor: (plan: PlanSummary) => plan.id };

export function PlanList({ plans, empty }: PlanListProps): ReactElement {
  const [deleting, setDeleting] = useState<PlanSummary | null>(null);
  const thisMinute = addMinutes(toInstant(useNowMs(MS_PER_MIN)), 0);
  const live = plans.find((plan) => plan.status === 'live');
  return (
    <GestureHandlerRootView>
      <PausedWhileCovered>
        <FlashList
          data={plans}
          {...ROW_REUSE}
          renderItem={({ item }) => (
            <PlanListRow plan={item} now={thisMinute} onDelete={setDeleting} />
          )}
          ListHeaderComponent={live && <LiveRace plan={live} />}
          ListEmptyComponent={empty}
          maintainVisibleContentPosition={KEEP_POSITION}
          testID="plans.screen.scroll"
        />
      </PausedWhileCovered>
      {deleting && <DeletePlanDialog plan={deleting} onClose={() => setDeleting(null)} />}
    </GestureHandlerRootView>
  );
}

/**
 * In a browser a covered screen measures nothing, so the list would take its rows for zero high,
 * draw every one of them and lose its place.
 */
function PausedWhileCovered({ children }: { children: ReactNode }): ReactElement {
  const isPaused = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={isPaused ? 'hidden' : 'visible'}>{children}</Activity>;
}

function LiveRace({ plan }: { plan: PlanSummary }): ReactElement {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  return (
    <Slab style={styles.live}>
      <Row wrap gap="md">
        <Stat label="Race under way" value={plan.race_name} variant="title" />
        <Button
          grow={!isWide}
          kind="primary"
          icon="live"
          label="Open Live Race"
          onPress={() => navigation.navigate('LiveRace', { planId: plan.id })}
          testID="plans.openLive"
        />
      </Row>
    </Slab>
  );
}

const styles = StyleSheet.create({ live: { marginBottom: space.lg } });
