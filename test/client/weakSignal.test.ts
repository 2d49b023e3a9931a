import type { PlanChange } from '@pace/core/sync/commands';
import { expect, test } from 'vitest';
import { arrive, DNF, edit, FINISH, start } from '../support/commands';
import { useSyncFixture } from '../support/syncFixture';

const fixture = useSyncFixture();

/** What is left of 2 kB after a browser's headers. */
const LARGEST_BODY_CHARS = 1200;
const EVERY_ARRIVAL = [1, 2, 3, 4, 5, 6].map((seq) => arrive(seq, 200 * seq));

const slowDown = (plan) =>
  edit(plan, {
    splits: plan.splits.map((split) => ({
      ...split,
      planned_elapsed_min: split.planned_elapsed_min + 30,
    })),
  });

async function phoneWithPlan(synced: PlanChange[]) {
  const phone = await fixture.openDevice();
  const planId = await phone.addPlan();
  for (const change of synced) await phone.plans.change(planId, change);
  await phone.sent();
  phone.network.setConnected(false);
  return {
    phone,
    async queue(...changes) {
      for (const change of changes) await phone.plans.change(planId, change);
    },
    findSignal(largestBodyChars = Infinity) {
      phone.network.intercept((url, init) =>
        String(init.body).length > largestBodyChars
          ? Promise.reject(new TypeError('Network request failed'))
          : fetch(url, init),
      );
      phone.network.setConnected(true);
    },
    async onServer() {
      const plans = [{ id: planId, tag: null }];
      const { body } = await fixture.user.call('POST', '/sync/pull', { plans });
      const { status, version, check_ins } = body.changes[0].current.plan;
      return { status, version, checkInCount: check_ins.length };
    },
  };
}

test.each([
  ['during the race', [start()], [slowDown]],
  ['just before the start', [], [slowDown, start()]],
])('check-ins pass an edit made %s that is too large for the signal', async (_, synced, first) => {
  const { phone, queue, findSignal, onServer } = await phoneWithPlan(synced);
  await queue(...first, ...EVERY_ARRIVAL, FINISH);
  findSignal(LARGEST_BODY_CHARS);
  await expect.poll(onServer).toEqual({ status: 'live', version: 1, checkInCount: 6 });

  findSignal();
  await phone.sent();
  expect(await onServer()).toEqual({ status: 'completed', version: 2, checkInCount: 6 });
  expect(phone.refused()).toEqual([]);
});

test('a race that was finished out of signal still leaves in small requests', async () => {
  const { queue, findSignal, onServer } = await phoneWithPlan([start()]);
  await queue(...EVERY_ARRIVAL, FINISH);
  findSignal(LARGEST_BODY_CHARS);
  await expect.poll(onServer).toEqual({ status: 'completed', version: 1, checkInCount: 6 });
});

test('an edit does not wait for a later start that is held', async () => {
  const { phone, queue, findSignal, onServer } = await phoneWithPlan([]);
  const website = await fixture.openDevice();
  const otherPlanId = await website.addPlan();
  await website.plans.change(otherPlanId, start());
  await website.sent();

  await queue(slowDown, start(), arrive(1, 200));
  findSignal();
  await expect.poll(phone.status).toMatchObject({ queues: [{ isHeld: true, commandCount: 2 }] });
  expect(await onServer()).toEqual({ status: 'draft', version: 2, checkInCount: 0 });

  await website.plans.change(otherPlanId, DNF);
  await expect.poll(onServer).toEqual({ status: 'live', version: 2, checkInCount: 1 });
});
