import type { Unsubscribe } from '@pace/client/platform/device';
import { proxy, wrap, type Remote } from 'comlink';
import { showNotice } from '../notice';
import type { Trouble, Turns } from './turns';

const BLOCKED =
  'Another tab of this site is asleep while saving. Open or close it to carry on here. Nothing is lost.';
const UNAVAILABLE =
  'This browser could not open its storage. Check the connection, leave private browsing, and try again.';

export interface WorkerLink {
  /** Rejects, rather than waiting for ever, if the worker dies first. */
  call<Result>(request: (turns: Remote<Turns>) => Promise<Result>): Promise<Result>;
  /** Returns the function that ends the turn. */
  beginTurn(): () => void;
  isAlive(): boolean;
}

export function startWorker(): WorkerLink {
  const worker = new Worker(new URL('./worker.ts', import.meta.url), { type: 'module' });
  const turns = wrap<Turns>(worker);
  const life = new AbortController();
  const { signal } = life;
  let hideNotice: Unsubscribe | null = null;

  function onTrouble(trouble: Trouble | null): void {
    hideNotice?.();
    hideNotice = trouble === 'blocked' ? showNotice(BLOCKED) : null;
    if (trouble !== 'unavailable') return;
    // Ending the worker frees its lock and its files, whatever state they were in.
    worker.terminate();
    life.abort(new Error(UNAVAILABLE));
  }

  const tellVisibility = (): void => void turns.setHidden(document.hidden);
  document.addEventListener('visibilitychange', tellVisibility, { signal });
  tellVisibility();
  worker.addEventListener('error', () => onTrouble('unavailable'));
  void turns.watch(proxy(onTrouble));

  return {
    call: (request) =>
      new Promise((resolve, reject) => {
        signal.throwIfAborted();
        const onDeath = (): void => reject(signal.reason);
        signal.addEventListener('abort', onDeath);
        void request(turns)
          .then(resolve, reject)
          .finally(() => signal.removeEventListener('abort', onDeath));
      }),

    // Messages arrive in order, so neither end of a turn waits for a reply.
    beginTurn() {
      void turns.begin();
      return () => void turns.end();
    },

    isAlive: () => !signal.aborted,
  };
}
