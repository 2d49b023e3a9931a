import { purgeDeletedPlans } from '@pace/server/sync/purge';
import { describe, expect, test } from 'vitest';
import {
  arrive,
  DELETE_DRAFT,
  DNF,
  edit,
  FINISH,
  raceTime,
  remove,
  start,
} from '../support/commands';
import { useSyncFixture } from '../support/syncFixture';

const fixture = useSyncFixture();

/** Both have the plan, and the phone has just lost its signal. */
async function twoDevices(...changes) {
  const [phone, website] = [await fixture.openDevice(), await fixture.openDevice()];
  const planId = await website.addPlan();
  for (const change of changes) await website.plans.change(planId, change);
  await website.sent();
  await expect.poll(() => phone.shownPlan(planId)).toEqual(website.shownPlan(planId));
  phone.network.setConnected(false);
  async function reconnect() {
    await website.sent();
    phone.network.setConnected(true);
    await phone.sent();
    return phone.refused();
  }
  return { phone, website, planId, reconnect };
}

const rename = (name) => (plan) => edit(plan, { name });
const shownPlans = (app) => app.listedIds().map(app.shownPlan);
const arrivals = (app) =>
  shownPlans(app).map((plan) => plan?.check_ins.map(({ arrived_at }) => arrived_at));

describe('conflicting edits', () => {
  test.each([
    ['retry', ['Phone again']],
    ['discard', ['Website']],
    ['saveAsCopy', ['Phone again (copy)', 'Website']],
  ])('are one decision, and %s leaves %j', async (decision, names) => {
    const { phone, website, planId, reconnect } = await twoDevices();
    await phone.plans.change(planId, rename('Phone'));
    await phone.plans.change(planId, rename('Phone again'));
    await website.plans.change(planId, rename('Website'));
    const refused = await reconnect();
    expect(refused).toMatchObject([
      { refusal: { verdict: 'conflict' }, commands: [{ content: { name: 'Phone again' } }] },
    ]);
    expect(await phone.sync.countUnsent()).toBe(1);

    await phone.sync[decision](refused[0]);
    for (const app of [phone, website]) {
      await expect
        .poll(() =>
          shownPlans(app)
            .map((plan) => plan?.name)
            .sort(),
        )
        .toEqual(names);
    }
    expect(phone.refused()).toEqual([]);
  });

  test('include one whose screen was opened before a pull', async () => {
    const phone = await fixture.openDevice();
    const planId = await phone.addPlan();
    const opened = phone.shownPlan(planId)!;
    await phone.plans.change(planId, rename('Meanwhile'));
    await phone.plans.change(planId, edit(opened, { name: 'Slow' }));
    expect(phone.shownPlan(planId)?.name).toBe('Meanwhile');
    expect(phone.refused()).toMatchObject([{ commands: [{ content: { name: 'Slow' } }] }]);
  });
});

describe('times recorded for a race that was taken away', () => {
  const BACK_TO_DRAFT = { type: 'race.return_to_draft', seen_record_ids: [] };

  test.each([
    ['not_started', [BACK_TO_DRAFT]],
    ['plan_gone', [BACK_TO_DRAFT, DELETE_DRAFT]],
  ])('stay in sight (%s), and come back without the undone one', async (reason, changes) => {
    const { phone, website, planId, reconnect } = await twoDevices(start());
    const slip = await phone.plans.change(planId, arrive(1, 5));
    for (const seq of [1, 2, 3, 4]) await phone.plans.change(planId, arrive(seq, 200 * seq));
    await phone.plans.change(planId, remove(slip!.id));
    for (const change of changes) await website.plans.change(planId, change);
    await website.sent();
    await purgeDeletedPlans(fixture.server.db, new Date('2999-01-01'));

    const refused = await reconnect();
    expect(refused).toMatchObject([{ refusal: { reason } }]);
    expect(refused[0].commands).toHaveLength(6);
    await phone.sync.retry(refused[0]);
    await phone.sent();
    await expect.poll(() => arrivals(website)).toEqual([[200, 400, 600, 800].map(raceTime)]);
    expect(phone.refused()).toEqual([]);
  });
});

test('a first write refused for good is shown, and those behind it go through', async () => {
  const { phone, website, planId, reconnect } = await twoDevices();
  await phone.plans.change(planId, start(2));
  await phone.plans.change(planId, arrive(1, 170));
  await website.plans.change(planId, start(10));
  const [refused] = await reconnect();
  expect(refused.refusal.reason).toBe('already_started');
  await expect.poll(() => arrivals(website)).toEqual([[raceTime(170)]]);

  await phone.sync.retry(refused);
  await expect.poll(() => website.shownPlan(planId)?.started_at).toBe(raceTime(2));
});

describe('one live plan', () => {
  test('a device refuses a second', async () => {
    const phone = await fixture.openDevice();
    await phone.plans.change(await phone.addPlan(), start());
    const secondId = await phone.addPlan();
    await expect(phone.plans.change(secondId, start())).rejects.toThrow('Another race is live');
    await phone.sent();
    expect(phone.shownPlan(secondId)?.status).toBe('draft');
  });

  test('a start held on a deleted plan holds up nothing else, and later restores it', async () => {
    const { phone, website, planId } = await twoDevices();
    const firstId = await website.addPlan();
    await website.plans.change(firstId, start());
    await website.plans.change(planId, DELETE_DRAFT);
    await website.sent();
    await phone.plans.change(planId, start());
    await phone.plans.change(planId, arrive(1, 170));
    const draftId = await phone.addPlan();
    phone.network.setConnected(true);
    await expect.poll(website.listedIds).toContain(draftId);
    await phone.plans.change(planId, arrive(2, 470));

    await website.plans.change(firstId, DNF);
    await expect.poll(() => website.shownPlan(planId)?.check_ins).toHaveLength(2);
  });

  test.each(['first', 'second'])(
    'a second started offline waits until the %s ends',
    async (ending) => {
      const { phone, website, planId } = await twoDevices();
      const firstId = await website.addPlan();
      await website.plans.change(firstId, start());
      await website.sent();
      await phone.plans.change(planId, start());
      // More than one request usually carries.
      for (let min = 1; min <= 60; min++)
        await phone.plans.change(planId, arrive(Math.ceil(min / 10), min));
      phone.network.setConnected(true);
      await expect
        .poll(phone.status)
        .toMatchObject({ attentionCount: 1, queues: [{ isHeld: true, timeCount: 60 }] });
      expect(phone.shownPlan(planId)?.status).toBe('live');

      if (ending === 'first') await website.plans.change(firstId, DNF);
      else await phone.plans.change(planId, FINISH);
      await expect.poll(() => website.shownPlan(planId)?.check_ins).toHaveLength(60);
    },
  );
});

test('a refused delete that is tried again takes the plan off the list at once', async () => {
  const phone = await fixture.openDevice();
  const planId = await phone.addPlan();
  await phone.sent();
  const website = await fixture.openDevice();
  phone.network.setConnected(false);
  await phone.plans.change(planId, DELETE_DRAFT);
  await website.plans.change(planId, start());
  await website.sent();
  phone.network.setConnected(true);
  await expect.poll(phone.refused).toHaveLength(1);

  phone.network.setConnected(false);
  await phone.plans.change(planId, { type: 'race.return_to_draft', seen_record_ids: [] });
  await phone.sync.retry(phone.refused()[0]);
  expect(phone.listedIds()).toEqual([]);
});

test('a refused write restores no copy of a plan whose delete is still unsent', async () => {
  const { phone, website, planId } = await twoDevices();
  await phone.plans.change(planId, edit(phone.shownPlan(planId), { name: 'Mine' }));
  await website.plans.change(planId, edit(website.shownPlan(planId), { name: 'Theirs' }));
  await website.sent();
  phone.network.setConnected(true);
  await expect.poll(phone.refused).toHaveLength(1);

  phone.network.setConnected(false);
  await phone.plans.change(planId, DELETE_DRAFT);
  await expect(phone.sync.retry(phone.refused()[0])).rejects.toThrow('once that has been sent');
  expect(phone.listedIds()).toEqual([]);
  expect(phone.refused()).toHaveLength(1);
});
