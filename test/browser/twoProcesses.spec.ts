import { follower, revoke } from '../acceptance/scenarios/following';
import { dropBothListeners } from '../support/listeners';
import { startServerProcess } from '../support/serverProcess';
import { expect, test } from './support/fixtures';
import { browserWorld } from './support/world';

test('checks 8 and 9 hold across server processes, as PostgreSQL drops their listening connections', async ({
  openDevice,
  server,
}) => {
  const otherProcess = await startServerProcess(server.databaseUrl);
  let dropCount = 0;
  try {
    for (const check of [follower, revoke]) {
      const world = await browserWorld(openDevice, server, otherProcess.url);
      // The check-in or the revoke is held back, so that it lands while nobody is listening.
      await world.device.context.route('**/plans/*/{commands,links/follow}', async (route) => {
        const request = route.request();
        if (request.method() === 'DELETE' || request.postData()?.includes('record.add')) {
          await dropBothListeners(server.db);
          dropCount += 1;
        }
        await route.continue();
      });
      await check(world);
    }
  } finally {
    await otherProcess.close();
  }
  expect(dropCount).toBe(2);
});
