import { createClient, type Client } from '@pace/client/client';
import type { PlanStore } from '@pace/client/plans/types';
import type { SqlStorage } from '@pace/client/platform/sql';
import type { Sync } from '@pace/client/sync/types';
import type { Plan } from '@pace/core/plan/types';
import { raceTime } from '../support/commands';
import { createTestDevice } from '../support/device';
import { whenAtom } from '../support/runnerApp';
import type { TestUser } from '../support/server';
import type { Wire } from './wire';

type Access = { user: TestUser } | { crewSecret: string };
type Stores = { plans: PlanStore; sync: Sync };

export type Actor = Awaited<ReturnType<typeof createActor>>;

async function signIn({ session, following }: Client, access: Access): Promise<void> {
  if ('crewSecret' in access) await following.follow({ kind: 'crew', token: access.crewSecret });
  else await session.signIn({ email: access.user.email, password: access.user.password });
}

async function openStores(client: Client, access: Access): Promise<Stores> {
  if ('user' in access) return (await whenAtom(client, client.accountAtom, Boolean))!;
  const deskAtom = client.crew.deskAtom(access.crewSecret);
  client.store.sub(deskAtom, () => {});
  const desk = await whenAtom(client, deskAtom, ({ state }) => state !== 'loading');
  if (desk.state !== 'ready') throw new Error(`The crew's desk is ${desk.state}`);
  return desk.value;
}

function beforeEachStatement(storage: SqlStorage, callback: () => void): SqlStorage {
  return {
    ...storage,
    async open(name) {
      const database = await storage.open(name);
      async function acquire() {
        const { execute, release } = await database.acquire();
        return { release, execute: (sql, parameters) => (callback(), execute(sql, parameters)) };
      }
      return { ...database, acquire };
    },
  };
}

/** One device of the runner's or the crew's, running the real client. */
export async function createActor(name: string, serverUrl: string, wire: Wire, access: Access) {
  const device = createTestDevice(serverUrl, { frozenClock: true });
  let statementsToLive = Infinity;
  const sql = beforeEachStatement(
    device.sql,
    () => statementsToLive-- === 0 && device.sql.cutPower(),
  );
  const start = () => createClient({ ...device.openPlatform(), sql });

  const link = wire.linkFor(name);
  let hasSignedIn = false;
  device.network.interceptSockets(link.openSocket);
  device.network.intercept((url, init) =>
    hasSignedIn || url.includes('/sync/') ? link.fetch(url, init) : fetch(url, init),
  );
  device.clock.set(raceTime(0));

  let client = start();
  await signIn(client, access);
  hasSignedIn = true;
  let stores = await openStores(client, access);
  await stores.sync.countUnsent();
  await wire.settle();

  async function stop(): Promise<void> {
    device.sql.cutPower();
    await client.close();
    for (const exchange of wire.inFlight(name)) wire.lose(exchange);
    await wire.settle();
    device.clock.cancelTimers();
  }

  return {
    name,
    device,
    isCrew: 'crewSecret' in access,
    stores: () => stores,
    status: () => client.store.get(stores.sync.statusAtom),
    refused: () => client.store.get(stores.sync.refusedAtom),
    /** As the screens would show them, in an order that no random id decides. */
    async shownPlans(): Promise<Plan[]> {
      const summaries = client.store.get(stores.plans.summariesAtom);
      const plans: Plan[] = [];
      for (const { id } of summaries.state === 'ready' ? summaries.value : []) {
        const local = await whenAtom(
          client,
          stores.plans.planAtom(id),
          ({ state }) => state !== 'loading',
        );
        if (local.state !== 'ready') throw new Error(`${name} lists a plan that is ${local.state}`);
        plans.push(local.value.plan);
      }
      const sortKey = (plan: Plan) =>
        `${plan.name} ${plan.splits[0].note} ${plan.status} ${plan.check_ins.length}`;
      return plans.sort((a, b) => sortKey(a).localeCompare(sortKey(b)));
    },
    cutPowerAfter: (statementCount: number) => void (statementsToLive = statementCount),
    async restart(): Promise<void> {
      await stop();
      statementsToLive = Infinity;
      client = start();
      stores = await openStores(client, access);
      await stores.sync.countUnsent();
      await wire.settle();
      // A crew's feed connects on a timer of no length, which a frozen clock would never fire.
      device.clock.advance(0);
    },
    close: () => stop().then(device.dispose),
  };
}
