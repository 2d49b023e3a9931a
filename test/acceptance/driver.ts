/**
 * One phone or browser with the app open. Elements are named by test id, on the screen that is
 * showing. Every call waits for its element, scrolls to it, and rejects if it never comes.
 */
export interface Device {
  /** Also waits until the element is enabled. */
  tap(testId: string): Promise<void>;
  longPress(testId: string): Promise<void>;
  /** Replaces what the field holds. */
  type(testId: string, text: string): Promise<void>;
  /** The text of the element and of everything inside it, joined by single spaces. */
  read(testId: string): Promise<string>;
  waitFor(testId: string): Promise<void>;
  waitUntilGone(testId: string): Promise<void>;

  /** Airplane mode: open sockets break too. */
  setConnected(isConnected: boolean): Promise<void>;
  nowMs(): Promise<number>;
  /** Moves the device's clock on. It is never asked for more than a real phone could wait out. */
  passTime(durationMs: number): Promise<void>;
  /** The file that `action` hands to the share sheet, or downloads. */
  catchFile(action: () => Promise<void>): Promise<{ fileName: string; text: string }>;
}

/** What a check runs on: a real server with the bundled catalog, and devices new to it. */
export interface World {
  /** Freshly installed and signed out. */
  device: Device;
  openSecondDevice(): Promise<Device>;
  /** Runs SQL with `$1` parameters on the server's PostgreSQL. */
  queryServer<Row>(sql: string, parameters: unknown[]): Promise<Row[]>;
}

/** A check throws when it fails, so any test runner can run it. */
export interface Check {
  title: string;
  run(world: World): Promise<void>;
}
