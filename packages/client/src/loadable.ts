/** The states that every screen must be able to draw. */
export type Loadable<Value> =
  | { state: 'loading' }
  | { state: 'ready'; value: Value }
  /** Not on this device, and the server cannot be reached. */
  | { state: 'offline' }
  | { state: 'missing' }
  | { state: 'failed'; message: string };
