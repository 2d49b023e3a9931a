import type { SqlConnection, SqlStorage } from '@pace/client/platform/sql';
import { Mutex } from 'async-mutex';
import { startWorker, type WorkerLink } from './workerLink';

const NOT_SECURE =
  'Plans and times cannot be saved at this address, because it is not secure. Open the site with https://, or at localhost.';

interface Turn {
  worker: WorkerLink;
  release(): void;
}

/** SQLite in the browser's private file system. Nothing loads until a database is first opened. */
export function createBrowserSql(): SqlStorage {
  const mutexes = new Map<string, Mutex>();
  let runningWorker: WorkerLink | null = null;

  function getWorker(): WorkerLink {
    if (!window.isSecureContext) throw new Error(NOT_SECURE);
    if (!runningWorker?.isAlive()) {
      runningWorker = startWorker();
      // Otherwise a browser that is short of space may clear unsent check-ins.
      void navigator.storage.persist();
    }
    return runningWorker;
  }

  async function takeTurn(name: string): Promise<Turn> {
    const worker = getWorker();
    const mutex = mutexes.get(name) ?? new Mutex();
    mutexes.set(name, mutex);
    const releaseMutex = await mutex.acquire();
    const endTurn = worker.beginTurn();
    return {
      worker,
      release() {
        endTurn();
        releaseMutex();
      },
    };
  }

  async function acquire(name: string): Promise<SqlConnection> {
    const { worker, release } = await takeTurn(name);
    return {
      execute: (sql, parameters) => worker.call((turns) => turns.execute(name, sql, parameters)),
      release,
    };
  }

  return {
    async open(name) {
      // SQLite loads while the page draws its first screen.
      getWorker();
      return {
        acquire: () => acquire(name),
        // The worker closes its files whenever it gives up the lead.
        close: async () => mutexes.get(name)?.waitForUnlock(),
      };
    },

    async erase(name) {
      const { worker, release } = await takeTurn(name);
      await worker.call((turns) => turns.erase(name)).finally(release);
    },
  };
}
