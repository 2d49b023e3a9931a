import { EventEmitter, once } from 'node:events';
import { savePlan } from '../support/serverPlans';
import { DESKTOP } from './support/device';
import { expect, test } from './support/fixtures';

test('a plan’s address waits for the sign-in, and Back and Forward retrace the way', async ({
  device,
  user,
  page,
}) => {
  const planPath = `/plan/${(await savePlan(user)).id}`;
  await page.setViewportSize(DESKTOP);
  await page.goto(planPath);
  await device.waitFor('signIn.email');
  await page.reload();
  await device.type('signIn.email', user.email);
  await device.type('signIn.password', user.password);
  await device.tap('signIn.submit');
  await expect(page).toHaveURL(planPath);

  await device.tap('sections.Following');
  await device.waitFor('following.empty');
  await page.goBack();
  await device.tap('plan.more');
  await device.waitFor('plan.rename');
  await page.goForward();
  await device.waitUntilGone('plan.rename');

  await device.tap('sections.Settings');
  await device.tap('settings.signOut');
  await device.tap('confirm.yes');
  await expect(page).toHaveURL('/sign-in');
});

test('an unknown address says so, and leads on', async ({ runner, page }) => {
  await page.goto('/no/such/page');
  await runner.waitFor('notFound');
  await expect(page).toHaveURL('/no/such/page');
  await runner.tap('notFound.home');
  await expect(runner.find('plans.empty')).toBeVisible();
});

test('a screen that was never downloaded waits for the network', async ({ device, page }) => {
  // The app fetches screens ahead of time, so this one is held back until the signal has gone.
  const signal = new EventEmitter();
  const lost = once(signal, 'lost');
  await page.route('**/FollowingScreen-*', (route) => lost.then(() => route.continue()));
  await page.goto('/sign-in');
  await device.waitFor('signIn.follow');
  await device.setConnected(false);
  signal.emit('lost');
  await device.tap('signIn.follow');
  await expect(device.find('screen.notStored')).toContainText('Connect once');
  await device.setConnected(true);
  await expect(device.find('following.empty')).toBeVisible();
});
