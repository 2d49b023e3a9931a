import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { LoadingState } from '../components/States';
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
  type Outcome = { Loaded?: ComponentType<ScreenProps<Name>>; error?: unknown };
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
    const [{ Loaded, error }, setOutcome] = useState(loaded);
    useEffect(() => {
      if (!Loaded) void preload().then(setOutcome);
    }, [Loaded]);
    if (error) throw error;
    return Loaded ? <Loaded {...(props as ScreenProps<Name>)} /> : <LoadingState />;
  }

  return { name, path, title, component: OnDemand, preload };
}
