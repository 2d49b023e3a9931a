import type { Clock, OpenSocket } from './device';
import type { ServerLink } from './platform';

const systemClock: Clock = {
  nowMs: () => Date.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

const openSocket: OpenSocket = (url, events) => {
  const socket = new WebSocket(url);
  socket.onopen = () => events.onOpen();
  socket.onmessage = ({ data }) => events.onMessage(String(data));
  socket.onclose = ({ code }) => events.onClose(code);
  return {
    send: (text) => socket.send(text),
    close() {
      // Android ignores a close while the socket is connecting, and opens it all the same.
      socket.onopen = () => socket.close();
      socket.close();
    },
  };
};

/** On the `fetch`, `WebSocket` and timers that browsers and React Native both have. */
export function createServerLink(serverUrl: string): ServerLink {
  return { serverUrl, fetch: (url, init) => fetch(url, init), openSocket, clock: systemClock };
}
