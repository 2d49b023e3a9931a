import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ServerLink } from '@pace/client/platform/platform';
import { SERVER_MARK_HEADER } from '@pace/core/http/protocol';
import { WebSocket } from 'ws';
import type { Ledger } from './ledger';

interface Exchange {
  sender: string;
  url: string;
  init: RequestInit;
  /** Set once the server has answered. */
  reply?: Response;
  /** The simulation is about to make the server fail on it. */
  mayFail?: boolean;
  resolve(reply: Response): void;
  reject(error: Error): void;
}

interface Stream {
  sender: string;
  socket: WebSocket;
  undelivered: (() => void)[];
  isClosed: Promise<unknown>;
  hasSpoken: Promise<unknown>;
}

export type Wire = ReturnType<typeof createWire>;

/** Real HTTP and WebSockets, on which nothing moves until the simulation says so. */
export function createWire(ledger: Ledger) {
  const inFlight = new Set<Exchange>();
  const pushes: Exchange[] = [];
  const streams = new Set<Stream>();

  async function serve({ url, init, mayFail }: Exchange): Promise<Response> {
    const headers = { ...init.headers, 'accept-encoding': 'identity' };
    const response = await fetch(url, { ...init, headers, signal: null });
    const text = await response.text();
    if (response.status >= 500 && !(mayFail && response.status === 503))
      throw new Error(`The server failed on ${url}: ${text}`);
    if (response.ok && url.endsWith('/commands')) {
      ledger.noteVerdicts(JSON.parse(String(init.body)).commands, JSON.parse(text).verdicts);
    }
    return new Response(text || null, {
      status: response.status,
      headers: { [SERVER_MARK_HEADER]: '1' },
    });
  }

  /** A client's work is all in this process, so it is done once the event loop has turned. */
  async function settle(): Promise<void> {
    await nextTurn();
    await nextTurn();
    for (const { hasSpoken } of streams) await hasSpoken;
  }

  /** Takes a request to the server, or its reply back. */
  async function advance(exchange: Exchange): Promise<void> {
    if (exchange.reply && inFlight.delete(exchange)) exchange.resolve(exchange.reply);
    else exchange.reply = await serve(exchange);
    await settle();
  }

  function linkFor(sender: string): Pick<ServerLink, 'fetch' | 'openSocket'> {
    return {
      fetch: (url, init) =>
        new Promise((resolve, reject) => {
          const exchange = { sender, url, init, resolve, reject };
          inFlight.add(exchange);
          init.signal?.addEventListener('abort', () => inFlight.delete(exchange));
          if (url.endsWith('/commands')) pushes.push(exchange);
        }),
      openSocket(url, events) {
        // The crew polls, since the followers' stream keeps a schedule of its own.
        if (!url.endsWith('/sync/stream')) return { send() {}, close() {} };
        const socket = new WebSocket(url).on('open', events.onOpen).on('error', () => {});
        const isClosed = new Promise((resolve) => socket.on('close', resolve));
        const hasSpoken = new Promise((resolve) =>
          socket.on('message', resolve).on('close', resolve),
        );
        const stream: Stream = { sender, socket, undelivered: [], isClosed, hasSpoken };
        socket.on('message', (text) =>
          stream.undelivered.push(() => events.onMessage(String(text))),
        );
        socket.on('close', (code) => stream.undelivered.push(() => events.onClose(code)));
        streams.add(stream);
        return {
          send: (text) => socket.send(text),
          close: () => streams.delete(stream) && socket.terminate(),
        };
      },
    };
  }

  return {
    linkFor,
    settle,
    advance,
    serve,
    /** Every request with commands that was ever made, whether it arrived or not. */
    pushes,
    /** In an order that no timer's jitter can change. */
    inFlight: (sender?: string) =>
      [...inFlight]
        .filter((exchange) => sender === undefined || exchange.sender === sender)
        .sort((a, b) => a.sender.localeCompare(b.sender) || a.url.length - b.url.length),
    lose(exchange: Exchange) {
      inFlight.delete(exchange);
      exchange.reject(new TypeError('Network request failed'));
    },
    /** Takes what the server has said on a device's socket. A pong follows all that came before. */
    async takeNotices(sender: string) {
      const stream = [...streams].find((each) => each.sender === sender);
      if (!stream) return [];
      stream.socket.ping();
      await Promise.race([once(stream.socket, 'pong').catch(() => {}), stream.isClosed]);
      return stream.undelivered.splice(0);
    },
  };
}
