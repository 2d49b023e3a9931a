import { findAccessFaults } from './support/axe';
import { expect, test } from './support/fixtures';

test('a runner finds a race, tries targets, and saves offline what was previewed', async ({
  runner,
}) => {
  const { page, find, tap, type, read } = runner;
  await runner.installSite('/races');
  await tap('races.course.vermont-100');
  await runner.waitFor('build.finish');
  await page.goBack();
  await expect(find('races.course.vermont-100')).toBeInViewport();
  await type('races.search', 'cote dazur');
  await expect(find('races.race')).toHaveText([/^Nice Côte d'Azur.*2026.*16 stations/]);
  await tap('races.filter.50K');
  await expect(find('races.empty')).toBeVisible();
  await tap('races.filter.100 mi');
  await type('races.search', 'western');
  await tap('races.course.western-states-100');

  await expect(find('build.credit')).toContainText('2,780 finishers');
  await expect(page.getByText('check the date')).toBeVisible();
  await type('build.target', '2');
  await expect(find('build.finish')).toHaveText('–');
  await expect(find('build.target.error')).toBeHidden();
  await type('build.target', '30:01');
  await expect(find('build.target.error')).toContainText('from 14:09 to 30:00');
  await type('build.target', '28.5');
  await tap('build.target.suggestion');
  await expect(find('build.row.21.elapsed')).toHaveText('28:30');

  const previewed = await read('build.row.11.elapsed');
  await runner.setConnected(false);
  await tap('build.generate');
  await expect(find('plan.row.11.elapsed')).toHaveText(previewed);
  await tap('screen.back');
  await expect(find('plans.row')).toHaveCount(1);
});

test('an unknown date and start are asked for, and a thin field is warned of', async ({
  runner,
}) => {
  const { page, find, tap, type } = runner;
  await page.goto('/races/oxfam-trailwalker-hk');
  await type('build.target', '11:43');
  await expect(find('build.warning')).toContainText('uses all finishers');
  await tap('build.generate');
  await expect(find('build.date.error')).toBeVisible();
  await expect(find('build.start.error')).toBeVisible();
  expect(await findAccessFaults(page)).toEqual([]);

  await type('build.date', '19 Nov 2027');
  await type('build.start', '0800');
  await tap('build.generate');
  await expect(find('plan.finish')).toHaveText('11:43');
});

test('a deactivated race takes no new plan and leaves the list', async ({ runner, server }) => {
  const setActive = (active: boolean) =>
    server.db.updateTable('races').set({ active }).where('name', '=', 'Kullamannen').execute();
  await setActive(false);
  await runner.page.goto('/races/kullamannen-100k');
  await runner.waitFor('build.inactive');
  await runner.tapText('Choose a race');
  await runner.type('races.search', 'kullamannen');
  await expect(runner.find('races.empty')).toBeVisible();
  await setActive(true);
});
