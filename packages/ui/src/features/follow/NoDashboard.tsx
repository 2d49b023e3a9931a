import type { Loadable } from '@pace/client/loadable';
import { NOT_SHARED_MESSAGE } from '@pace/core/sharing/protocol';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { EmptyState, NotReady } from '../../components/States';
import { useOpenFromHome } from '../../navigation/home';

interface NoDashboardProps {
  loadable: Exclude<Loadable<unknown>, { state: 'ready' }>;
  children?: ReactNode;
}

/** Stands in for a dashboard that is loading, out of reach, or no longer shared. */
export function NoDashboard({ loadable, children }: NoDashboardProps): ReactElement {
  const open = useOpenFromHome();
  return (
    <Screen title="Live dashboard" narrow>
      {loadable.state === 'missing' ? (
        <EmptyState
          icon="lock"
          title={NOT_SHARED_MESSAGE}
          message="The runner has withdrawn this link, or it was copied wrongly. Ask them for a new one."
          testID="dashboard.notShared"
        >
          <Button label="Follow a runner" onPress={() => open('Following')} />
        </EmptyState>
      ) : (
        <NotReady loadable={loadable} subject="this runner’s plan" />
      )}
      {children}
    </Screen>
  );
}
