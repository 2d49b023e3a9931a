import assert from 'node:assert/strict';
import { assertText } from '../assertions';
import type { World } from '../driver';
import { signUp } from '../screens/account';
import { storedRequests } from '../stored';

export async function raceRequest(world: World) {
  const { device } = world;
  const email = await signUp(device);
  await device.tap('plans.build');
  await device.tap('races.request');
  await device.type('request.name', 'Granite Ridge Ultra');
  await device.type('request.year', '2026');
  await device.type('request.distance', '100 mi');
  await device.type('request.source', 'The results page of the race');

  await device.tap('request.submit');
  await assertText(device, 'request.splits.error', /splits/);
  await storedRequests(world, email, 0);

  await device.tap('request.splits');
  await device.tap('request.submit');
  await assertText(device, 'request.row.status', 'New');
  const [request] = await storedRequests(world, email, 1);
  assert.deepEqual(
    { ...request },
    {
      race_name: 'Granite Ridge Ultra',
      year: 2026,
      distance_label: '100 mi',
      source_note: 'The results page of the race',
      splits_confirmed: true,
      status: 'new',
    },
  );
}
