import type { ServerLink } from '@pace/client/platform/platform';

export const browserServerLink: ServerLink = {
  serverUrl: location.origin,
  fetch: (url, init) => fetch(url, init),

  openSocket(url, events) {
    const socket = new WebSocket(url);
    socket.onopen = () => events.onOpen();
    socket.onmessage = ({ data }) => events.onMessage(String(data));
    socket.onclose = ({ code }) => events.onClose(code);
    return socket;
  },

  clock: {
    nowMs: () => Date.now(),
    after(delayMs, callback) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  },
};
