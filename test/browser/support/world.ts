import { CompiledQuery } from 'kysely';
import type { World } from '../../acceptance/driver';
import type { TestServer } from '../../support/server';
import type { BrowserDevice, DeviceOptions } from './device';

/** What an acceptance check runs on. The second device can be given another server process. */
export async function browserWorld(
  openDevice: (options: DeviceOptions) => Promise<BrowserDevice>,
  server: TestServer,
  secondDeviceUrl = server.url,
) {
  async function openApp(baseURL: string) {
    const device = await openDevice({ baseURL });
    await device.page.goto('/');
    return device;
  }

  return {
    device: await openApp(server.url),
    openSecondDevice: () => openApp(secondDeviceUrl),
    async queryServer<Row>(sql: string, parameters: unknown[]) {
      return (await server.db.executeQuery<Row>(CompiledQuery.raw(sql, parameters))).rows;
    },
  } satisfies World;
}
