import { randomUUID } from 'node:crypto';
import { RefusedError } from '@pace/client/plans/outbox';
import type { Plan } from '@pace/core/plan/types';
import type { PlanChange } from '@pace/core/sync/commands';
import { recordsOf, timeOf } from '@pace/core/sync/records';
import { toInstant } from '@pace/core/time/instant';
import { arrive, create, DNF, edit, everyChange, FINISH, remove } from '../support/commands';
import type { Actor } from './actor';
import type { Dice } from './dice';
import { commandMarks, editMarks, undoneRecordIds, type Ledger } from './ledger';

interface Turn {
  actor: Actor;
  dice: Dice;
  ledger: Ledger;
  /** Below 1,000, and different for each turn. */
  number: number;
}

const RUNNER_DEEDS = {
  draft: { start: 6, edit: 4, delete: 2, create: 1 },
  live: {
    arrive: 12,
    leave: 2,
    undo: 4,
    correct: 2,
    edit: 5,
    end: 4,
    correctStart: 1,
    backToDraft: 2,
  },
  completed: { arrive: 3, undo: 1, correct: 1, edit: 2, reopen: 2, delete: 2 },
};
const CREW_DEEDS = {
  draft: { start: 1 },
  live: { arrive: 4, undo: 1, correct: 1 },
  completed: { arrive: 1 },
};

function changesOpenTo({ actor, dice, number }: Turn, plan: Plan): Record<string, PlanChange> {
  const at = toInstant(Math.floor(actor.device.clock.nowMs() / 1000) * 1000 + number);
  const tap = { ...arrive(1 + dice.below(6), 0), at };
  const someRecordIds = recordsOf(plan)
    .splice(dice.below(plan.check_ins.length || 1), 1)
    .map(({ id }) => id);
  const [first, ...later] = plan.splits;
  const standard = everyChange(plan);
  return {
    create: create({ name: `Plan ${number}` }),
    edit: edit(plan, { splits: [{ ...first, note: `${first.note} e${number}` }, ...later] }),
    delete: standard['plan.delete'],
    start: { type: 'race.start', started_at: at, gun_at: at },
    correctStart: { type: 'race.correct_start', started_at: at, gun_at: at },
    backToDraft: {
      type: 'race.return_to_draft',
      seen_record_ids: recordsOf(plan).map(({ id }) => id),
    },
    end: dice.pick([DNF, FINISH]),
    reopen: standard['race.reopen'],
    arrive: tap,
    leave: { ...tap, kind: 'departure' },
    correct: { ...tap, source: 'manual', replaces_record_ids: someRecordIds },
    undo: remove(...someRecordIds),
  };
}

/** The device has told the user that it did nothing, so nothing is owed. */
function unlessRefused(error: unknown): null {
  if (error instanceof RefusedError) return null;
  throw error;
}

export async function useTheApp(turn: Turn): Promise<string> {
  const { actor, dice, ledger } = turn;
  const plans = await actor.shownPlans();
  const live = plans.filter(({ status }) => status === 'live');
  const plan = dice.pick([...plans, ...live, ...live]);
  if (!plan) return 'nothing';

  const deed = dice.pickWeighted<string>((actor.isCrew ? CREW_DEEDS : RUNNER_DEEDS)[plan.status]);
  const planId = deed === 'create' ? randomUUID() : plan.id;
  const change = changesOpenTo(turn, plan)[deed];
  const command = await actor.stores().plans.change(planId, change).catch(unlessRefused);
  if (!command) return 'nothing';

  for (const mark of commandMarks(command)) ledger.marks.add(mark);
  const erased = recordsOf(plan).filter(
    ({ id }) => deed === 'delete' || undoneRecordIds(command).includes(id),
  );
  ledger.giveUp(erased.map(timeOf));
  return deed;
}

export async function decideOnRefused({ actor, dice, ledger }: Turn): Promise<string> {
  const write = dice.pick(actor.refused());
  if (!write) return 'nothing';
  const isConflict = write.refusal.verdict === 'conflict';
  const decision = dice.pickWeighted({ retry: 3, discard: 1, saveAsCopy: isConflict ? 2 : 0 });
  const saved = (await actor.shownPlans()).find(({ id }) => id === write.seenPlan.id);
  if ((await actor.stores().sync[decision](write).catch(unlessRefused)) === null) return 'nothing';

  if (decision === 'discard') ledger.giveUp(write.commands.flatMap(commandMarks));
  if (decision === 'retry' && isConflict && saved) ledger.giveUp(editMarks(saved));
  return decision;
}
