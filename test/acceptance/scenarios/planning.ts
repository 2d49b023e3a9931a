import assert from 'node:assert/strict';
import { assertText } from '../assertions';
import type { World } from '../driver';
import { eventually } from '../eventually';
import { signUp } from '../screens/account';
import { buildPlan, chooseCourse, readAllPlannedMin } from '../screens/planning';
import { storedPlan } from '../stored';
import { toElapsed, toMinutes } from '../westernStates';

/** A 28:00 plan from the race's full results. The bundled catalog condenses them a little. */
const KNOWN_ARRIVALS = [
  { seq: 4, name: 'Robinson Flat', elapsed: '7:26' },
  { seq: 11, name: 'Foresthill', elapsed: '16:19' },
  { seq: 15, name: 'Rucky Chucky', elapsed: '21:08' },
];
const CONDENSING_ERROR_MIN = 3;

export async function emptyStart({ device }: World) {
  await signUp(device);

  await assertText(device, 'screen.title', 'My Plans');
  await assertText(device, 'plans.empty', 'No plans yet');
  await assertText(device, 'plans.build', 'Build a plan');
}

export async function planFromFinishTime({ device }: World) {
  await signUp(device);
  await buildPlan(device, '28:00');

  const arrivalsMin = await readAllPlannedMin(device);
  assert.ok(arrivalsMin.every((minutes, index) => minutes > (arrivalsMin[index - 1] ?? 0)));
  for (const { seq, name, elapsed } of KNOWN_ARRIVALS) {
    await assertText(device, `plan.row.${seq}.name`, name);
    const errorMin = Math.abs(arrivalsMin[seq - 1]! - toMinutes(elapsed));
    assert.ok(errorMin <= CONDENSING_ERROR_MIN, `${name} is ${errorMin} min from ${elapsed}`);
  }
  await assertText(device, 'plan.row.21.name', 'Finish');
  await assertText(device, 'plan.row.21.elapsed', '28:00');
  await assertText(device, 'plan.row.21.clock', 'Sun 09:00');
  await assertText(device, 'plan.summary.distance', '100.2 mi');
  await assertText(device, 'plan.summary.gain', /^\+17,04\d ft$/);
  // 16:48 over 100 miles exactly; this course is 100.2.
  await assertText(device, 'plan.summary.pace', '16:46/mi');
}

export async function planFromPercentile({ device }: World) {
  const medianFinish = '26:40';
  await signUp(device);
  await chooseCourse(device);

  await device.tap('build.mode.percentile');
  await device.type('build.target', '10');
  await assertText(device, 'build.finish', '19:41');
  await device.type('build.target', '50');
  await assertText(device, 'build.finish', medianFinish);

  await device.tap('build.generate');
  await assertText(device, 'plan.finish', medianFinish);
}

export async function splitEdit(world: World) {
  const { device } = world;
  const email = await signUp(device);
  await buildPlan(device, '28:00');
  await assertText(device, 'plan.version', 'Version 1');
  const beforeMin = await readAllPlannedMin(device);

  await device.tap('plan.edit');
  await device.type('edit.row.3.segment', toElapsed(beforeMin[2]! - beforeMin[1]! + 15));
  await assertText(device, 'edit.finish', '28:15');
  await device.tap('edit.save');

  await assertText(device, 'plan.version', 'Version 2');
  await assertText(device, 'plan.finish', '28:15');
  const shiftedMin = beforeMin.map((minutes, index) => (index < 2 ? minutes : minutes + 15));
  await eventually(async () => assert.deepEqual(await readAllPlannedMin(device), shiftedMin));
  await eventually(async () => assert.equal((await storedPlan(world, email)).version, 2));
}
