import { atom, type Atom } from 'jotai/vanilla';
import type { KeyValueStore, Unsubscribe } from '../platform/device';
import type { Store } from '../store';
import type { PlanStore } from './types';

/** Tells of a live race before the database has opened. It is a hint, and the database decides. */
interface RaceMemory {
  wasRacingAtom: Atom<boolean | null>;
  close: Unsubscribe;
}

export function raceMemoryKey(userId: string): string {
  return `live_plan.v1.${userId}`;
}

export function createRaceMemory(
  quickStore: KeyValueStore,
  store: Store,
  { userId, plans }: { userId: string; plans: PlanStore },
): RaceMemory {
  const key = raceMemoryKey(userId);
  const wasRacingAtom = atom<boolean | null>(null);

  async function recall(): Promise<void> {
    const planId = await quickStore.get(key).catch(() => null);
    // Asking for it now puts it ahead of whatever sync reads.
    if (planId !== null) store.get(plans.planAtom(planId));
    store.set(wasRacingAtom, planId !== null);
  }

  async function remember(): Promise<void> {
    const planId = store.get(plans.liveIdAtom);
    if (planId) await quickStore.set(key, planId);
    else if (planId === null) await quickStore.remove(key);
  }

  void recall();
  // A hint that cannot be stored costs only a slower start.
  const close = store.sub(plans.liveIdAtom, () => void remember().catch(() => {}));
  return { wasRacingAtom, close };
}
