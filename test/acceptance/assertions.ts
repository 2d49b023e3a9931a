import assert from 'node:assert/strict';
import type { Device } from './driver';
import { eventually } from './eventually';

export function assertText(device: Device, testId: string, expected: string | RegExp) {
  return eventually(async () => {
    const text = await device.read(testId);
    const isExpected = typeof expected === 'string' ? text === expected : expected.test(text);
    assert.ok(isExpected, `${testId} reads "${text}", not "${expected}"`);
  });
}
