import assert from 'node:assert/strict';
import { assertText } from '../assertions';
import type { World } from '../driver';
import { eventually } from '../eventually';
import { signUp } from '../screens/account';
import {
  enterArrival,
  goLiveNow,
  goLiveSince,
  runToTheFinish,
  submitTime,
} from '../screens/liveRace';
import { buildPlan, readPlannedMin } from '../screens/planning';
import { storedCheckIns, storedPlan } from '../stored';
import { dayAndClock, isInRepeatedHour, MINUTE_MS, minutesFrom, toElapsed } from '../westernStates';

function assertStoredStatus(world: World, email: string, status: string) {
  return eventually(async () => assert.equal((await storedPlan(world, email)).status, status));
}

export async function goLiveAndCheckIn(world: World) {
  const { device } = world;
  const email = await signUp(device);
  await buildPlan(device);
  const plannedMin = await readPlannedMin(device, 1);
  const startMs = await goLiveSince(device, plannedMin - 12);

  const beforeTapMs = await device.nowMs();
  await device.tap('live.arrived');
  await assertText(device, 'live.next', 'Red Star Ridge');
  const afterTapMs = await device.nowMs();

  const [checkIn] = await storedCheckIns(world, email, 1);
  const { arrived_ms, source } = checkIn!;
  assert.equal(source, 'tap');
  assert.ok(beforeTapMs <= arrived_ms && arrived_ms <= afterTapMs, 'not the time of the tap');
  const delta = `${plannedMin - minutesFrom(startMs, arrived_ms)} min ahead`;
  await assertText(device, 'live.delta', delta);
  await assertText(device, 'race.row.1.actual', dayAndClock(arrived_ms));
  await assertText(device, 'race.row.1.actual.detail', delta);
}

export async function offline(world: World) {
  const { device } = world;
  const email = await signUp(device);
  await buildPlan(device);
  await goLiveNow(device);
  await assertStoredStatus(world, email, 'live');
  await device.setConnected(false);

  await device.tap('live.arrived');
  await assertText(device, 'race.row.1.actual.detail', /ahead$/);
  await device.passTime(2000);
  await device.tap('live.arrived');
  await assertText(device, 'race.row.2.actual.detail', /ahead$/);
  await assertText(device, 'sync.banner', '2 queued');
  await storedCheckIns(world, email, 0);

  await device.setConnected(true);
  await device.waitUntilGone('sync.banner');
  const checkIns = await storedCheckIns(world, email, 2);
  assert.notEqual(checkIns[0]!.station_id, checkIns[1]!.station_id);
  for (const [index, { arrived_ms, created_offline }] of checkIns.entries()) {
    assert.equal(created_offline, true);
    await assertText(device, `race.row.${index + 1}.actual`, dayAndClock(arrived_ms));
  }
}

export async function finish(world: World) {
  const { device } = world;
  const email = await signUp(device);
  await buildPlan(device);
  const startMs = await runToTheFinish(device);
  const checkIns = await storedCheckIns(world, email, 3);
  const finishTime = toElapsed(minutesFrom(startMs, checkIns[2]!.arrived_ms));

  await device.passTime(3000);
  await device.tap('live.finish');

  // Percentile 11 is 19:56.
  const percentile = /Top 1[12]%/;
  await assertText(device, 'result.time', finishTime);
  await assertText(device, 'result.percentile', percentile);
  await device.tap('screen.back');
  await device.tap('plans.filter.results');
  await assertText(device, 'plans.row.status', 'Completed');
  await assertText(device, 'plans.row.time', finishTime);
  await assertText(device, 'plans.row.detail', percentile);
  await assertStoredStatus(world, email, 'completed');
}

export async function manualTimeValidation(world: World) {
  const { device } = world;
  const email = await signUp(device);
  await buildPlan(device);
  const firstArrivalMs = (await goLiveSince(device, 240)) + 150 * MINUTE_MS;
  await enterArrival(device, 1, firstArrivalMs);

  await device.longPress('live.arrived');
  // A time in an hour that comes twice could rightly be taken for the later one.
  const tooEarlyMin = isInRepeatedHour(firstArrivalMs - 10 * MINUTE_MS) ? 130 : 10;
  await submitTime(device, firstArrivalMs - tooEarlyMin * MINUTE_MS);
  const rule = `Type a time after ${dayAndClock(firstArrivalMs)} (Lyon Ridge) and not in the future.`;
  await assertText(device, 'moment.time.error', rule);

  const secondArrivalMs = firstArrivalMs + 80 * MINUTE_MS;
  await submitTime(device, secondArrivalMs);
  await assertText(device, 'race.row.2.actual', dayAndClock(secondArrivalMs));
  const [first, second] = await storedCheckIns(world, email, 2);
  assert.deepEqual([first!.arrived_ms, second!.arrived_ms], [firstArrivalMs, secondArrivalMs]);
}
