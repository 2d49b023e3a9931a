import type { PlanChange } from '@pace/core/sync/commands';
import { countingArrival } from '@pace/core/sync/records';
import { expect, test } from 'vitest';
import { arrive, raceTime, start, stationId } from '../support/commands';
import { createFollowerDevice, openFollowerApp } from '../support/followerApp';
import { sharePlan, type SharedPlan } from '../support/sharing';
import { useSyncFixture } from '../support/syncFixture';

const fixture = useSyncFixture();
const readView = async ({ code }: SharedPlan) =>
  (await fixture.server.call('GET', `/shares/${code}`)).body.view;

async function openCrew(
  { secret, plan }: SharedPlan,
  device = createFollowerDevice(fixture.server.url),
) {
  const app = openFollowerApp(device.openPlatform());
  const shownDesk = app.show(app.client.crew.deskAtom(secret));
  await expect.poll(shownDesk.state).toBe('ready');
  const desk = shownDesk.value()!;
  const local = app.show(desk.plans.planAtom(plan.id));
  return {
    ...app,
    device,
    desk,
    plan: () => local.value()?.plan,
    queuedCount: () => app.client.store.get(desk.sync.statusAtom).queuedCount,
    refused: () => app.client.store.get(desk.sync.refusedAtom).flatMap(({ commands }) => commands),
    async record(...changes: PlanChange[]) {
      await expect.poll(local.state).toBe('ready');
      for (const change of changes) await desk.plans.change(plan.id, change);
    },
  };
}

test('times recorded with no signal survive a restart, and are sent once without being opened', async () => {
  const shared = await sharePlan(fixture.user);
  const crew = await openCrew(shared);
  const { device } = crew;
  device.network.setConnected(false);
  await crew.record(start(), arrive(2, 480));
  await crew.client.crew.setName('Ana');
  await crew.close();

  const reopened = await openCrew(shared, device);
  await expect.poll(reopened.queuedCount).toBe(2);
  await expect.poll(() => reopened.plan()?.check_ins).toHaveLength(1);
  await reopened.close();

  device.network.setConnected(true);
  openFollowerApp(device.openPlatform());
  await expect
    .poll(async () => (await readView(shared)).plan.check_ins)
    .toMatchObject([
      { arrived_at: raceTime(480), created_offline: true, recorded_by: { name: 'Ana' } },
    ]);
});

test.each([
  ['within 15 minutes, the runner’s counts', 490, 'runner'],
  ['further apart, the earlier counts', 560, 'crew'],
])('of two records of one station %s, and both are kept', async (_, runnerMin, role) => {
  const shared = await sharePlan(fixture.user, start());
  const crew = await openCrew(shared);
  await crew.record(arrive(2, 480));
  await shared.change(arrive(2, runnerMin));
  await expect.poll(() => crew.plan()?.check_ins).toHaveLength(2);
  expect(countingArrival(crew.plan()!, stationId(2))?.record.recorded_by.role).toBe(role);
});

test('a device may correct its own time after a restart, and not another’s', async () => {
  const shared = await sharePlan(fixture.user, start());
  const [ana, ben] = [await openCrew(shared), await openCrew(shared)];
  await ana.record(arrive(2, 480));
  await expect.poll(() => ben.plan()?.check_ins).toHaveLength(1);
  await ana.close();
  const correction = arrive(2, 470, ben.plan()!.check_ins[0]!.id);
  await expect(ben.record(correction)).rejects.toThrow(/only its own entries/);
  await (await openCrew(shared, ana.device)).record(correction);
  await expect.poll(() => ben.plan()?.check_ins).toMatchObject([{ arrived_at: raceTime(470) }]);
});

test('late news from the feed does not hide a time that was just sent', async () => {
  const shared = await sharePlan(fixture.user, start());
  const lateNews = await readView(shared);
  const crew = await openCrew(shared);
  await crew.record(arrive(2, 480));
  await expect.poll(crew.queuedCount).toBe(0);
  crew.device.network.setConnected(false);
  crew.desk.hear(lateNews);
  await crew.record(arrive(4, 1140));
  expect(crew.plan()?.check_ins).toHaveLength(2);
});

test('times under a link that is then revoked are not written, and stay on the device until it leaves', async () => {
  const shared = await sharePlan(fixture.user, start());
  const crew = await openCrew(shared);
  crew.device.network.setConnected(false);
  await crew.record(arrive(2, 480));
  await shared.revoke('crew');
  crew.device.network.setConnected(true);
  await expect.poll(crew.refused).toHaveLength(1);
  await crew.close();

  const { refused, plan, client, showList } = await openCrew(shared, crew.device);
  await expect.poll(refused).toMatchObject([{ at: raceTime(480) }]);
  await expect.poll(plan).toBeUndefined();
  expect((await readView(shared)).plan.check_ins).toEqual([]);

  expect(await client.crew.countUnsent(shared.secret)).toBe(1);
  await client.crew.leave(shared.secret);
  await expect.poll(showList()).toEqual([]);
});
