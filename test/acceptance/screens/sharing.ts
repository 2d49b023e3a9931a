import { assertText } from '../assertions';
import type { Device } from '../driver';

const RUNNER_NAME = 'Zoë Marchand';

/** From Live Race to Share. Returns the new code. */
export async function shareLiveRace(device: Device) {
  await device.tap('live.share');
  await device.type('share.name', RUNNER_NAME);
  await device.tap('share.create');
  return device.read('share.code');
}

/** From the first screen of a fresh install, with no account, to the runner's dashboard. */
export async function followByCode(device: Device, code: string) {
  await device.tap('signIn.follow');
  await device.type('following.code', code);
  await device.tap('following.submit');
  await device.waitFor('dashboard');
  await assertText(device, 'screen.title', RUNNER_NAME);
  await assertText(device, 'race.row.1.name', 'Lyon Ridge');
}
