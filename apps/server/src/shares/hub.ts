import type { WebSocket } from 'ws';
import type { ServerContext } from '../context';
import { listenForPlanChanges } from '../sync/planChanges';
import type { Grant } from './access';
import { dismiss, encodeMessage, keepAlive, sendOrDrop } from './followerSocket';
import { listenForRevocations } from './revocations';
import { loadSharedPlan, loadStandings, type Standing } from './views';
import { createWorkQueue } from './workQueue';

const RECHECK_INTERVAL_MS = 3_000;
/** A crowd that reconnects at once must leave database connections for check-ins. */
const CONCURRENT_LOADS = 3;
/** Heartbeats promise that the view is current, which cannot be said without the database. */
const FAILED_RECHECKS_BEFORE_HANGING_UP = 5;

interface Watcher {
  socket: WebSocket;
  linkId: string;
  /** The stamp of the last view that it was sent. */
  stamp: string | null;
}

/** The dashboards that are open on this process. */
export interface Hub {
  /** Sends the view now and with every change, until the socket closes or its link is revoked. */
  add(socket: WebSocket, grant: Grant): void;
  close(): void;
}

function stampOf({ tag, runnerName }: Standing): string {
  return `${tag} ${runnerName}`;
}

function isUpToDate({ linkId, stamp }: Watcher, standing: Standing | undefined): boolean {
  return standing !== undefined && standing.linkIds.includes(linkId) && stamp === stampOf(standing);
}

export async function openHub(context: ServerContext): Promise<Hub> {
  const { db, clock, log, notifications } = context;
  const watchersByPlan = new Map<string, Set<Watcher>>();
  let failedRecheckCount = 0;

  async function bringUpToDate(planId: string): Promise<void> {
    // Taken before the load, which would not know a link that is made meanwhile.
    const watchers = [...(watchersByPlan.get(planId) ?? [])];
    if (watchers.length === 0) return;
    const shared = await loadSharedPlan(context, planId);
    let encoded: Buffer | undefined;
    for (const watcher of watchers) {
      if (!shared?.linkIds.includes(watcher.linkId)) dismiss(watcher.socket, 'not_shared');
      else if (!isUpToDate(watcher, shared)) {
        watcher.stamp = stampOf(shared);
        sendOrDrop(watcher.socket, (encoded ??= encodeMessage(shared.message)));
      }
    }
  }

  const refresh = createWorkQueue(CONCURRENT_LOADS, (planId) =>
    bringUpToDate(planId).catch((err) => log.warn({ err }, 'A shared plan could not be loaded')),
  );

  /** Makes up for lost notifications and failed loads, and finds deleted accounts. */
  async function refreshOutdated(): Promise<void> {
    if (watchersByPlan.size === 0) return;
    const standings = await loadStandings(db, [...watchersByPlan.keys()]);
    const standingByPlan = new Map(standings.map((standing) => [standing.planId, standing]));
    for (const [planId, watchers] of watchersByPlan) {
      const standing = standingByPlan.get(planId);
      if ([...watchers].some((watcher) => !isUpToDate(watcher, standing))) refresh(planId);
    }
  }

  function onRecheckFailed(err: unknown): void {
    log.warn({ err }, 'Shared plans could not be checked');
    if (++failedRecheckCount < FAILED_RECHECKS_BEFORE_HANGING_UP) return;
    for (const watchers of watchersByPlan.values()) {
      for (const { socket } of watchers) socket.terminate();
    }
  }

  function recheck(): void {
    refreshOutdated().then(() => (failedRecheckCount = 0), onRecheckFailed);
  }

  await listenForPlanChanges(notifications, {
    onChange: ({ id }) => refresh(id),
    onReconnect: recheck,
  });
  await listenForRevocations(notifications, refresh);
  const recheckTimer = setInterval(recheck, RECHECK_INTERVAL_MS);

  return {
    add(socket, { planId, linkId }) {
      if (socket.readyState !== socket.OPEN) return;
      const watcher: Watcher = { socket, linkId, stamp: null };
      const watchers = watchersByPlan.get(planId) ?? new Set();
      watchersByPlan.set(planId, watchers.add(watcher));
      socket.once('close', () => {
        watchers.delete(watcher);
        if (watchers.size === 0) watchersByPlan.delete(planId);
      });
      keepAlive(socket, clock);
      refresh(planId);
    },
    close() {
      clearInterval(recheckTimer);
      watchersByPlan.clear();
    },
  };
}
