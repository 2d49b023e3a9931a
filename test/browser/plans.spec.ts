import { contentOf } from '@pace/core/plan/create';
import type { Locator } from '@playwright/test';
import { changePlan, runRace, savePlan, UTMB, WESTERN_STATES } from '../support/serverPlans';
import { findAccessFaults } from './support/axe';
import { DESKTOP } from './support/device';
import { expect, test } from './support/fixtures';

async function swipeLeft(row: Locator) {
  const { mouse } = row.page();
  const { x, y, width } = (await row.boundingBox())!;
  await mouse.move(x + width - 60, y + 30);
  await mouse.down();
  await mouse.move(x + 60, y + 30, { steps: 5 });
  await mouse.up();
}

test('My Plans leads with the live race, and deletes any other plan after asking', async ({
  runner,
  user,
}) => {
  const { page, find, tap } = runner;
  const dropped = await savePlan(user, { ...UTMB, name: 'Last year' });
  await runRace(user, dropped, { stationCount: 3, outcome: 'dnf' });
  await runRace(user, await savePlan(user, { ...UTMB, name: 'Today' }), { stationCount: 1 });
  await savePlan(user, { ...WESTERN_STATES, name: '<b>x</b>' });
  await page.goto('/');
  await runner.waitFor('live.arrived');
  await tap('screen.back');

  await expect(find('plans.row.name')).toHaveText(['Today', '<b>x</b>']);
  await expect(find('plans.delete')).toHaveCount(1);

  await swipeLeft(find('plans.row').last());
  await tap('confirm.no');
  await expect(find('plans.row')).toHaveCount(2);
  await tap('plans.delete');
  await tap('confirm.yes');
  await expect(find('plans.row.name')).toHaveText(['Today']);

  await tap('plans.filter.results');
  await expect(find('plans.row.time')).toHaveText(['DNF']);
  await tap('plans.row');
  await expect(find('result.time')).toContainText('DNF');
  await tap('result.menu');
  await tap('result.menu.plan');
  await expect(find('plan.edit')).toBeDisabled();
  await expect(find('plan.openResult')).toBeVisible();
});

test('a long list keeps its place under an open plan, and works by keyboard', async ({
  runner,
  user,
}) => {
  const { page, find, tap } = runner;
  for (let number = 1; number <= 30; number++) {
    await savePlan(user, { ...WESTERN_STATES, name: `Plan ${number}` });
  }
  await page.goto('/');
  const list = find('plans.screen.scroll');
  await expect.poll(() => list.evaluate(({ scrollHeight }) => scrollHeight)).toBeGreaterThan(3500);
  await list.evaluate((element) => (element.scrollTop = 1500));
  await runner.tapText('Plan 16');
  await runner.waitFor('plan.summary');
  expect(await page.getByTestId('plans.row').count()).toBeLessThan(20);
  await tap('screen.back');
  await expect(find('plans.row').filter({ hasText: 'Plan 16' })).toBeInViewport();

  await find('plans.row').filter({ hasText: 'Plan 16' }).focus();
  for (let number = 15; number >= 8; number--) {
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus').getByTestId('plans.row.name')).toHaveText(`Plan ${number}`);
  }
  await page.keyboard.press('Enter');
  await expect(find('screen.title')).toHaveText('Plan 8');
});

test('arrivals follow each keystroke, and leaving asks before an edit is lost', async ({
  runner,
  user,
}) => {
  const { page, find, tap, type, read } = runner;
  const plan = await savePlan(user);
  await page.goto(`/plan/${plan.id}`);
  const secondArrival = await read('plan.row.2.elapsed');
  await tap('plan.edit');

  await type('edit.row.3.segment', '25:61');
  await tap('edit.save');
  await expect(find('edit.row.3.warning')).toContainText('from 00 to 59');
  await expect(find('edit.row.3.segment')).toHaveValue('25:61');

  const thirdMin = plan.splits[2]!.planned_elapsed_min - plan.splits[1]!.planned_elapsed_min;
  await type('edit.row.3.segment', `${thirdMin + 135}m`);
  await expect(find('edit.finish')).toHaveText('30:15');
  await expect(find('edit.row.2.elapsed')).toHaveText(secondArrival);
  await expect(find('edit.row.21.warning')).toHaveText('15 min over cutoff');
  expect(await findAccessFaults(page)).toEqual([]);

  await page.goBack();
  await tap('confirm.no');
  await tap('edit.rescale');
  await type('rescale.target', '30.5');
  await tap('rescale.target.suggestion');
  await tap('rescale.apply');
  await tap('edit.save');
  await expect(find('plan.finish')).toHaveText('30:30');
  await expect(find('plan.version')).toHaveText('Version 2');
  await expect(find('plan.row.21')).toContainText('30 min over cutoff');

  await tap('plan.edit');
  await type('edit.row.1.segment', '100');
  await tap('screen.back');
  await tap('confirm.yes');
  await expect(find('plan.finish')).toHaveText('30:30');
});

test('an edit that another device overtook is kept for the runner to choose', async ({
  runner,
  user,
}) => {
  const { page, find, tap, type } = runner;
  const plan = await savePlan(user);
  await page.goto(`/plan/${plan.id}/edit`);
  await type('edit.row.1.segment', '300');
  const content = contentOf({ ...plan, name: 'Renamed elsewhere' });
  await changePlan(user, plan.id, { type: 'plan.edit', base_edit_id: plan.edit_id, content });
  await expect(find('screen.subtitle')).toHaveText('Renamed elsewhere');
  await expect(find('edit.row.1.elapsed')).toHaveText('3:00');
  await tap('edit.save');
  await expect(find('sync.attention')).toContainText('1 change not saved');
});

test('while live, only the rest of the plan is rescaled', async ({ runner, user }) => {
  const { page, find, tap, type, read } = runner;
  const plan = await runRace(user, await savePlan(user), { stationCount: 4, paceRatio: 1.1 });
  await page.goto(`/plan/${plan.id}`);
  const behind = await read('plan.row.4.elapsed');
  await tap('plan.edit');
  await tap('edit.rescale');
  await expect(find('edit.row.4.segment')).toHaveCount(0);
  await type('rescale.target', '2930');
  await page.keyboard.press('Enter');
  await tap('edit.save');
  await expect(find('plan.finish')).toHaveText('29:30');
  await expect(find('plan.row.4.elapsed')).toHaveText(behind);
});

test('stations take notes, marks and stops, and no arrival moves', async ({ runner, user }) => {
  const { page, find, tap, type } = runner;
  await page.setViewportSize(DESKTOP);
  await page.goto(`/plan/${(await savePlan(user)).id}`);
  await expect(find('plan.sunset')).toHaveText(/Sunset Sat\s20:\d\d · .+ last station before dark/);
  await tap('plan.row.4.open');
  await type('station.stop', '10');
  await type('station.note', 'Ice bandana');
  const leaveBy = await runner.read('station.leaveBy');
  await tap('station.next');
  await tap('station.crew');
  await type('station.drive', '115');
  await tap('station.save');

  await expect(find('plan.row.4')).toContainText(`Leave by ${leaveBy}`);
  await expect(find('plan.row.4')).toContainText('Ice bandana');
  await expect(find('plan.row.5')).toContainText(/Crew.*1\sh\s15\smin drive/);
  await expect(find('plan.finish')).toHaveText('28:00');
});

test('a copy is renamed, moved to the night the clocks go back, and compared', async ({
  runner,
  user,
}) => {
  const { page, find, tap, type } = runner;
  await savePlan(user, UTMB);
  await savePlan(user, { ...WESTERN_STATES, targetMin: 24 * 60, name: 'Silver buckle' });
  await page.goto(`/plan/${(await savePlan(user)).id}`);
  await tap('plan.more');
  await tap('plan.duplicate');
  await expect(find('screen.title')).toHaveText('28:00 plan (copy)');

  await tap('plan.more');
  await tap('plan.rename');
  await type('rename.name', ' ');
  await tap('rename.save');
  await expect(find('rename.name.error')).toHaveText('Type a name for the plan.');
  await type('rename.name', 'November');
  await tap('rename.save');

  await tap('plan.more');
  await tap('plan.schedule');
  await type('schedule.date', '1 Oct 2027');
  await tap('schedule.date.calendar');
  await tap('calendar.next');
  await tap('calendar.2027-11-06');
  await type('schedule.gun', '25:61');
  await expect(find('schedule.gun.error')).toHaveText('Type a time from 00:00 to 23:59.');
  await type('schedule.gun', '500');
  await tap('schedule.save');
  await expect(find('plan.summary.clock')).toHaveText('Sun 08:00');

  await tap('plan.more');
  await tap('plan.compare');
  await expect(find('compare.A.name')).toHaveText('Silver buckle');
  await expect(find('compare.C.finish')).toHaveText('28:00');
  await tap('compare.pick');
  await find('compare.option').filter({ hasText: '28:00 plan' }).click();
  await expect(page).toHaveURL(/with=/);
  await page.reload();
  await expect(find('compare.B.name')).toHaveText('November');
  await expect(find('compare.C.name')).toHaveCount(0);
});
