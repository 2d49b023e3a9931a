import type { TestServer } from '../support/server';
import { goLiveNow } from '../acceptance/screens/liveRace';
import { buildPlan, readAllPlannedMin } from '../acceptance/screens/planning';
import { dayAndClock, MINUTE_MS, STATION_SEQS } from '../acceptance/westernStates';
import { runRace, savePlan } from '../support/serverPlans';
import { expect, test } from './support/fixtures';
import { createProfile } from './support/profile';
import type { Tab } from './support/tab';

function storedCheckIns({ db }: TestServer, ownerId: string) {
  return db
    .selectFrom('check_ins')
    .innerJoin('plans', 'plans.id', 'plan_id')
    .select(['station_id', 'arrived_at', 'created_offline', 'status'])
    .where('owner_id', '=', ownerId)
    .orderBy('arrived_at')
    .execute();
}

async function storedTimes(server: TestServer, ownerId: string) {
  const checkIns = await storedCheckIns(server, ownerId);
  return checkIns.map(({ arrived_at }) => dayAndClock(new Date(arrived_at).getTime()));
}

/** Returns the time that the station's row then shows. */
async function arrive(tab: Tab, seq: number) {
  await tab.page.bringToFront();
  await tab.tap('live.arrived');
  await expect(tab.find(`race.row.${seq}.actual.detail`)).toHaveText(/ahead|behind|on plan/);
  return tab.read(`race.row.${seq}.actual`);
}

test('a whole race with no network and a restart midway syncs exactly once', async ({
  openDevice,
  server,
  user,
}) => {
  const profile = await createProfile();
  let phone = await openDevice({}, profile);
  await phone.signIn(user);
  await phone.installSite('/');
  await phone.setConnected(false);
  await buildPlan(phone, '28:00');
  const plannedMin = await readAllPlannedMin(phone);
  await goLiveNow(phone);
  const startMs = await phone.nowMs();

  const shownTimes: string[] = [];
  for (const seq of STATION_SEQS) {
    if (seq === 12) {
      await phone.close();
      phone = await openDevice({ offline: true }, profile);
      await phone.page.goto('/');
      await expect(phone.find('live.next')).toHaveText('Dardanelles (Cal-1)');
    }
    await phone.passTime(startMs + plannedMin[seq - 1]! * MINUTE_MS - (await phone.nowMs()));
    shownTimes.push(await arrive(phone, seq));
  }
  await phone.tap('live.finish');
  await expect(phone.find('result.time')).toHaveText(/^28:0[01]$/);
  await expect(phone.find('sync.banner')).toHaveText('21 queued');
  expect(await storedCheckIns(server, user.id)).toEqual([]);

  await phone.setConnected(true);
  await phone.waitUntilGone('sync.banner');
  await expect.poll(() => storedTimes(server, user.id)).toEqual(shownTimes);
  const stored = await storedCheckIns(server, user.id);
  for (const row of stored)
    expect(row).toMatchObject({ created_offline: true, status: 'completed' });
  await phone.close();
  await profile.remove();
});

test('tabs open at once lose nothing, also when the leading one closes', async ({
  runner,
  server,
  user,
}) => {
  const plan = await runRace(user, await savePlan(user), {
    stationCount: 0,
    minutesSinceLast: 150,
  });
  const passAnHour = () => runner.passTime(60 * MINUTE_MS);
  const tabs = await Promise.all([runner.openTab('/'), runner.openTab('/'), runner.openTab('/')]);
  const [first, second, third] = tabs;
  for (const tab of tabs) await tab.waitFor('live.arrived');
  await runner.setConnected(false);

  const shownTimes = [await arrive(first, 1)];
  await expect(second.find('live.next')).toHaveText('Red Star Ridge');
  await passAnHour();
  shownTimes.push(await arrive(second, 2));
  await expect(first.find('sync.banner')).toHaveText('2 queued');
  await passAnHour();
  shownTimes.push(await arrive(first, 3));
  await first.page.close();
  await expect(second.find('live.next')).toHaveText('Robinson Flat');
  await passAnHour();
  shownTimes.push(await arrive(second, 4));

  await expect(third.find('sync.banner')).toHaveText('4 queued');

  // Both of the remaining tabs now race to send the same queue.
  await runner.setConnected(true);
  for (const tab of [second, third]) await tab.waitUntilGone('sync.banner');
  await expect.poll(() => storedTimes(server, user.id)).toEqual(shownTimes);
  const stored = await storedCheckIns(server, user.id);
  expect(stored.map(({ station_id }) => station_id)).toEqual(
    plan.course.stations.slice(0, 4).map(({ id }) => id),
  );
});
