import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { notify } from '@pace/server/database/notifications';
import { create, makeCommand } from '../support/commands';
import { startTestServer } from '../support/server';
import { createActor } from './actor';
import { createDice } from './dice';
import { createLedger } from './ledger';
import { createWire } from './wire';

const MARKER_CHANNEL = 'simulation_marker';

export type SimulatedServer = Awaited<ReturnType<typeof startSimulatedServer>>;
export type World = Awaited<ReturnType<typeof createWorld>>;

export async function startSimulatedServer() {
  const server = await startTestServer({ env: { LOG_LEVEL: 'error' } });
  const markers = new EventEmitter();
  const listener = { onMessage: () => markers.emit('heard'), onReconnect() {} };
  const listen = () => server.context.notifications.listen(MARKER_CHANNEL, listener);
  await listen();
  return {
    server,
    restartServer: () => server.restart().then(listen),
    /** Notifications arrive in order, so once a marker has, the earlier ones have too. */
    awaitNotifications: () =>
      Promise.all([once(markers, 'heard'), notify(server.db, MARKER_CHANNEL, '')]),
  };
}

/** A runner with two drafts and three devices, and a crew member who holds a link to the first. */
export async function createWorld(simulated: SimulatedServer, seed: number) {
  const { server } = simulated;
  const user = await server.signUp({ display_name: 'Runner' });
  const planIds = [randomUUID(), randomUUID()];
  for (const [index, plan_id] of planIds.entries()) {
    const commands = [makeCommand(create({ name: `Goal ${index}` }), { plan_id })];
    await user.call('POST', `/plans/${plan_id}/commands`, { commands });
  }
  const [crewPlanId] = planIds;
  const crewSecret = (await user.call('PUT', `/plans/${crewPlanId}/links/crew`)).body.crew_secret;

  const ledger = createLedger();
  const wire = createWire(ledger);
  const actors = await Promise.all([
    ...['phone', 'tablet', 'website'].map((name) => createActor(name, server.url, wire, { user })),
    createActor('crew', server.url, wire, { crewSecret }),
  ]);
  return { ...simulated, user, crewPlanId, ledger, wire, actors, dice: createDice(seed) };
}
