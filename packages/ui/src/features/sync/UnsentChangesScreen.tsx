import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { EmptyState, NotReady } from '../../components/States';
import { useAccount } from '../../hooks/useClient';
import type { ScreenProps } from '../../navigation/routes';
import { useGoBack } from '../../navigation/useGoBack';
import { HeldRaces } from './HeldRaces';
import { RefusedList } from './RefusedList';
import { SyncStrip } from './SyncStrip';

function NothingToDecide({ hasQueue }: { hasQueue: boolean }) {
  const goBack = useGoBack();
  const summaries = useAtomValue(useAccount().plans.summariesAtom);
  if (summaries.state !== 'ready') return <NotReady loadable={summaries} subject="your changes" />;
  return (
    <EmptyState
      icon="check"
      title="Nothing to decide"
      message={
        hasQueue
          ? 'What is queued is safe on this device, and will be sent by itself.'
          : 'Every change from this device has been saved.'
      }
      testID="changes.empty"
    >
      <Button label="Done" onPress={goBack} testID="changes.done" />
    </EmptyState>
  );
}

export default function UnsentChangesScreen({
  navigation,
}: ScreenProps<'UnsentChanges'>): ReactElement {
  const { sync } = useAccount();
  const { attentionCount, queuedCount } = useAtomValue(sync.statusAtom);
  return (
    <Screen
      narrow
      title="Unsent changes"
      banner={<SyncStrip sync={sync} remedies={{ signIn: () => navigation.navigate('SignIn') }} />}
      testID="changes"
    >
      <HeldRaces />
      <RefusedList />
      {attentionCount === 0 && <NothingToDecide hasQueue={queuedCount > 0} />}
    </Screen>
  );
}
