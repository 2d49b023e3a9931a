import type { Command } from '@pace/core/sync/commands';
import { refusesWholeRace, type RefusedWrite } from '@pace/core/sync/retry';
import type { Refusal } from '@pace/core/sync/verdicts';
import { readSeenPlan } from './outbox';
import type { PlanDatabase } from './tables';

/** One plan's commands that have yet to reach the server. */
export interface PlanQueue {
  planId: string;
  commandCount: number;
  /** How many of them are arrivals and departures that still stand. */
  timeCount: number;
  isHeld: boolean;
}

export interface Backlog {
  queues: PlanQueue[];
  refused: RefusedWrite[];
}

function erasedBy(command: Command): string[] {
  if (command.type === 'record.add') return command.replaces_record_ids;
  return command.type === 'record.remove' ? command.record_ids : (command.seen_record_ids ?? []);
}

async function readStandingTimes(db: PlanDatabase): Promise<Command[]> {
  const rows = await db
    .selectFrom('outbox')
    .select('command')
    .where('state', '!=', 'refused')
    .where('type', 'not in', ['plan.create', 'plan.edit'])
    .execute();
  const commands = rows.map(({ command }) => JSON.parse(command) as Command);
  const erasedIds = new Set(commands.flatMap(erasedBy));
  return commands.filter(({ id, type }) => type === 'record.add' && !erasedIds.has(id));
}

async function readRefused(db: PlanDatabase): Promise<RefusedWrite[]> {
  const rows = await db
    .selectFrom('outbox')
    .select(['id', 'plan_id', 'refusal', 'command'])
    .where('state', '=', 'refused')
    .orderBy('seq')
    .$narrowType<{ refusal: string }>()
    .execute();
  const writes = new Map<string, RefusedWrite>();
  for (const { id, plan_id, ...texts } of rows) {
    const refusal = JSON.parse(texts.refusal) as Refusal;
    const key = refusesWholeRace(refusal) ? plan_id : id;
    const write = writes.get(key) ?? {
      id,
      refusal,
      commands: [],
      seenPlan: await readSeenPlan(db, id),
    };
    write.commands.push(JSON.parse(texts.command) as Command);
    writes.set(key, write);
  }
  return [...writes.values()];
}

export async function readBacklog(db: PlanDatabase): Promise<Backlog> {
  const groups = await db
    .selectFrom('outbox')
    .select(({ fn }) => ['plan_id', 'state', fn.countAll<number>().as('count')])
    .groupBy(['plan_id', 'state'])
    .execute();
  const waiting = groups.filter(({ state }) => state !== 'refused');
  const queues = new Map<string, PlanQueue>();
  for (const { plan_id: planId, state, count } of waiting) {
    const queue = queues.get(planId) ?? { planId, commandCount: 0, timeCount: 0, isHeld: false };
    queue.commandCount += count;
    queue.isHeld ||= state === 'held';
    queues.set(planId, queue);
  }
  for (const { plan_id } of waiting.length > 0 ? await readStandingTimes(db) : []) {
    const queue = queues.get(plan_id);
    if (queue) queue.timeCount++;
  }
  const refused = waiting.length < groups.length ? await readRefused(db) : [];
  return { queues: [...queues.values()], refused };
}
