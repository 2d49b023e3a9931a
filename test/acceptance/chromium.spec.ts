import { CompiledQuery } from 'kysely';
import { test } from '../browser/support/fixtures';
import { checks } from './checks';

for (const { title, run } of checks) {
  test(title, async ({ openDevice, server }) => {
    async function openApp() {
      const device = await openDevice();
      await device.page.goto('/');
      return device;
    }

    await run({
      device: await openApp(),
      openSecondDevice: openApp,
      async queryServer<Row>(sql: string, parameters: unknown[]) {
        return (await server.db.executeQuery<Row>(CompiledQuery.raw(sql, parameters))).rows;
      },
    });
  });
}
