import type { Device } from '../driver';
import { COURSE, isInRepeatedHour, MINUTE_MS, typedClock } from '../westernStates';

/** Fills in and sends the open time form. */
export async function submitTime(device: Device, epochMs: number) {
  await device.type('moment.time', typedClock(epochMs));
  if (isInRepeatedHour(epochMs)) {
    await device.tap(`moment.day.${new Date(epochMs - (epochMs % MINUTE_MS)).toISOString()}`);
  }
  await device.tap('moment.save');
}

/** From Plan Detail to Live Race. */
export async function goLiveNow(device: Device) {
  await device.tap('plan.goLive');
  await device.tap('start.now');
  await device.waitFor('live.arrived');
}

/** The same, with a start in the past, so that no check has to run for hours. Returns the start. */
export async function goLiveSince(device: Device, minutesAgo: number) {
  const startMs = (Math.floor((await device.nowMs()) / MINUTE_MS) - minutesAgo) * MINUTE_MS;
  await device.tap('plan.goLive');
  await device.tap('start.other');
  await submitTime(device, startMs);
  await device.waitFor('live.arrived');
  return startMs;
}

export async function enterArrival(device: Device, seq: number, epochMs: number) {
  await device.longPress('live.arrived');
  await device.tap('manual.pickStation');
  await device.tap(`manual.station.${seq}`);
  await submitTime(device, epochMs);
  await device.waitUntilGone('moment.save');
}

/**
 * From Plan Detail to a check-in at the finish after about 20:00, by way of station 1 at 2:00 and
 * the last station at 19:40. Returns the start.
 */
export async function runToTheFinish(device: Device) {
  const startMs = await goLiveSince(device, 1200);
  await enterArrival(device, 1, startMs + 120 * MINUTE_MS);
  await enterArrival(device, COURSE.stationCount - 1, startMs + 1180 * MINUTE_MS);
  await device.tap('live.arrived');
  await device.waitFor('live.finish');
  return startMs;
}
