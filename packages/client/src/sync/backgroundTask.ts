/** Work that the one sender does after the outbox, so that it never goes ahead of a check-in. */
export interface BackgroundTask {
  /** Returns at once when there is nothing to do. If it throws, the sender tries again later. */
  run(): Promise<void>;
  /** How many of the user's writes it still holds, for the warning at sign-out. */
  countUnsent(): Promise<number>;
}
