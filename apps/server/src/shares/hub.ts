import type { WebSocket } from '@fastify/websocket';
import type { HeldTags, Stamp } from '@pace/core/sharing/wire';
import type { ServerContext } from '../context';
import { listenForPlanChanges, type ChangedPlan } from '../sync/planChanges';
import type { Grant } from './access';
import { dismiss, encodeMessage, keepAlive, sendOrDrop } from './followerSocket';
import { listenForRevocations } from './revocations';
import { loadSharedPlan, loadStandings, type Standing } from './views';
import { createWorkQueue } from './workQueue';

export const RECHECK_INTERVAL_MS = 3_000;
/** A check-in that arrives during a re-check waits for one batch at most. */
const PLANS_PER_RECHECK_BATCH = 200;
/** A crowd that reconnects at once must leave database connections for check-ins. */
const CONCURRENT_LOADS = 3;
/** Heartbeats promise that the view is current, which cannot be said without the database. */
const FAILED_RECHECKS_BEFORE_HANGING_UP = 5;

interface Watcher {
  socket: WebSocket;
  linkId: string;
  /** What it came with, and then what it was last sent. */
  held: Partial<Stamp>;
}

/** The dashboards that are open on this process. */
export interface Hub {
  /** Keeps the socket's view current from now on, until it closes or its link is revoked. */
  add(socket: WebSocket, grant: Grant, held: HeldTags): void;
  close(): void;
}

function isUpToDate({ linkId, held }: Watcher, standing: Standing | undefined): boolean {
  return (
    standing !== undefined &&
    standing.linkIds.includes(linkId) &&
    held.tag === standing.tag &&
    held.history_tag === standing.history_tag &&
    held.runner_name === standing.runner_name
  );
}

export async function openHub({ db, clock, log, notifications }: ServerContext): Promise<Hub> {
  const watchersByPlan = new Map<string, Set<Watcher>>();
  const watchersOf = (planId: string): Watcher[] => [...(watchersByPlan.get(planId) ?? [])];
  const loads = createWorkQueue(CONCURRENT_LOADS, (planId) =>
    sendViews(planId).catch((err) => log.warn({ err }, 'A shared plan could not be loaded')),
  );
  let failedRecheckCount = 0;

  async function sendViews(planId: string): Promise<void> {
    // Taken before the load, which would not know a link that is made meanwhile.
    const watchers = watchersOf(planId);
    if (watchers.length === 0) return;
    const shared = await loadSharedPlan(
      db,
      planId,
      watchers.map(({ held }) => held),
    );
    const server_time = clock.now().toISOString();
    for (const watcher of watchers) {
      if (!shared?.linkIds.includes(watcher.linkId)) dismiss(watcher.socket, 'not_shared');
      else if (!isUpToDate(watcher, shared)) {
        const view = shared.viewFor(watcher.held);
        const { plan, history, ...stamp } = view;
        watcher.held = stamp;
        sendOrDrop(watcher.socket, encodeMessage({ type: 'view', server_time, view }));
      }
    }
  }

  function relay({ id, tag, patch, link_ids }: ChangedPlan): void {
    const watchers = watchersOf(id);
    if (watchers.length === 0) return;
    // A load under way may have read the state before this one, and would send it after the patch.
    if (!patch || !tag || loads.has(id)) return loads.ask(id);
    const server_time = clock.now().toISOString();
    const encoded = encodeMessage({ type: 'patch', server_time, tag, patch });
    const fitting = watchers.filter(
      ({ linkId, held }) => link_ids.includes(linkId) && held.tag === patch.from_tag,
    );
    for (const watcher of fitting) {
      watcher.held = { ...watcher.held, tag };
      sendOrDrop(watcher.socket, encoded);
    }
    if (fitting.length < watchers.length) loads.ask(id);
  }

  /** Makes up for lost notifications and failed loads, and finds deleted accounts. */
  async function loadOutdated(): Promise<void> {
    const unchecked = [...watchersByPlan.keys()];
    while (unchecked.length > 0) {
      const planIds = unchecked.splice(0, PLANS_PER_RECHECK_BATCH);
      const standings = await loadStandings(db, planIds);
      const standingByPlan = new Map(standings.map((standing) => [standing.planId, standing]));
      for (const planId of planIds) {
        const standing = standingByPlan.get(planId);
        if (watchersOf(planId).some((watcher) => !isUpToDate(watcher, standing))) loads.ask(planId);
      }
    }
  }

  function onRecheckFailed(err: unknown): void {
    log.warn({ err }, 'Shared plans could not be checked');
    if (++failedRecheckCount < FAILED_RECHECKS_BEFORE_HANGING_UP) return;
    for (const { socket } of [...watchersByPlan.keys()].flatMap(watchersOf)) socket.terminate();
  }

  function recheck(): void {
    loadOutdated().then(() => (failedRecheckCount = 0), onRecheckFailed);
  }

  await listenForPlanChanges(notifications, { onChange: relay, onReconnect: recheck });
  await listenForRevocations(notifications, loads.ask);
  const recheckTimer = setInterval(recheck, RECHECK_INTERVAL_MS);

  return {
    add(socket, { planId, linkId }, held) {
      if (socket.readyState !== socket.OPEN) return;
      const watcher: Watcher = { socket, linkId, held };
      const watchers = watchersByPlan.get(planId) ?? new Set();
      watchersByPlan.set(planId, watchers.add(watcher));
      socket.once('close', () => {
        watchers.delete(watcher);
        if (watchers.size === 0) watchersByPlan.delete(planId);
      });
      keepAlive(socket, clock, () => watcher.held);
      loads.ask(planId);
    },
    close() {
      clearInterval(recheckTimer);
      watchersByPlan.clear();
    },
  };
}
