import { randomUUID } from 'node:crypto';
import type { FeedEvents, LiveFeed } from '@pace/client/following/liveFeed';
import type { Clock } from '@pace/client/platform/device';
import type { Recorder } from '@pace/core/plan/types';
import type { FeedMessage, FollowerView } from '@pace/core/sharing/types';
import { applyCommand } from '@pace/core/sync/applyCommand';
import type { PlanChange } from '@pace/core/sync/commands';
import { RUNNER } from '@pace/core/sync/records';
import { toInstant } from '@pace/core/time/instant';

/** Mimics `/shares/{code}/stream` in memory. */
export interface LocalLiveFeed extends LiveFeed {
  share(code: string, view: FollowerView): void;
  /** Applies a check-in, or any other change, by the real rules and tells the listeners. */
  change(code: string, change: PlanChange, recorder?: Recorder): void;
  sendHeartbeat(code: string): void;
  revoke(code: string): void;
}

export function createLocalLiveFeed(clock: Pick<Clock, 'nowMs'>): LocalLiveFeed {
  const viewByCode = new Map<string, FollowerView>();
  const codeByListener = new Map<FeedEvents, string>();
  const now = () => toInstant(clock.nowMs());

  function current(code: string): FeedMessage {
    const view = viewByCode.get(code);
    return view ? { type: 'view', server_time: now(), view } : { type: 'not_shared' };
  }

  function emit(code: string, message = current(code)): void {
    for (const [listener, listenedTo] of [...codeByListener]) {
      if (listenedTo === code) listener.onMessage(message);
    }
  }

  function share(code: string, view: FollowerView): void {
    viewByCode.set(code, view);
    emit(code);
  }

  return {
    share,
    read: async ({ token }) => current(token),
    listen({ token }, listener) {
      codeByListener.set(listener, token);
      queueMicrotask(() => codeByListener.has(listener) && listener.onMessage(current(token)));
      return () => codeByListener.delete(listener);
    },
    change(code, change, recorder = RUNNER) {
      const view = viewByCode.get(code);
      if (!view) throw new Error(`Nothing is shared as ${code}.`);
      const envelope = {
        id: randomUUID(),
        plan_id: view.plan.id,
        issued_at: now(),
        issued_offline: false,
      };
      const outcome = applyCommand(view.plan, { ...change, ...envelope }, recorder);
      if (outcome.verdict !== 'applied') throw new Error(outcome.message);
      if (outcome.plan)
        share(code, { ...view, plan: outcome.plan, tag: String(Number(view.tag) + 1) });
    },
    sendHeartbeat: (code) => emit(code, { type: 'heartbeat', server_time: now() }),
    revoke(code) {
      viewByCode.delete(code);
      emit(code);
    },
  };
}
