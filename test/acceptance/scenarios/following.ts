import assert from 'node:assert/strict';
import { assertText } from '../assertions';
import type { World } from '../driver';
import { eventually } from '../eventually';
import { signUp } from '../screens/account';
import { goLiveNow, goLiveSince } from '../screens/liveRace';
import { buildPlan, readPlannedMin } from '../screens/planning';
import { followByCode, shareLiveRace } from '../screens/sharing';
import { storedCheckIns } from '../stored';
import { dayAndClock, minutesFrom } from '../westernStates';

/** Far inside the 30-second poll, so only a working socket can pass. */
const UPDATE_DEADLINE_MS = 5000;

export async function follower(world: World) {
  const { device } = world;
  const email = await signUp(device);
  await buildPlan(device);
  const plannedMin = await readPlannedMin(device, 1);
  const startMs = await goLiveSince(device, plannedMin + 7);
  const crew = await world.openSecondDevice();
  await followByCode(crew, await shareLiveRace(device));
  await device.tap('screen.back');
  const shownBefore = await crew.read('race.row.1.actual');

  await device.tap('live.arrived');
  await eventually(
    async () => assert.notEqual(await crew.read('race.row.1.actual'), shownBefore),
    UPDATE_DEADLINE_MS,
  );

  const [checkIn] = await storedCheckIns(world, email, 1);
  const delta = `${minutesFrom(startMs, checkIn!.arrived_ms) - plannedMin} min behind`;
  await assertText(crew, 'race.row.1.actual', dayAndClock(checkIn!.arrived_ms));
  await assertText(crew, 'race.row.1.actual.detail', delta);
  await assertText(crew, 'dashboard.last', 'Lyon Ridge');
  await assertText(crew, 'dashboard.delta', delta);
}

export async function revoke(world: World) {
  const { device } = world;
  await signUp(device);
  await buildPlan(device);
  await goLiveNow(device);
  const crew = await world.openSecondDevice();
  await followByCode(crew, await shareLiveRace(device));

  await device.tap('share.revoke');
  await device.tap('confirm.yes');

  await assertText(crew, 'dashboard.notShared', 'This plan is no longer shared');
  await crew.waitUntilGone('race.row.1.name');
}
