import { raceMemoryKey } from '@pace/client/plans/raceMemory';
import type { Page } from '@playwright/test';
import { submitTime } from '../acceptance/screens/liveRace';
import { MINUTE_MS } from '../acceptance/westernStates';
import { runRace, savePlan } from '../support/serverPlans';
import { expect, test } from './support/fixtures';

/** Keeps two taps within a bounce of each other on any machine. Returns the way to restart it. */
async function stopClock(page: Page) {
  const restart = await page.evaluateHandle(() => {
    const { now } = Date;
    const stoppedMs = now();
    Date.now = () => stoppedMs;
    return () => void (Date.now = now);
  });
  return () => restart.evaluate((run) => run());
}

test('a missed tap is moved, a stray one undone, and a skipped station filled in', async ({
  runner,
  user,
  page,
}) => {
  const plan = await savePlan(user);
  const [, second, third, fourth] = plan.splits.map((split) => split.planned_elapsed_min);
  const { started_at } = await runRace(user, plan, {
    stationCount: 2,
    paceRatio: 1,
    minutesSinceLast: fourth - second + 10,
  });
  await page.goto('/');
  await expect(runner.find('live.next')).toHaveText('Duncan Canyon');

  const restartClock = await stopClock(page);
  await runner.find('live.arrived').dblclick({ delay: 100 });
  await restartClock();
  await expect(runner.find('hint.move')).toHaveText('Move to Robinson Flat');
  await runner.tap('hint.move');
  await expect(runner.find('race.row.3.actual')).toHaveText('Skipped');
  await expect(runner.find('race.row.4.run')).toContainText('measured from Red Star Ridge');
  await runner.tap('live.left');
  await expect(runner.find('race.row.4.run')).toContainText('left');

  await runner.passTime(3 * MINUTE_MS);
  await runner.waitUntilGone('live.undo');
  await runner.tap('live.arrived');
  await expect(runner.find('live.next')).toHaveText('Dusty Corners');
  await runner.tap('live.undo');
  await expect(runner.find('live.next')).toHaveText("Miller's Defeat");

  const plannedClock = await runner.read('race.row.3.planned');
  await runner.tap('race.row.3.open');
  await runner.type('moment.time', '25:61');
  await expect(runner.find('moment.time.error')).toHaveText('Type a time from 00:00 to 23:59.');
  await expect(runner.find('moment.time')).toHaveValue('25:61');
  await submitTime(runner, Date.parse(started_at!) + third * MINUTE_MS);
  await expect(runner.find('race.row.3.actual')).toHaveText(plannedClock);
  await expect(runner.find('race.row.3.run')).toContainText(`Elapsed ${Math.floor(third / 60)}:`);
});

test('the app opens on a live race, whether it remembers it rightly or not', async ({
  runner,
  user,
  page,
}) => {
  const plan = await runRace(user, await savePlan(user), { stationCount: 1 });
  const key = `pace.quick.${raceMemoryKey(user.id)}`;
  const recall = () => page.evaluate((key) => localStorage.getItem(key), key);
  async function openRemembering(planId: string) {
    await page.evaluate(([key, id]) => localStorage.setItem(key, id), [key, planId]);
    await page.goto('/');
  }

  await page.goto('/');
  await runner.waitFor('live.arrived');
  expect(await recall()).toBe(plan.id);

  await openRemembering('a plan that is gone');
  await runner.waitFor('live.arrived');
  await expect(page.getByTestId('plans.screen')).toHaveCount(0);
  await page.goBack();
  await runner.tap('plans.openLive');
  await runner.tap('live.menu');
  await runner.tap('live.menu.dnf');
  await runner.tap('confirm.yes');
  await expect.poll(recall).toBeNull();

  await openRemembering(plan.id);
  await runner.waitFor('plans.empty');
  await expect(page).toHaveURL('/');
  expect(await recall()).toBeNull();
});

test('Back from a link stays on My Plans, though a live race loads later', async ({
  runner,
  user,
  page,
}) => {
  await runRace(user, await savePlan(user), { stationCount: 1 });
  await page.route(
    '**/sync/tags',
    async (route) => {
      await runner.waitFor('plans.screen');
      await route.continue();
    },
    { times: 1 },
  );
  await page.goto('/privacy');
  await runner.tap('screen.back');
  await runner.tap('plans.openLive');
  await expect(runner.find('live.next')).toHaveText('Red Star Ridge');
});

test('a DNF can be reopened, and a live race returned to draft', async ({ runner, user, page }) => {
  const plan = await runRace(user, await savePlan(user), { stationCount: 4 });
  await page.goto(`/plan/${plan.id}/live`);
  await runner.tap('live.menu');
  await runner.tap('live.menu.dnf');
  await runner.tap('confirm.yes');
  await expect(runner.find('result.time')).toHaveText('DNF at Robinson Flat');
  await expect(runner.find('result.percentile')).toHaveCount(0);

  await runner.tap('race.row.4.open');
  await runner.tap('times.arrival.clear');
  await runner.tap('confirm.yes');
  await expect(runner.find('result.time')).toHaveText('DNF at Duncan Canyon');

  await runner.tap('result.menu');
  await runner.tap('result.menu.reopen');
  await runner.tap('confirm.yes');
  await expect(runner.find('live.next')).toHaveText('Robinson Flat');

  await runner.tap('live.menu');
  await runner.tap('live.menu.draft');
  await expect(runner.find('confirm.message')).toContainText('3 recorded times');
  await runner.tap('confirm.yes');
  await expect(page).toHaveURL(`/plan/${plan.id}`);
});

test('on the smallest phone Arrived stays in reach, and a bounce on Left undoes nothing', async ({
  runner,
  user,
  page,
}) => {
  const plan = await runRace(user, await savePlan(user), { stationCount: 3, minutesSinceLast: 5 });
  await page.setViewportSize({ width: 320, height: 460 });
  await page.goto(`/plan/${plan.id}/live`);
  await runner.waitFor('live.showFinishRecord');
  await runner.setConnected(false);
  await runner.tap('live.arrived');
  await runner.waitFor('hint.keep');
  await expect(runner.find('live.arrived')).toBeInViewport({ ratio: 1 });
  await runner.tap('hint.keep');

  const place = await runner.find('live.left').boundingBox();
  await runner.tap('live.left');
  await expect(runner.find('live.left')).toBeDisabled();
  expect(await runner.find('live.left').boundingBox()).toEqual(place);
  expect(await runner.find('live.enterTime').boundingBox()).toMatchObject({ y: place!.y });
  await expect(runner.find('live.delta')).toHaveText(/^1\u00a0h\u00a0\d+\u00a0min ahead$/);
});

test('the finish record and a new finish time are each close at hand', async ({
  runner,
  user,
  page,
}) => {
  const plan = await runRace(user, await savePlan(user), { stationCount: 4 });
  await page.goto(`/plan/${plan.id}/live`);
  await runner.waitFor('live.showFinishRecord');
  await expect(runner.find('live.finishRecord')).toHaveCount(0);
  await runner.tap('live.showFinishRecord');
  await expect(runner.find('live.finishRecord')).toContainText('finished');

  await runner.tap('live.enterTime');
  await expect(runner.find('moment.time')).toBeFocused();
  await page.keyboard.type('1245');
  await expect(runner.find('moment.time')).toHaveValue('1245');
  await runner.tap('dialog.close');

  await runner.tap('live.menu');
  await runner.tap('live.menu.rescale');
  await runner.type('rescale.target', '2930');
  await runner.tap('rescale.apply');
  await runner.tap('edit.save');
  await expect(runner.find('race.row.21.planned.detail')).toHaveText('29:30');
});
