import { randomUUID } from 'node:crypto';
import { createClient, type AccountClient, type Client } from '@pace/client/client';
import type { Platform } from '@pace/client/platform/platform';
import type { SyncStatus } from '@pace/client/sync/types';
import type { Plan, PlanContent } from '@pace/core/plan/types';
import type { RefusedWrite } from '@pace/core/sync/retry';
import type { Atom } from 'jotai/vanilla';
import { create } from './commands';

export interface RunnerApp extends Pick<AccountClient, 'plans' | 'sync'> {
  client: Client;
  addPlan(content?: Partial<PlanContent>): Promise<string>;
  /** As the screens would show it at this moment. */
  shownPlan(planId: string): Plan | undefined;
  listedIds(): string[];
  status(): SyncStatus;
  refused(): RefusedWrite[];
  /** Resolves once the server has given its verdict on everything queued. */
  sent(): Promise<unknown>;
}

/** The atom's value, as soon as it passes the test. */
export function whenAtom<Value>(
  { store }: Pick<Client, 'store'>,
  atom: Atom<Value>,
  passes: (value: Value) => unknown,
): Promise<Value> {
  return new Promise((resolve) => {
    const stop = store.sub(atom, () => queueMicrotask(check));
    function check() {
      if (!passes(store.get(atom))) return;
      resolve(store.get(atom));
      stop();
    }
    check();
  });
}

/** The real client. Without credentials it carries on with the session that the device has. */
export async function openRunnerApp(
  platform: Platform,
  user?: { email: string; password: string },
): Promise<RunnerApp> {
  const client = createClient(platform);
  const { store } = client;
  if (user) await client.session.signIn({ email: user.email, password: user.password });
  const { plans, sync } = (await whenAtom(client, client.accountAtom, Boolean))!;
  // Reads take turns, so after this one the atoms show what the database holds.
  await sync.countUnsent();
  return {
    client,
    plans,
    sync,
    async addPlan(content) {
      const planId = randomUUID();
      await plans.change(planId, create(content));
      return planId;
    },
    shownPlan(planId) {
      const local = store.get(plans.planAtom(planId));
      return local.state === 'ready' ? local.value.plan : undefined;
    },
    listedIds() {
      const summaries = store.get(plans.summariesAtom);
      return summaries.state === 'ready' ? summaries.value.map(({ id }) => id) : [];
    },
    status: () => store.get(sync.statusAtom),
    refused: () => store.get(sync.refusedAtom),
    sent: () => whenAtom(client, sync.statusAtom, ({ queuedCount }) => queuedCount === 0),
  };
}
