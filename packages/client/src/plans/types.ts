import type { Plan, PlanSummary } from '@pace/core/plan/types';
import type { Command, PlanChange } from '@pace/core/sync/commands';
import type { Atom } from 'jotai/vanilla';
import type { Loadable } from '../loadable';

/** The confirmed plan with this device's outbox replayed over it. */
export interface LocalPlan {
  plan: Plan;
  /** This plan's commands that the server has not confirmed. A record is synced unless its id is here. */
  queued: Command[];
  /** Why the server is making this plan's commands wait, if it is. */
  heldReason: string | null;
}

/**
 * Decides on a change from the plan as it stands inside the outbox's transaction, so that two
 * quick taps or two tabs cannot both act on the same old state. `null` changes nothing.
 */
export type DecideChange = (plan: Plan) => PlanChange | null;

export interface PlanStore {
  /** Most recently updated first. */
  summariesAtom: Atom<Loadable<PlanSummary[]>>;
  /** The same atom for the same id; it loads when first watched. */
  planAtom(planId: string): Atom<Loadable<LocalPlan>>;
  /** The live plan, once it is ready to show; `null` if there is none, `undefined` until known. */
  liveIdAtom: Atom<string | null | undefined>;
  /**
   * Resolves once the command is committed to the outbox and the atoms show it. Rejects with a
   * message for the user when the rules refuse it or the device cannot store it. An edit that was
   * built on an older version resolves too, and waits as a conflict under Unsent changes.
   */
  change(planId: string, change: PlanChange | DecideChange): Promise<Command | null>;
}
