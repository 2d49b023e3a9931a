import { loadPlans } from '@pace/server/sync/loadPlan';
import { loadVersions } from '@pace/server/sync/tags';
import { DNF } from '../support/commands';
import { EVENTS, letSync } from './events';
import { checkHeldRacesShow, checkPromises } from './promises';
import { createWorld, type SimulatedServer, type World } from './world';

const EVENT_COUNT = 120;
const WEIGHTS = Object.fromEntries(
  Object.entries(EVENTS).map(([name, [weight]]) => [name, weight]),
);

function noteRefusals({ actors, ledger }: World): void {
  for (const actor of actors) {
    for (const { refusal, commands } of actor.refused()) {
      // A crew whose link has stopped working cannot learn what became of its last request.
      if (actor.isCrew && refusal.reason === 'plan_gone') continue;
      for (const { id } of commands) ledger.shownAsRefusedIds.add(id);
    }
  }
}

async function syncEveryone(world: World): Promise<void> {
  for (const actor of world.actors) {
    actor.device.network.returnToForeground();
    await world.wire.settle();
    await letSync(world, actor);
  }
}

/** The signal returns, and the runner ends whichever race keeps another waiting. */
async function comeHome(world: World): Promise<void> {
  const isAnythingQueued = () => world.actors.some((actor) => actor.status().queuedCount > 0);
  await syncEveryone(world);
  for (let round = 0; round < 20 && isAnythingQueued(); round++) {
    const actor = world.dice.pick(world.actors.filter(({ isCrew }) => !isCrew));
    const race = world.dice.pick(
      (await actor.shownPlans()).filter(({ status }) => status === 'live'),
    );
    if (race) await actor.stores().plans.change(race.id, DNF);
    await syncEveryone(world);
  }
  await syncEveryone(world);
  noteRefusals(world);
}

async function play(world: World, story: string[]): Promise<void> {
  const { server, dice, ledger } = world;
  for (const actor of world.actors) await letSync(world, actor);
  for (let number = 1; number <= EVENT_COUNT; number++) {
    const actor = dice.pick(world.actors);
    const eventName = dice.pickWeighted(WEIGHTS);
    const outcome = (await EVENTS[eventName][1]({ ...world, actor, number })) ?? eventName;
    await world.wire.settle();
    noteRefusals(world);
    await checkHeldRacesShow(actor);
    if (outcome === 'nothing') continue;
    ledger.count(outcome);
    story.push(`${number} ${actor.name} ${outcome}`);
  }
  await comeHome(world);
  const planIds = (await loadVersions(server.db, world.user.id)).map(({ id }) => id);
  const serverPlans = (await loadPlans(server.db, planIds)).map(({ plan }) => plan);
  await checkPromises({ ...world, serverPlans });
}

/** Adds what happened to the tally, or throws with the broken promise and the run's story. */
export async function simulate(
  server: SimulatedServer,
  seed: number,
  tally: Record<string, number> = {},
): Promise<void> {
  const world = await createWorld(server, seed);
  const story: string[] = [];
  try {
    await play(world, story);
  } catch (cause) {
    const report = [`Seed ${seed}: ${(cause as Error).message}`, story.join(', ')];
    throw new Error([...report, ...world.server.logLines].join('\n'), { cause });
  } finally {
    world.server.logLines.length = 0;
    for (const actor of world.actors) await actor.close();
  }
  for (const [name, count] of Object.entries(world.ledger.tally))
    tally[name] = (tally[name] ?? 0) + count;
}
