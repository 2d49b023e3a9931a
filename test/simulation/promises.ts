import assert from 'node:assert/strict';
import type { Plan } from '@pace/core/plan/types';
import { recordsOf } from '@pace/core/sync/records';
import type { Actor } from './actor';
import { commandMarks, editMarks, undoneRecordIds, timeMarks, type Ledger } from './ledger';

interface Ending {
  actors: Actor[];
  ledger: Ledger;
  serverPlans: Plan[];
  crewPlanId: string;
}

const byId = (plans: Plan[]) => Object.fromEntries(plans.map((plan) => [plan.id, plan]));

async function allEndAlike({ actors, ledger, serverPlans, crewPlanId }: Ending) {
  for (const actor of actors) {
    assert.equal(actor.status().queuedCount, 0, `${actor.name} still has commands queued`);
    // Deleting a plan cuts its crew off.
    if (actor.isCrew && ledger.wasDeleted(crewPlanId)) continue;
    const expected = serverPlans.filter(({ id }) => !actor.isCrew || id === crewPlanId);
    assert.deepEqual(
      { [actor.name]: byId(await actor.shownPlans()) },
      { [actor.name]: byId(expected) },
    );
  }
}

/** Every time and edit is on the server, or awaits a decision, or was knowingly let go. */
function nothingIsLost({ actors, ledger, serverPlans }: Ending) {
  const refusedCommands = actors
    .flatMap((actor) => actor.refused())
    .flatMap(({ commands }) => commands);
  const accountedFor = new Set([
    ...serverPlans.flatMap((plan) => [...timeMarks(plan), ...editMarks(plan)]),
    ...refusedCommands.flatMap(commandMarks),
    ...ledger.givenUpMarks,
  ]);
  for (const mark of ledger.marks) {
    const fate = mark.startsWith('e') ? 'An edit was overwritten unseen' : 'A time was lost';
    assert(accountedFor.has(mark), `${fate}: ${mark}`);
  }
}

function nothingIsDoubled({ ledger, serverPlans }: Ending) {
  for (const times of serverPlans.map(timeMarks)) {
    assert.equal(new Set(times).size, times.length, 'A recorded time was doubled');
  }
  for (const id of ledger.shownAsRefusedIds) {
    const applied = ledger.appliedCommands.get(id);
    assert(!applied, `A command was applied, yet shown as refused: ${applied?.type}`);
  }
}

function nothingUndoneReturns({ ledger, serverPlans }: Ending) {
  const undoneIds = new Set([...ledger.appliedCommands.values()].flatMap(undoneRecordIds));
  for (const { id } of serverPlans.flatMap(recordsOf)) {
    assert(!undoneIds.has(id), 'A recorded time returned after an undo');
  }
}

/** Holds at every moment, not only at the end. */
export async function checkHeldRacesShow(actor: Actor): Promise<void> {
  const shownIds = (await actor.shownPlans()).map(({ id }) => id);
  for (const { planId, isHeld, timeCount } of actor.status().queues) {
    if (isHeld && timeCount > 0)
      assert(shownIds.includes(planId), `${actor.name} hides a held race`);
  }
}

export async function checkPromises(ending: Ending): Promise<void> {
  await allEndAlike(ending);
  nothingIsLost(ending);
  nothingIsDoubled(ending);
  nothingUndoneReturns(ending);
}
