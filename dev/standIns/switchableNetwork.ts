import type { NetworkState, OpenSocket } from '@pace/client/platform/device';
import type { ServerLink } from '@pace/client/platform/platform';
import { WebSocket } from 'ws';

type Fetch = ServerLink['fetch'];

export interface SwitchableNetwork extends NetworkState, Pick<ServerLink, 'fetch' | 'openSocket'> {
  /** Cutting it also drops open sockets and the replies that are on their way. */
  setConnected(connected: boolean): void;
  returnToForeground(): void;
  /** Sends every request through `route`, to watch, lose or answer it. `null` ends that. */
  intercept(route: Fetch | null): void;
  interceptSockets(route: OpenSocket): void;
}

const ABNORMAL_CLOSURE = 1006;

export function createSwitchableNetwork(): SwitchableNetwork {
  const listeners = new Set<() => void>();
  const sockets = new Set<WebSocket>();
  let isConnected = true;
  let route: Fetch = fetch;
  let socketRoute: OpenSocket | undefined;

  const offerChance = () => listeners.forEach((listener) => listener());

  function requireConnection(): void {
    if (!isConnected) throw new TypeError('Network request failed');
  }

  const openSocket: OpenSocket = (url, events) => {
    if (!isConnected) {
      setImmediate(() => events.onClose(ABNORMAL_CLOSURE));
      return { send() {}, close() {} };
    }
    if (socketRoute) return socketRoute(url, events);
    const socket = new WebSocket(url);
    sockets.add(socket);
    socket.on('open', () => events.onOpen());
    socket.on('message', (data) => events.onMessage(String(data)));
    // A close event follows every error.
    socket.on('error', () => {});
    socket.on('close', (code) => {
      sockets.delete(socket);
      events.onClose(code);
    });
    return { send: (text) => socket.send(text), close: () => socket.close() };
  };

  return {
    openSocket,
    async fetch(url, init) {
      requireConnection();
      const response = await route(url, init);
      requireConnection();
      return response;
    },
    isConnected: () => isConnected,
    onChance(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnected(connected) {
      isConnected = connected;
      if (!connected) sockets.forEach((socket) => socket.terminate());
      offerChance();
    },
    returnToForeground: offerChance,
    interceptSockets(nextRoute) {
      socketRoute = nextRoute;
    },
    intercept(nextRoute) {
      route = nextRoute ?? fetch;
    },
  };
}
