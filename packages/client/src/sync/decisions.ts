import { duplicateContent } from '@pace/core/plan/create';
import type { CommandStamp } from '@pace/core/sync/commands';
import { retryCommands, type RefusedWrite } from '@pace/core/sync/retry';
import { refused } from '@pace/core/sync/verdicts';
import { newId } from '../ids';
import { readPlanState } from '../plans/localPlans';
import { keepRefused, RefusedError, removeFromOutbox, tryToQueue } from '../plans/outbox';
import type { Replica } from '../plans/replica';

/** What the user can do with a refused write. One that fails leaves the write where it was. */
export interface Decisions {
  /** Makes it again. For a conflict, that keeps this device's version. */
  retry(write: RefusedWrite): Promise<void>;
  /** Saves a refused edit as a plan of its own. */
  saveAsCopy(write: RefusedWrite): Promise<void>;
  discard(write: RefusedWrite): Promise<void>;
}

export function createDecisions(
  replica: Replica,
  stamp: (planId: string) => CommandStamp,
  onQueued: () => void,
): Decisions {
  async function replace(
    write: RefusedWrite,
    work: Parameters<Replica['write']>[0],
  ): Promise<void> {
    await replica.write(async (trx, touch) => {
      if (await removeFromOutbox(trx, write.commands)) await work(trx, touch);
    });
    onQueued();
  }

  return {
    retry: (write) =>
      replace(write, async (trx, touch) => {
        const { plan: before, queued } = await readPlanState(
          trx,
          write.seenPlan.id,
          replica.recorder,
        );
        // The server may yet refuse that delete, and a restored copy would then double the race.
        if (!before && queued.some(({ type }) => type === 'plan.delete')) {
          throw new RefusedError(refused('plan_gone', 'Try again once that has been sent.'));
        }
        const commands = retryCommands(write, before, newId);
        let plan = before;
        let refusedCount = 0;
        for (const command of commands) {
          const outcome = await tryToQueue(trx, plan, command, replica.recorder);
          if (outcome.verdict === 'applied') {
            plan = outcome.plan;
            continue;
          }
          if (++refusedCount === commands.length) throw new RefusedError(outcome);
          await keepRefused(trx, command, plan ?? write.seenPlan, outcome);
        }
        touch((plan ?? write.seenPlan).id);
      }),

    saveAsCopy: (write) =>
      replace(write, async (trx, touch) => {
        const edit = write.commands.filter((command) => command.type === 'plan.edit').pop();
        const content = duplicateContent(edit?.content ?? write.seenPlan);
        const { course } = write.seenPlan;
        const command = { ...stamp(newId()), type: 'plan.create', course, content } as const;
        const outcome = await tryToQueue(trx, null, command, replica.recorder);
        if (outcome.verdict !== 'applied') throw new RefusedError(outcome);
        touch(command.plan_id);
      }),

    discard: (write) => replace(write, async () => {}),
  };
}
