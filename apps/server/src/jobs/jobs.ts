import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import { startWorker, type Worker } from './worker';

export interface Retries {
  retryLimit: number;
  retryDelaySec: number;
}

/** A job is only the id of a row to act on, so the queue never holds personal data. */
export interface Queue {
  add(id: string): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface Jobs {
  /** Runs `work` on one of the server's processes at each time that the cron line names, in UTC. */
  schedule(name: string, cron: string, work: () => Promise<unknown>): Promise<void>;
  /** A job that throws is tried again. */
  defineQueue(
    name: string,
    retries: Retries,
    work: (id: string) => Promise<unknown>,
  ): Promise<Queue>;
  stop(): Promise<void>;
}

/** After this long, a job whose process died is given to another. */
const JOB_TIME_LIMIT_SEC = 120;
const SET_UP_LOCK = 'pace-jobs-set-up';

/** pg-boss makes a table for each queue, which deadlocks when two processes do it at once. */
async function oneProcessAtATime(pool: pg.Pool, setUp: () => Promise<unknown>): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [SET_UP_LOCK]);
    await setUp().finally(() => client.query('SELECT pg_advisory_unlock_all()'));
  } finally {
    client.release();
  }
}

export async function startJobs(pool: pg.Pool, log: FastifyBaseLogger): Promise<Jobs> {
  const boss = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
  boss.on('error', (err) => log.warn({ err }, 'The job queue could not do its upkeep'));
  await oneProcessAtATime(pool, () => boss.start());
  const workers: Worker[] = [];

  const defineQueue: Jobs['defineQueue'] = async (name, { retryLimit, retryDelaySec }, work) => {
    const policy = { retryLimit, retryDelay: retryDelaySec, expireInSeconds: JOB_TIME_LIMIT_SEC };
    await oneProcessAtATime(pool, () => boss.createQueue(name, { name, ...policy }));
    const worker = startWorker(boss, name, work, log);
    workers.push(worker);
    return {
      async add(id) {
        await boss.send(name, {}, { id, ...policy });
        worker.wake();
      },
      remove: (id) => boss.deleteJob(name, id),
    };
  };

  return {
    defineQueue,
    async schedule(name, cron, work) {
      await defineQueue(name, { retryLimit: 3, retryDelaySec: 300 }, work);
      await boss.schedule(name, cron);
    },
    async stop() {
      await Promise.all(workers.map((worker) => worker.stop()));
      await boss.stop();
    },
  };
}
