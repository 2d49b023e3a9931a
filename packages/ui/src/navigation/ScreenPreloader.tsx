import { useEffect, useState } from 'react';
import { useClient } from '../hooks/useClient';
import type { ScreenDefinition } from './defineScreen';

/** Leaves the first screen time to draw. */
const FIRST_DELAY_MS = 1500;

/** Loads the screens' code one at a time, so that no tap waits for it or behind it. */
export function ScreenPreloader({ screens }: { screens: ScreenDefinition[] }): null {
  const { clock } = useClient().platform;
  const [index, setIndex] = useState(0);
  useEffect(() => {
    const loadNext = (): void => void screens[index]?.preload().then(() => setIndex(index + 1));
    return clock.after(index === 0 ? FIRST_DELAY_MS : 0, loadNext);
  }, [clock, screens, index]);
  return null;
}
