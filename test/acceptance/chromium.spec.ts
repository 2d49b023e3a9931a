import { test } from '../browser/support/fixtures';
import { browserWorld } from '../browser/support/world';
import { checks } from './checks';

for (const { title, run } of checks) {
  test(title, async ({ openDevice, server }) => run(await browserWorld(openDevice, server)));
}
