import type { FastifyBaseLogger } from 'fastify';
import type PgBoss from 'pg-boss';

export interface Worker {
  wake(): void;
  /** Lets the jobs in hand finish. */
  stop(): Promise<void>;
}

const POLL_INTERVAL_MS = 1000;
const BATCH_SIZE = 10;

/**
 * pg-boss's own `work` does not await the settling of a job, so losing the database during one
 * would be an unhandled rejection. It also rests between batches while jobs are waiting.
 */
export function startWorker(
  boss: PgBoss,
  queue: string,
  work: (id: string) => Promise<unknown>,
  log: FastifyBaseLogger,
): Worker {
  let draining: Promise<void> | null = null;
  let mayHaveJobs = false;
  let isStopped = false;

  async function runJob({ id }: PgBoss.Job<unknown>): Promise<void> {
    try {
      await work(id);
    } catch (err) {
      log.warn({ err, queue }, 'A job failed');
      return boss.fail(queue, id);
    }
    await boss.deleteJob(queue, id);
  }

  async function drain(): Promise<void> {
    while (mayHaveJobs && !isStopped) {
      mayHaveJobs = false;
      const jobs = await boss.fetch(queue, { batchSize: BATCH_SIZE });
      await Promise.all(jobs.map(runJob));
      mayHaveJobs ||= jobs.length === BATCH_SIZE;
    }
  }

  function wake(): void {
    mayHaveJobs = true;
    draining ??= drain()
      .catch((err) => log.warn({ err, queue }, 'The job queue is out of reach'))
      .finally(() => (draining = null));
  }

  const pollTimer = setInterval(wake, POLL_INTERVAL_MS);
  return {
    wake,
    async stop() {
      isStopped = true;
      clearInterval(pollTimer);
      await draining;
    },
  };
}
