import type { Farewell, SessionCache } from './sessionCache';

type Steps = Record<Farewell['step'], (userId: string) => Promise<void>>;

/**
 * Signing out works with no signal, so what it leaves undone is written down and done here. A step
 * that fails stays for the next call.
 */
export async function settleFarewells(cache: SessionCache, steps: Steps): Promise<void> {
  async function settle({ user_id, step }: Farewell): Promise<void> {
    await steps[step](user_id);
    await cache.update(({ farewells }) => ({
      farewells: farewells.filter((other) => other.user_id !== user_id || other.step !== step),
    }));
  }

  const cached = await cache.read().catch(() => null);
  await Promise.allSettled(cached?.farewells.map(settle) ?? []);
}
