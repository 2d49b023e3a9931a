import type { ShareLink } from '@pace/core/sharing/types';
import { useAtomValue } from 'jotai';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Grid } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState, LoadingState } from '../../components/States';
import { useClient } from '../../hooks/useClient';
import type { ScreenProps } from '../../navigation/routes';
import { FollowCard } from './FollowCard';
import { FollowForm } from './FollowForm';
import { UnfollowDialog } from './UnfollowDialog';

/** Each card works out a forecast, so the tap is answered with a few and the rest follow. */
const FIRST_PAINT_CARDS = 3;

export default function FollowingScreen({ navigation }: ScreenProps<'Following'>): ReactElement {
  const follows = useAtomValue(useClient().following.followsAtom);
  const drawnCount = useDeferredValue(Infinity, FIRST_PAINT_CARDS);
  const [isAdding, setIsAdding] = useState(false);
  const [leaving, setLeaving] = useState<ShareLink | null>(null);

  function open({ kind, token }: ShareLink): void {
    if (kind === 'crew') navigation.navigate('CrewDashboard', { secret: token });
    else navigation.navigate('Dashboard', { code: token });
  }

  if (follows.state !== 'ready') {
    return (
      <Screen title="Following" section="Following">
        <LoadingState />
      </Screen>
    );
  }

  if (follows.value.length === 0) {
    return (
      <Screen title="Following" section="Following" narrow testID="following">
        <Card title="Follow a runner">
          <FollowForm onFollowed={open} />
        </Card>
        <EmptyState
          icon="follow"
          title="Nobody yet"
          message="Every runner that you follow shows here, live: last station, ahead or behind, and next arrival. No account is needed."
          testID="following.empty"
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Following"
      section="Following"
      actions={
        <Button
          kind="primary"
          label="Follow a runner"
          onPress={() => setIsAdding(true)}
          testID="following.add"
        />
      }
      testID="following"
    >
      <Grid gap="sm">
        {follows.value.slice(0, drawnCount).map((follow) => (
          <FollowCard
            key={follow.token}
            follow={follow}
            onOpen={() => open(follow)}
            onRemove={() => setLeaving(follow)}
          />
        ))}
      </Grid>
      {isAdding && (
        <Dialog title="Follow a runner" onClose={() => setIsAdding(false)}>
          <FollowForm onFollowed={open} />
        </Dialog>
      )}
      {leaving && <UnfollowDialog link={leaving} onClose={() => setLeaving(null)} />}
    </Screen>
  );
}
