export interface WorkQueue {
  ask(key: string): void;
  /** Whether the key is waiting or running. */
  has(key: string): boolean;
}

/**
 * Runs `work` for each key that is asked for, a few at a time and never two for one key. Requests
 * for a key that is already waiting merge into one run. `work` must not reject.
 */
export function createWorkQueue(
  concurrency: number,
  work: (key: string) => Promise<void>,
): WorkQueue {
  const waiting = new Set<string>();
  const running = new Set<string>();

  function startWhatFits(): void {
    for (const key of waiting) {
      if (running.size >= concurrency) return;
      if (running.has(key)) continue;
      waiting.delete(key);
      running.add(key);
      void work(key).then(() => {
        running.delete(key);
        startWhatFits();
      });
    }
  }

  return {
    ask(key) {
      waiting.add(key);
      startWhatFits();
    },
    has: (key) => waiting.has(key) || running.has(key),
  };
}
