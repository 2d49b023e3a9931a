import { DOUBLE_TAP_MS } from '@pace/core/race/taps';
import { makeLinks, runRace, savePlan } from '../support/serverPlans';
import { expect, test } from './support/fixtures';

test('a crew member with no account starts the race and records times with no signal', async ({
  user,
  openDevice,
}) => {
  const plan = await savePlan(user);
  const { code, crew_secret } = await makeLinks(user, plan);
  const [crew, follower] = [await openDevice(), await openDevice()];
  await Promise.all([
    crew.page.goto(`/crew/${crew_secret}`),
    follower.page.goto(`/follow/${code}`),
  ]);
  await expect(follower.find('dashboard.start')).toHaveText('Sat 26 Jun 05:00');

  await crew.type('crew.name', 'Ana');
  await crew.tap('crew.name.save');
  await crew.tap('crew.start');
  await crew.tap('start.now');
  await expect(follower.find('dashboard.phase')).toContainText('Live');
  await expect(crew.find('live.arrived.detail')).toHaveText('Duncan Canyon');

  await crew.setConnected(false);
  await crew.tap('crew.pickStation');
  await crew.tap('crew.station.4');
  await crew.tap('live.arrived');
  await crew.tap('live.left');
  await expect(crew.find('sync.banner')).toHaveText('2 queued');
  await crew.setConnected(true);
  await expect(follower.find('dashboard.last')).toHaveText('Robinson Flat');
  await expect(follower.find('race.row.4.run')).toContainText(/recorded by Ana.*left/);

  await test.step('a time recorded under a revoked link stays on the device', async () => {
    await crew.waitUntilGone('sync.banner');
    await crew.setConnected(false);
    await crew.passTime(DOUBLE_TAP_MS);
    await crew.tap('live.arrived');
    await user.call('DELETE', `/plans/${plan.id}/links/crew`);
    await crew.setConnected(true);
    await crew.waitFor('dashboard.notShared');
    await expect(crew.find('crew.unsent').last()).toContainText('Dusty Corners');
    await expect(follower.find('dashboard.last')).toHaveText('Robinson Flat');
  });
});

test('a dashboard reopens with no signal, and keeps nothing after a revoke', async ({
  user,
  device,
  page,
}) => {
  const plan = await runRace(user, await savePlan(user), { stationCount: 4 });
  const { code } = await makeLinks(user, plan);
  await device.installSite('/following');
  await device.type('following.code', ` ${code.toLowerCase()} `);
  await device.tap('following.submit');
  await expect(device.find('dashboard.connection')).toHaveText('Heard from the server just now');
  await expect(device.find('dashboard.checkedIn')).toContainText(/3\d\smin ago/);
  await expect(device.find('dashboard.overdue')).toHaveCount(0);

  await device.setConnected(false);
  await device.passTime(3 * 3_600_000);
  await page.reload();
  await expect(device.find('dashboard.last')).toHaveText('Robinson Flat');
  await expect(device.find('dashboard.connection')).toContainText(/^Last update .*\d\d:\d\d/);
  await expect(device.find('dashboard.overdue')).toContainText('no signal');

  await user.call('DELETE', `/plans/${plan.id}/links/follow`);
  await device.setConnected(true);
  await device.waitFor('dashboard.notShared');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Robinson Flat');
});
