import { HEARTBEAT_INTERVAL_MS } from '@pace/core/sharing/protocol';
import type { FeedMessage, FollowerView } from '@pace/core/sharing/types';
import type { Unsubscribe } from '../platform/device';
import type { Platform } from '../platform/platform';
import { backoffMs, createTimer } from '../sync/timing';
import type { FeedAccess } from './liveFeed';

const POLL_INTERVAL_MS = 30_000;
/** A socket that lost its signal never closes, so two missed heartbeats count as closed. */
const SILENCE_LIMIT_MS = 2 * HEARTBEAT_INTERVAL_MS + 5_000;

/** `live` is a working socket; `polling` means that the server answers, but only when asked. */
export type Connection = 'connecting' | 'live' | 'polling' | 'offline';

export type FeedPlatform = Pick<Platform, 'liveFeed' | 'clock' | 'network'>;

interface Viewer {
  heldView(): FollowerView | null;
  onMessage(message: FeedMessage): void;
  onConnection(connection: Connection): void;
}

function runFeed(
  { liveFeed, clock }: FeedPlatform,
  access: FeedAccess,
  viewer: Viewer,
): Unsubscribe {
  const pollTimer = createTimer(clock, () => void poll());
  const reconnectTimer = createTimer(clock, connect);
  const silenceTimer = createTimer(clock, onSocketDown);
  let closeSocket: Unsubscribe | undefined;
  let connection: Connection = 'connecting';
  let socketMessageCount = 0;
  let failureCount = 0;
  let stopped = false;

  function setConnection(next: Connection): void {
    if (stopped || next === connection) return;
    connection = next;
    viewer.onConnection(next);
  }

  function deliver(message: FeedMessage): void {
    if (message.type === 'not_shared') stop();
    viewer.onMessage(message);
  }

  async function poll(): Promise<void> {
    pollTimer.set(POLL_INTERVAL_MS);
    const countBefore = socketMessageCount;
    const message = await liveFeed.read(access, viewer.heldView()).catch(() => null);
    // A slow reply must not replace what the socket has said since.
    if (stopped || socketMessageCount !== countBefore) return;
    if (!message) return setConnection('offline');
    deliver(message);
    if (connection === 'offline') setConnection('polling');
  }

  function onSocketMessage(message: FeedMessage): void {
    if (message.type === 'throttled') return onSocketDown();
    socketMessageCount += 1;
    failureCount = 0;
    pollTimer.clear();
    silenceTimer.set(SILENCE_LIMIT_MS);
    deliver(message);
    setConnection('live');
  }

  function onSocketDown(): void {
    closeSocket?.();
    silenceTimer.clear();
    reconnectTimer.set(backoffMs(failureCount++, POLL_INTERVAL_MS));
    if (connection === 'live') void poll();
    if (connection !== 'offline') setConnection('polling');
  }

  function connect(): void {
    if (stopped) return;
    silenceTimer.set(SILENCE_LIMIT_MS);
    closeSocket = liveFeed.listen(
      access,
      { onMessage: onSocketMessage, onDown: onSocketDown },
      viewer.heldView(),
    );
  }

  function stop(): void {
    stopped = true;
    closeSocket?.();
    for (const timer of [pollTimer, reconnectTimer, silenceTimer]) timer.clear();
  }

  // On a weak signal one compressed request answers well before a socket has opened.
  void poll().then(connect);
  return stop;
}

/** Keeps one link's news coming, by socket or else by polling, until it is revoked or stopped. */
export function watchFeed(platform: FeedPlatform, access: FeedAccess, viewer: Viewer): Unsubscribe {
  let stopRun = runFeed(platform, access, viewer);
  const stopWaitingForChances = platform.network.onChance(() => {
    stopRun();
    viewer.onConnection('connecting');
    stopRun = runFeed(platform, access, viewer);
  });
  return () => {
    stopWaitingForChances();
    stopRun();
  };
}
