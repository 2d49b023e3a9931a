import { useRef, useState } from 'react';

export interface Action<Args extends unknown[]> {
  /** Starts the work at once, in the same tick. Does nothing while an earlier run is under way. */
  run(...args: Args): void;
  busy: boolean;
  /** The message of the last run's failure. */
  error: string | null;
  clearError(): void;
}

export function failureMessage(failure: unknown): string {
  return failure instanceof Error ? failure.message : 'That did not work. Try again.';
}

/** Runs what a button does, and keeps its failure for the screen to show. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => unknown): Action<Args> {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  // State would lag behind a second tap in the same frame.
  const isRunning = useRef(false);

  async function attempt(args: Args): Promise<void> {
    isRunning.current = true;
    setBusy(true);
    setError(null);
    try {
      await work(...args);
    } catch (failure) {
      setError(failureMessage(failure));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return {
    run(...args) {
      if (!isRunning.current) void attempt(args);
    },
    busy,
    error,
    clearError: () => setError(null),
  };
}
