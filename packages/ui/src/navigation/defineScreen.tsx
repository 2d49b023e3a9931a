import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Screen } from '../components/Screen';
import { LoadingState, NotReady } from '../components/States';
import { useClient } from '../hooks/useClient';
import type { RouteName, ScreenProps } from './routes';

export interface ScreenDefinition {
  name: RouteName;
  path: string;
  /** The browser tab's title. */
  title: string;
  component: ComponentType<object>;
  /** Fetches the screen's code ahead of the tap that needs it. */
  preload(): Promise<unknown>;
}

/**
 * A screen whose code loads on demand, so that a follower's link fetches only the dashboard.
 * `React.lazy` would hold every first visit on its fallback for 300 ms.
 */
export function defineScreen<Name extends RouteName>(
  name: Name,
  path: string,
  title: string,
  load: () => Promise<{ default: ComponentType<ScreenProps<Name>> }>,
): ScreenDefinition {
  type Outcome = {
    Loaded?: ComponentType<ScreenProps<Name>>;
    error?: unknown;
    isOffline?: boolean;
  };
  let loaded: Outcome = {};

  async function preload(): Promise<Outcome> {
    try {
      loaded = { Loaded: (await load()).default };
      return loaded;
    } catch (error) {
      return { error };
    }
  }

  function OnDemand(props: object): ReactElement {
    const { network } = useClient().platform;
    const [{ Loaded, error, isOffline }, setOutcome] = useState(loaded);
    useEffect(() => {
      if (Loaded) return;
      const attempt = (): void =>
        void preload().then((outcome) =>
          setOutcome({ ...outcome, isOffline: !network.isConnected() }),
        );
      attempt();
      return network.onChance(attempt);
    }, [Loaded, network]);
    // A browser that loses its signal on a first visit has not stored every screen yet.
    if (error && isOffline) {
      return (
        <Screen title={title} testID="screen.notStored">
          <NotReady loadable={{ state: 'offline' }} subject="this screen" />
        </Screen>
      );
    }
    if (error) throw error;
    return Loaded ? <Loaded {...(props as ScreenProps<Name>)} /> : <LoadingState />;
  }

  return { name, path, title, component: OnDemand, preload };
}
