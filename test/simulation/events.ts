import { purgeDeletedPlans } from '@pace/server/sync/purge';
import { sql } from 'kysely';
import type { Actor } from './actor';
import { decideOnRefused, useTheApp } from './users';
import type { World } from './world';

const HOUR_MS = 3_600_000;
const NOTHING = 'nothing';

type Scene = World & { actor: Actor; number: number };

/** An event that gives a name is counted under it. */
type Event = [weight: number, happen: (scene: Scene) => Promise<string | void>];

/** Carries a device's requests both ways until it has no more to make. */
export async function letSync({ wire }: World, actor: Actor): Promise<void> {
  for (let moveCount = 0; wire.inFlight(actor.name).length > 0; moveCount++) {
    if (moveCount > 500) throw new Error(`${actor.name} never stops making requests`);
    await wire.advance(wire.inFlight(actor.name)[0]);
  }
}

async function takeNotices({ wire, actor, awaitNotifications }: Scene) {
  await awaitNotifications();
  return wire.takeNotices(actor.name);
}

/** Gets a device's request as far as the server, with the reply still on its way. */
async function answered({ wire, actor }: Scene) {
  const [exchange] = wire.inFlight(actor.name);
  if (exchange && !exchange.reply) await wire.advance(exchange);
  return exchange;
}

/** The server loses its database connection with a table written and nothing yet committed. */
async function cutOffTransaction({ wire, dice, server }: Scene) {
  const exchange = wire.inFlight().find(({ url, reply }) => !reply && url.endsWith('/commands'));
  if (!exchange) return NOTHING;
  const table = sql.table(dice.pick(['plans', 'check_ins', 'command_receipts']));
  await sql`
    CREATE FUNCTION hang_up() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()), pg_sleep(60); END';
    CREATE CONSTRAINT TRIGGER hang_up AFTER INSERT OR UPDATE ON ${table}
      INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION hang_up();
  `.execute(server.db);
  exchange.reply = await wire.serve({ ...exchange, mayFail: true });
  await sql`DROP FUNCTION hang_up CASCADE`.execute(server.db);
  return exchange.reply.status === 503 ? 'cutOffTransaction' : 'slowSignal';
}

export const EVENTS: Record<string, Event> = {
  useTheApp: [90, useTheApp],
  decideOnRefused: [40, decideOnRefused],
  goodSignal: [20, (scene) => letSync(scene, scene.actor)],
  foreground: [8, async ({ actor }) => actor.device.network.returnToForeground()],
  timePasses: [8, async ({ actor }) => actor.device.clock.advance(HOUR_MS / 6)],
  slowSignal: [
    30,
    async ({ wire, actor }) => {
      const [exchange] = wire.inFlight(actor.name);
      return exchange ? wire.advance(exchange) : NOTHING;
    },
  ],
  lostRequest: [
    6,
    async ({ wire, actor }) => {
      const exchange = wire.inFlight(actor.name).find(({ reply }) => !reply);
      return exchange ? wire.lose(exchange) : NOTHING;
    },
  ],
  lostReply: [
    14,
    async (scene) => {
      const exchange = await answered(scene);
      return exchange ? scene.wire.lose(exchange) : NOTHING;
    },
  ],
  oldRequest: [
    14,
    async ({ wire, dice }) => {
      const exchange = dice.pick(wire.pushes);
      if (!exchange) return NOTHING;
      await wire.serve(exchange);
      return exchange.reply ? 'repeatedRequest' : 'lateRequest';
    },
  ],
  notices: [10, async (scene) => (await takeNotices(scene)).forEach((deliver) => deliver())],
  lostNotices: [2, async (scene) => void (await takeNotices(scene))],
  clientRestart: [
    6,
    async (scene) => {
      const { actor, dice, wire } = scene;
      const exchange = await answered(scene);
      // Often inside the transaction that stores the reply.
      actor.cutPowerAfter(dice.below(12));
      if (exchange) await wire.advance(exchange);
      await actor.restart();
    },
  ],
  serverRestart: [
    1,
    async (scene) => {
      await answered(scene);
      await scene.awaitNotifications();
      await scene.restartServer();
      scene.wire.inFlight().forEach(scene.wire.lose);
    },
  ],
  cutOffTransaction: [6, cutOffTransaction],
  expiredTokens: [2, ({ server }) => server.expireAccessTokens()],
  skewedClock: [
    4,
    async ({ actor: { device }, dice }) =>
      device.clock.set(device.clock.nowMs() + (dice.below(2000) - 1000) * HOUR_MS),
  ],
  purge: [
    6,
    ({ server }) => purgeDeletedPlans(server.db, new Date(Date.now() + 31 * 24 * HOUR_MS)),
  ],
};
