import { HEARTBEAT_INTERVAL_MS } from '@pace/core/sharing/protocol';
import type { FeedMessage } from '@pace/core/sharing/types';
import type { WebSocket } from 'ws';
import type { ServerClock } from '../context';

/** Several views. A follower further behind than this is better served by connecting afresh. */
const MAX_UNSENT_BYTES = 256 * 1024;
const POLICY_VIOLATION = 1008;

export function encodeMessage(message: FeedMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

export function sendOrDrop(socket: WebSocket, encoded: Buffer): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(encoded, { binary: false });
}

/** The reason travels as a message, since a browser cannot read why a handshake was refused. */
export function dismiss(socket: WebSocket, reason: 'not_shared' | 'throttled'): void {
  sendOrDrop(socket, encodeMessage({ type: reason }));
  socket.close(POLICY_VIOLATION);
}

/** Browsers hide pings from scripts, so each end needs a sign of life of its own. */
export function keepAlive(socket: WebSocket, clock: ServerClock): void {
  let unansweredCount = 0;
  const heartbeat = setInterval(() => {
    if (++unansweredCount > 2) return socket.terminate();
    socket.ping();
    sendOrDrop(
      socket,
      encodeMessage({ type: 'heartbeat', server_time: clock.now().toISOString() }),
    );
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (unansweredCount = 0));
  socket.once('close', () => clearInterval(heartbeat));
}
