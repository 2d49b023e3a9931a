import type { Paper } from '@pace/core/export/types';

export type Unsubscribe = () => void;

export interface Clock {
  nowMs(): number;
  /** Calls back once after the delay, unless the returned function cancels it. */
  after(delayMs: number, callback: () => void): Unsubscribe;
}

/** Small durable strings. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface NetworkState {
  /** The system's opinion. Only an answer from our server proves a connection. */
  isConnected(): boolean;
  /** Fires on a network change and on return to the foreground: the moments to try again. */
  onChance(listener: () => void): Unsubscribe;
}

/** Messages to the other browser tabs that share this device's storage. A phone has none. */
export interface Siblings {
  announce(topic: string, detail: string): void;
  listen(topic: string, listener: (detail: string) => void): Unsubscribe;
}

export interface SocketEvents {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also fires when the socket never opened. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export type OpenSocket = (url: string, events: SocketEvents) => Socket;

/** The share sheet; on the website, a copied link, a download or the print dialog. */
export interface Sharing {
  shareLink(link: { url: string; message: string }): Promise<'shared' | 'copied' | 'dismissed'>;
  shareCsv(file: { fileName: string; text: string }): Promise<void>;
  sharePdf(file: { fileName: string; html: string; paper: Paper }): Promise<void>;
}

export interface Haptics {
  tick(): void;
}
