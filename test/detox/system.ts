import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { device } from 'detox';
import { readSettings } from '../../apps/mobile/scripts/settings';
import { SERVER_URL } from './address';

const { appId } = readSettings({ SERVER_URL });

const run = async (program: string, ...args: string[]) =>
  (await promisify(execFile)(program, args)).stdout;
const adb = (...command: string[]) => run('adb', '-s', device.id, 'exec-out', ...command);
const findCsv = (names: string[]) =>
  names.find((name) => name.endsWith('.csv')) ?? assert.fail('No file was shared');

const simulator = {
  // A simulator has no radio of its own, and keeps the Mac's time.
  setAirplaneMode: async (_isOn: boolean) => {},
  nowMs: async () => Date.now(),
  async readSharedCsv() {
    const container = await run('xcrun', 'simctl', 'get_app_container', device.id, appId, 'data');
    const folder = join(container.trim(), 'tmp');
    const fileName = findCsv(await readdir(folder));
    return { fileName, text: await readFile(join(folder, fileName), 'utf8') };
  },
};

const emulator: typeof simulator = {
  async setAirplaneMode(isOn) {
    await adb('cmd', 'connectivity', 'airplane-mode', isOn ? 'enable' : 'disable');
  },
  nowMs: async () => Math.floor(Number(await adb('echo $EPOCHREALTIME')) * 1000),
  async readSharedCsv() {
    const folder = `/data/data/${appId}/cache/Download`;
    const fileName = findCsv((await adb('su', '0', 'ls', folder)).split(/\s+/));
    return { fileName, text: await adb('su', '0', 'cat', `${folder}/${fileName}`) };
  },
};

/** What Detox has no call for. The files are where react-native-share leaves them. */
export const system = () => (device.getPlatform() === 'ios' ? simulator : emulator);
