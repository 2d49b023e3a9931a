import { useEffect, useReducer } from 'react';
import { useClient } from './useClient';

/** The time now, rendering again at each multiple of `stepMs` and on return to the foreground. */
export function useNowMs(stepMs: number): number {
  const { clock, network } = useClient().platform;
  const [tickCount, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => clock.after(stepMs - (clock.nowMs() % stepMs), tick), [clock, stepMs, tickCount]);
  useEffect(() => network.onChance(tick), [network]);
  return clock.nowMs();
}
