import type { PlanSummary } from '@pace/core/plan/types';
import { issueCommand, type CommandStamp } from '@pace/core/sync/commands';
import { refused } from '@pace/core/sync/verdicts';
import { atom, type Atom, type Getter } from 'jotai/vanilla';
import type { Loadable } from '../loadable';
import { perKey } from '../perKey';
import { isAnotherPlanLive, readPlanState } from './localPlans';
import { keepRefused, RefusedError, tryToQueue } from './outbox';
import type { Replica } from './replica';
import type { LocalPlan, PlanStore } from './types';

interface PlanStoreOptions {
  replica: Replica;
  /** What to say of a plan that is not on the device: the first sync may yet bring it. */
  absenceAtom: Atom<'loading' | 'offline' | 'missing'>;
  stamp(planId: string): CommandStamp;
  onQueued(): void;
}

function newestFirst(a: PlanSummary, b: PlanSummary): number {
  if (a.updated_at === b.updated_at) return a.id < b.id ? -1 : 1;
  return a.updated_at > b.updated_at ? -1 : 1;
}

export function createPlanStore(options: PlanStoreOptions): PlanStore {
  const { replica, absenceAtom } = options;

  function notLoaded(get: Getter): Loadable<never> {
    const message = get(replica.faultAtom);
    return message === null ? { state: 'loading' } : { state: 'failed', message };
  }

  const summariesAtom = atom((get): Loadable<PlanSummary[]> => {
    const summaries = get(replica.summariesAtom);
    if (!summaries) return notLoaded(get);
    if (summaries.size === 0 && get(absenceAtom) === 'loading') return { state: 'loading' };
    return { state: 'ready', value: [...summaries.values()].sort(newestFirst) };
  });

  const planAtom = perKey((planId) =>
    atom((get): Loadable<LocalPlan> => {
      const state = get(replica.stateAtom(planId));
      if (!state) return notLoaded(get);
      const { plan, queued, heldReason } = state;
      if (plan) return { state: 'ready', value: { plan, queued, heldReason } };
      return { state: queued.length > 0 ? 'missing' : get(absenceAtom) };
    }),
  );

  const liveIdAtom = atom((get) => {
    const summaries = get(summariesAtom);
    if (summaries.state !== 'ready') return summaries.state === 'loading' ? undefined : null;
    const live = summaries.value.find(({ status }) => status === 'live');
    if (!live) return null;
    return get(planAtom(live.id)).state === 'loading' ? undefined : live.id;
  });

  const change: PlanStore['change'] = async (planId, wanted) => {
    const stamp = options.stamp(planId);
    // Made now, so that it shows the change by the time that this resolves.
    replica.stateAtom(planId);
    const queued = await replica.write(async (trx, touch) => {
      const before = await readPlanState(trx, planId, replica.recorder);
      const { plan } = before;
      const change = typeof wanted === 'function' ? plan && wanted(plan) : wanted;
      if (!change && !plan) throw new RefusedError(refused('plan_gone'));
      if (!change) return null;

      const command = issueCommand(change, plan, stamp);
      const outcome = await tryToQueue(trx, plan, command, replica.recorder);
      // A pull has overtaken the screen that the edit was made on.
      if (plan && outcome.verdict === 'conflict') {
        await keepRefused(trx, command, plan, outcome);
        return command;
      }
      if (outcome.verdict !== 'applied') throw new RefusedError(outcome);
      const goesLive = outcome.plan?.status === 'live' && plan?.status !== 'live';
      if (goesLive && (await isAnotherPlanLive(trx, planId))) {
        throw new RefusedError(refused('another_live'));
      }
      // Deleting a plan that is already gone queues nothing.
      if (plan ?? outcome.plan) {
        touch(planId, { ...before, plan: outcome.plan, queued: [...before.queued, command] });
      }
      return command;
    });
    options.onQueued();
    return queued;
  };

  return { summariesAtom, planAtom, liveIdAtom, change };
}
