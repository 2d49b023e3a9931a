import assert from 'node:assert/strict';
import type { World } from '../driver';
import { signUp } from '../screens/account';
import { runToTheFinish } from '../screens/liveRace';
import { buildPlan } from '../screens/planning';
import { COURSE, dayAndClock, MINUTE_MS, toElapsed, toMinutes } from '../westernStates';

const HEADER =
  'station,cum_distance,seg_gain,planned_clock,planned_elapsed,seg_pace,actual_clock,delta';

export async function csvExport({ device }: World) {
  await signUp(device);
  await buildPlan(device);
  const planned = await device.read('plan.row.1.elapsed');
  const pace = (await device.read('plan.row.1.pace')).replace('/mi', '');
  const startMs = await runToTheFinish(device);
  await device.tap('live.finish');
  const finishTime = await device.read('result.time');

  await device.tap('result.export');
  await device.tap('export.format.csv');
  const { fileName, text } = await device.catchFile(() => device.tap('export.submit'));

  const clock = (elapsed: string) => dayAndClock(startMs + toMinutes(elapsed) * MINUTE_MS);
  const times = (plan: string, planPace: string, actual: string) =>
    `${clock(plan)},${plan},${planPace},${clock(actual)},-${toElapsed(toMinutes(plan) - toMinutes(actual))}`;
  const [header, ...lines] = text.trim().split('\r\n');
  assert.match(fileName, /western-states.*mi.*\.csv$/i);
  assert.equal(header, HEADER);
  assert.equal(lines.length, COURSE.stationCount + 1);
  assert.equal(lines[0], `Lyon Ridge,10.3,2933,${times(planned, pace, '2:00')}`);
  assert.match(lines[1]!, /^Red Star Ridge,15\.8,.*,,$/);
  assert.match(lines.at(-2)!, /^Finish,100\.2,/);
  assert.equal(lines.at(-1), `Total,100.2,17041,${times('28:00', '16:46', finishTime)}`);
}
