import { edit } from '../support/commands';
import { changePlan, runRace, savePlan } from '../support/serverPlans';
import { findAccessFaults } from './support/axe';
import { expect, test } from './support/fixtures';

test('an offline edit that meets another shows both versions, and both can be kept', async ({
  runner,
  user,
  page,
}) => {
  const plan = await savePlan(user);
  await runner.installSite(`/plan/${plan.id}`);
  await runner.tap('plan.edit');
  await runner.setConnected(false);
  await runner.type('edit.row.1.segment', '4:00');
  await runner.tap('edit.save');
  await expect(runner.find('sync.banner')).toHaveText('1 change queued');

  await changePlan(user, plan.id, edit(plan, { name: 'Silver buckle' }));
  await runner.setConnected(true);
  await runner.tap('sync.attention');
  await expect(runner.find('changes.difference')).toHaveText([
    /Name.*28:00 plan.*Silver buckle/,
    /Finish time.*28:00/,
    /Lyon Ridge.*Segment time.*4:00/,
  ]);
  expect(await findAccessFaults(page)).toEqual([]);

  await runner.tap('changes.saveAsCopy');
  await runner.waitFor('changes.empty');
  await page.goto('/');
  await expect(runner.find('plans.row.name')).toHaveText(['28:00 plan (copy)', 'Silver buckle']);
});

test('a check-in for a race returned to draft elsewhere stays in sight until resumed', async ({
  runner,
  user,
  page,
}) => {
  const plan = await runRace(user, await savePlan(user), {
    stationCount: 0,
    minutesSinceLast: 160,
  });
  await runner.installSite(`/plan/${plan.id}/live`);
  await runner.waitFor('live.arrived');
  await runner.setConnected(false);
  await runner.tap('live.arrived');
  await expect(runner.find('sync.banner')).toHaveText('1 queued');

  await changePlan(user, plan.id, { type: 'race.return_to_draft', seen_record_ids: [] });
  await runner.setConnected(true);
  await runner.tap('sync.attention');
  await expect(runner.find('changes.command')).toContainText('Arrived at Lyon Ridge');
  await runner.tap('changes.retry');
  await runner.waitFor('changes.empty');
  await page.goto(`/plan/${plan.id}/live`);
  await expect(runner.find('race.row.1.actual')).toHaveText(/\d\d:\d\d/);
});
