import { assertText } from '../assertions';
import type { Device } from '../driver';
import { COURSE, STATION_SEQS, toMinutes } from '../westernStates';

/** From My Plans, through Choose Race, to Build Plan. */
export async function chooseCourse(device: Device) {
  await device.tap('plans.build');
  await device.type('races.search', COURSE.name);
  await device.tap(`races.course.${COURSE.slug}`);
}

/** From My Plans to the new plan's Plan Detail. */
export async function buildPlan(device: Device, target = '28:00') {
  await chooseCourse(device);
  await device.type('build.target', target);
  await assertText(device, 'build.finish', target);
  await device.tap('build.generate');
  await assertText(device, 'plan.finish', target);
}

export async function readPlannedMin(device: Device, seq: number) {
  return toMinutes(await device.read(`plan.row.${seq}.elapsed`));
}

export async function readAllPlannedMin(device: Device) {
  const minutes: number[] = [];
  for (const seq of STATION_SEQS) minutes.push(await readPlannedMin(device, seq));
  return minutes;
}
