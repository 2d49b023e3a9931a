import { readFile } from 'node:fs/promises';
import { savePlan, UTMB } from '../support/serverPlans';
import { findAccessFaults } from './support/axe';
import { DESKTOP } from './support/device';
import { expect, test } from './support/fixtures';
import type { Tab } from './support/tab';
import { addressedStops, furnishAccount, RUNNER_TOUR } from './support/tour';

const LOOKS = [
  { viewport: DESKTOP, colorScheme: 'dark' },
  { viewport: { width: 320, height: 640 }, colorScheme: 'light' },
] as const;

function findTextPastTheEdge() {
  return [...document.querySelectorAll('#root [dir]')]
    .filter((text) => text.checkVisibility({ opacityProperty: true }))
    .filter((text) => text.getBoundingClientRect().right > innerWidth + 1)
    .map((text) => text.textContent);
}

async function inspect(
  { page, waitFor }: Tab,
  { screen, shows }: { screen: string; shows: string },
) {
  for (const { viewport, colorScheme } of LOOKS) {
    const where = `${screen}, ${viewport.width} wide, ${colorScheme}`;
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await waitFor(shows);
    await expect.poll(() => page.evaluate(findTextPastTheEdge), where).toEqual([]);
    expect.soft(await findAccessFaults(page), where).toEqual([]);
  }
}

test('the tour leaves no screen out', async () => {
  const source = await readFile('packages/ui/src/navigation/screens.ts', 'utf8');
  const defined = [...source.matchAll(/defineScreen\(\s*'(\w+)'/g)].map((match) => match[1]);
  const toured = [...RUNNER_TOUR, ...addressedStops('')].map(({ screen }) => screen);
  expect(toured.sort()).toEqual(defined.sort());
});

test('a runner’s screens pass axe, fit a small phone and survive a reload', async ({
  runner,
  user,
}) => {
  await furnishAccount(user, await savePlan(user, UTMB));
  await runner.page.goto('/privacy');
  const addresses = new Map<string, string>();

  for (const stop of RUNNER_TOUR) {
    for (const testId of stop.taps) await runner.tap(testId);
    await runner.waitFor(stop.shows);
    await inspect(runner, stop);
    // The app reopens on a live race.
    addresses.set(runner.page.url(), stop.screen === 'MyPlans' ? 'live.arrived' : stop.shows);
  }

  expect(addresses.size).toBe(RUNNER_TOUR.length);
  for (const [address, shows] of addresses) {
    await runner.page.goto(address);
    await runner.waitFor(shows);
  }
});

test('the screens behind links pass axe and fit a small phone', async ({
  openDevice,
  runner,
  user,
}) => {
  const { crew_secret } = await furnishAccount(user, await savePlan(user, UTMB));
  const visitor = await openDevice();

  for (const stop of addressedStops(crew_secret)) {
    const device = stop.isSignedIn ? runner : visitor;
    await device.page.goto(stop.path);
    await inspect(device, stop);
  }
});
