import type { Recorder } from '@pace/core/plan/types';
import type { Command } from '@pace/core/sync/commands';
import { findCommandFault } from '@pace/core/sync/commandSchema';
import { judgeCommands, type KeptPlan } from '@pace/core/sync/judgeCommands';
import type { PushReply } from '@pace/core/sync/protocol';
import { refused, type Refusal, type Verdict } from '@pace/core/sync/verdicts';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { PREPARED } from '../database/prepared';
import { PLAN_ROWS, toStoredPlan, type PlanRows, type StoredPlan } from './loadPlan';
import { announcementOf } from './planChanges';
import { insertRows, planWrites, writeTogether, type Write } from './planWrites';
import { createTag } from './tags';

/** The caller vouches that the recorder may act for the owner on this plan. */
export interface Push {
  ownerId: string;
  planId: string;
  recorder: Recorder;
  commands: unknown[];
}

type VerdictsById = Record<string, Verdict | undefined>;

interface Circumstances {
  /** Even of a plan that is deleted, or somebody else's. */
  planRows: PlanRows | null;
  receipts: VerdictsById;
  isAnotherLive: boolean;
  now: Date;
}

/** An account's commands run one transaction at a time, which keeps it to one live plan. */
async function lockOwner(trx: Database, ownerId: string): Promise<void> {
  await sql`SELECT FROM profiles WHERE id = ${ownerId} FOR NO KEY UPDATE ${PREPARED}`.execute(trx);
}

/**
 * Finds nothing for a deleted account. It cannot join the owner's lock in one statement, which
 * would read from before its wait. Its own lock keeps the purge off the plan.
 */
async function loadCircumstances(
  trx: Database,
  { ownerId, planId }: Push,
  commands: Command[],
): Promise<Circumstances | undefined> {
  const { rows } = await sql<Circumstances>`
    SELECT
      (SELECT ${PLAN_ROWS} FROM plans WHERE id = ${planId} FOR NO KEY UPDATE) AS "planRows",
      (
        SELECT coalesce(json_object_agg(command_id, verdict), '{}') FROM command_receipts
        WHERE owner_id = profiles.id AND plan_id = ${planId}
          AND command_id = ANY (${commands.map(({ id }) => id)})
      ) AS receipts,
      EXISTS (
        SELECT FROM plans WHERE owner_id = profiles.id AND status = 'live' AND id <> ${planId}
      ) AS "isAnotherLive",
      clock_timestamp() AS now
    FROM profiles WHERE id = ${ownerId} ${PREPARED}`.execute(trx);
  return rows[0];
}

/** A held command gets no receipt, so that it is judged afresh. */
function receiptWrites({ ownerId, planId }: Push, verdicts: VerdictsById): Write[] {
  const rows = Object.entries(verdicts).flatMap(([command_id, verdict]) =>
    verdict && verdict.verdict !== 'held'
      ? { owner_id: ownerId, plan_id: planId, command_id, verdict }
      : [],
  );
  return insertRows('command_receipts', rows);
}

function retagged({ plan, deleted }: KeptPlan, ownerId: string, now: Date): StoredPlan {
  return { plan: { ...plan, updated_at: now.toISOString() }, deleted, ownerId, tag: createTag() };
}

async function judgeAndStore(
  trx: Database,
  push: Push,
  commands: Command[],
): Promise<{ stored: StoredPlan | null; verdicts: VerdictsById }> {
  const { ownerId, recorder } = push;
  await lockOwner(trx, ownerId);
  const found = await loadCircumstances(trx, push, commands);
  const before = found?.planRows ? toStoredPlan(found.planRows) : null;
  if (!found || (before && before.ownerId !== ownerId)) return { stored: null, verdicts: {} };

  const { receipts, isAnotherLive, now } = found;
  const fresh = commands.filter(
    ({ id }, index) => !receipts[id] && commands.findIndex((other) => other.id === id) === index,
  );
  const { kept, verdicts } = judgeCommands(before, fresh, { recorder, isAnotherLive });
  const freshVerdicts = Object.fromEntries(fresh.map(({ id }, index) => [id, verdicts[index]]));
  const changed = kept && kept !== before ? retagged(kept, ownerId, now) : null;

  const writes = receiptWrites(push, freshVerdicts);
  if (changed) writes.push(...planWrites(trx, before, changed));
  await writeTogether(trx, writes, changed ? announcementOf(before, changed) : undefined);
  return { stored: changed ?? before, verdicts: { ...receipts, ...freshVerdicts } };
}

function findFault(value: unknown, planId: string): Refusal | null {
  const fault = findCommandFault(value);
  if (fault || (value as Command).plan_id === planId) return fault;
  return refused('malformed', 'It names another plan.');
}

/**
 * Runs one plan's commands in order, in one transaction, each at most once however often it is
 * sent. To everybody but its owner a plan looks deleted.
 */
export async function runCommands(db: Database, push: Push): Promise<PushReply> {
  const faults = push.commands.map((value) => findFault(value, push.planId));
  const commands = push.commands as Command[];
  const wellFormed = commands.filter((_, index) => !faults[index]);
  const { stored, verdicts } = await db
    .transaction()
    .execute((trx) => judgeAndStore(trx, push, wellFormed));
  return {
    verdicts: commands.map(
      (command, index) => faults[index] ?? verdicts[command.id] ?? refused('plan_gone'),
    ),
    current: stored && !stored.deleted ? { tag: stored.tag, plan: stored.plan } : null,
  };
}
