import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import pg from 'pg';

export type ForkedServer = Awaited<ReturnType<typeof forkServer>>;

/** The real server for the checks that run in Jest, which cannot load its ES modules. */
export async function forkServer(siteFolder = '') {
  const child = fork(join(__dirname, 'serverMain.ts'), [siteFolder], {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const [{ url, databaseUrl }] = await Promise.race([
    once(child, 'message'),
    exit.then(() => Promise.reject(new Error('The server did not start.'))),
  ]);
  const database = new pg.Client(databaseUrl);
  await database.connect();

  return {
    url: url as string,
    query: async <Row>(sql: string, parameters: unknown[]) =>
      (await database.query(sql, parameters)).rows as Row[],
    async close() {
      await database.end();
      child.disconnect();
      await exit;
    },
  };
}
