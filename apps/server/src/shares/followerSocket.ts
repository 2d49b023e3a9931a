import type { WebSocket } from '@fastify/websocket';
import { HEARTBEAT_INTERVAL_MS } from '@pace/core/sharing/protocol';
import type { Stamp, WireMessage } from '@pace/core/sharing/wire';
import type { ServerClock } from '../context';
import { POLICY_VIOLATION } from '../http/sockets';

/** Several views. A follower further behind than this is better served by connecting afresh. */
const MAX_UNSENT_BYTES = 256 * 1024;
/** A dead socket costs the server little, so it asks less often than it speaks. */
const BEATS_BEFORE_PING = 4;
const BEATS_BEFORE_DROP = BEATS_BEFORE_PING + 2;

export function encodeMessage(message: WireMessage): Buffer {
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
export function keepAlive(
  socket: WebSocket,
  clock: ServerClock,
  heldStamp: () => Partial<Stamp>,
): void {
  let silentBeatCount = 0;
  // Sockets that opened together, as after a restart, would otherwise beat together for good.
  let timer = setTimeout(beat, HEARTBEAT_INTERVAL_MS * (0.5 + Math.random()));

  function beat(): void {
    if (++silentBeatCount >= BEATS_BEFORE_DROP) return socket.terminate();
    timer = setTimeout(beat, HEARTBEAT_INTERVAL_MS);
    if (silentBeatCount >= BEATS_BEFORE_PING) socket.ping();
    const server_time = clock.now().toISOString();
    sendOrDrop(socket, encodeMessage({ type: 'heartbeat', server_time, stamp: heldStamp() }));
  }

  socket.on('pong', () => (silentBeatCount = 0));
  socket.once('close', () => clearTimeout(timer));
}
