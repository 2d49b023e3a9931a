import { printablePage } from '@pace/core/export/printablePage';
import { generatePlan } from '@pace/core/pacing/generate';
import { newPlanContent, toPlanCourse } from '@pace/core/plan/create';
import { bundledCatalog } from '../../catalog/index';
import { bundledCourse } from '../support/catalog';
import { makePlan } from '../support/plans';
import { savePlan } from '../support/serverPlans';
import { expect, test } from './support/fixtures';

/** The slowest plan is the tallest, since it carries the most cutoff warnings and nights. */
async function slowestPlanPage(slug, options) {
  const { course, rows } = await bundledCourse(slug);
  const content = newPlanContent(course, {
    ...generatePlan(course, rows, { mode: 'percentile', value: 99 }),
    race_date: '2027-08-27',
    start_time_local: course.start_time_local ?? '06:00',
  });
  const plan = makePlan({ ...content, course: toPlanCourse(course) });
  const followUrl = 'https://pace.example/follow/ABCDEFGH';
  return printablePage(plan, { ...options, units: 'mi', history: course.history, followUrl });
}

for (const [layout, paper] of [
  ['plan', 'a4'],
  ['plan', 'letter'],
  ['crew', 'letter'],
]) {
  test(`every course’s ${layout} sheet fits one ${paper} page`, async ({ page }) => {
    const { races } = await bundledCatalog.loadIndex();
    const slugs = races.flatMap(({ courses }) => courses.map(({ slug }) => slug));
    const pages = await Promise.all(slugs.map((slug) => slowestPlanPage(slug, { layout, paper })));

    // One print job for all: each sheet keeps its own styles in a shadow root, and starts a page.
    await page.setContent(pages[0]);
    await page.evaluate((sources) => {
      const sheets = sources.map((source) => {
        const sheet = document.createElement('div');
        sheet.style.breakBefore = 'page';
        sheet.attachShadow({ mode: 'open' }).innerHTML = source.replace(/<(\/?)body/g, '<$1div');
        return sheet;
      });
      document.body.replaceChildren(...sheets);
    }, pages);
    const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');

    expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(slugs.length);
    expect(pdf).toMatch(paper === 'a4' ? /MediaBox \[0 0 59[45]/ : /MediaBox \[0 0 612 792/);
  });
}

test('with no network, a shared plan’s crew sheet goes to the print dialog with its QR code', async ({
  runner,
  user,
  page,
}) => {
  const plan = await savePlan(user);
  const { body: links } = await user.call('PUT', `/plans/${plan.id}/links/follow`);
  await page.goto(`/plan/${plan.id}/export`);
  await runner.tap('export.format.crew');
  await expect(runner.find('export.format.crew')).toContainText('and the follow QR code');

  await runner.setConnected(false);
  await runner.tap('export.submit');
  const printed = page.frameLocator('#print-frame');
  await expect(printed.locator('figcaption')).toContainText(`/follow/${links.code}`);
  await expect(printed.locator('tbody tr').first()).toContainText(
    /Duncan Canyon.*Sat \d\d:\d\d to \d\d:\d\d/,
  );
});
