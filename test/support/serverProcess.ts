import { fork } from 'node:child_process';
import { once } from 'node:events';

export interface ServerProcess {
  url: string;
  readPeakMemoryMb(): Promise<number>;
  close(): Promise<unknown>;
}

const REAL_SERVER = new URL('./serverProcessMain.ts', import.meta.url);

/** A server in a process of its own, on an existing database. Its script calls `reportToParent`. */
export async function startServerProcess(
  databaseUrl: string,
  script = REAL_SERVER,
): Promise<ServerProcess> {
  const child = fork(script, {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  const exit = once(child, 'exit');
  const nextMessage = () =>
    Promise.race([
      once(child, 'message').then(([message]) => message),
      exit.then(() => Promise.reject(new Error('The server process has ended.'))),
    ]);
  return {
    url: await nextMessage(),
    readPeakMemoryMb() {
      child.send('memory');
      return nextMessage();
    },
    close() {
      child.kill('SIGKILL');
      return exit;
    },
  };
}

export function reportToParent(url: string): void {
  // Sampled, because on Linux a child's maxRSS starts from its parent's.
  let peakBytes = 0;
  setInterval(() => (peakBytes = Math.max(peakBytes, process.memoryUsage.rss())), 100);
  process.on('message', () => process.send?.(peakBytes / 2 ** 20));
  process.on('disconnect', () => process.exit());
  process.send?.(url);
}
