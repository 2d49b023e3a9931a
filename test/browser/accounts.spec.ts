import { randomUUID } from 'node:crypto';
import { eventually } from '../acceptance/eventually';
import { NEW_PASSWORD, TEST_PASSWORD } from '../support/server';
import { savePlan } from '../support/serverPlans';
import { expect, test } from './support/fixtures';

test('a link opened away from the sign-up asks for a new password, and the first device signs in again', async ({
  server,
  device,
  page,
  openDevice,
}) => {
  const email = `${randomUUID()}+ws@example.com`;
  await page.goto('/sign-up');
  await device.type('signUp.email', email);
  await device.type('signUp.password', 'password1');
  await page.keyboard.press('Enter');
  await expect(device.find('signUp.password.error')).toContainText('too common');
  await device.type('signUp.password', TEST_PASSWORD);
  await device.tap('signUp.submit');
  await device.tap('sections.Settings');
  expect(await page.evaluate(() => document.cookie + JSON.stringify(localStorage))).not.toMatch(
    /pace_access|token/,
  );

  const laptop = await openDevice();
  await laptop.page.goto((await server.inbox.next(email)).link);
  await laptop.tap('code.submit');
  await laptop.type('password.new', NEW_PASSWORD);
  await laptop.tap('password.save');
  await laptop.waitFor('plans.empty');

  await device.tap('settings.units.km');
  await device.tap('settings.signIn');
  await device.type('signIn.password', TEST_PASSWORD);
  await device.tap('signIn.submit');
  await expect(device.find('signIn.error')).toContainText('do not match');
  await device.type('signIn.password', NEW_PASSWORD);
  await device.tap('signIn.submit');
  await device.waitFor('plans.empty');
  const profile = server.db.selectFrom('profiles').select('units').where('email', '=', email);
  await expect.poll(() => profile.execute()).toEqual([{ units: 'km' }]);
});

test('a typed code and a reset each sign in, and another tab follows in and out', async ({
  server,
  device,
  page,
}) => {
  const email = `${randomUUID()}@example.com`;
  const otherTab = await device.openTab('/sign-in');
  await page.bringToFront();
  await page.goto('/sign-in');
  await device.type('signIn.email', email);
  await device.tap('signIn.magicLink');
  await device.type('code.input', (await server.inbox.next(email)).code);
  await device.tap('code.submit');
  await otherTab.waitFor('plans.empty');

  await device.tap('sections.Settings');
  await device.tap('settings.signOut');
  await device.tap('confirm.yes');
  await otherTab.waitFor('signIn.email');

  await device.type('signIn.email', email);
  await device.tap('signIn.forgot');
  await device.tap('reset.send');
  await device.type('reset.code', (await server.inbox.next(email)).code);
  await device.type('reset.password', NEW_PASSWORD);
  await device.tap('reset.save');
  await expect(device.find('plans.empty')).toBeVisible();
  await expect(otherTab.find('plans.empty')).toBeVisible();
});

test('offline, signing out counts what is unsent and deleting waits for a connection', async ({
  user,
  runner,
  page,
}) => {
  await savePlan(user);
  await page.goto('/');
  await runner.waitFor('plans.row');
  await runner.tap('sections.Settings');
  await runner.waitFor('settings.units.km');
  await runner.setConnected(false);
  await runner.tap('settings.units.km');
  await runner.tap('settings.signOut');
  await expect(runner.find('confirm.message')).toContainText('1 change has not been sent');
  await runner.tap('confirm.no');
  await runner.tap('settings.delete');
  await runner.tap('confirm.yes');
  await expect(runner.find('confirm.error')).toContainText('needs a connection');

  await runner.setConnected(true);
  await page.reload();
  const readStorage = () =>
    page.evaluate(`(async function read(entry) {
      if (entry.kind === 'file') return (await entry.getFile()).text();
      const texts = await Array.fromAsync(entry.values(), read);
      return texts.join() + JSON.stringify(localStorage);
    })({ values: () => [navigator.storage.getDirectory()] })`) as Promise<string>;
  const findTraces = async () => {
    // A read fails when SQLite changes a file under it.
    const stored = await eventually(readStorage);
    return [user.id, user.email, 'Western States'].filter((trace) => stored.includes(trace));
  };
  expect(await findTraces()).toHaveLength(3);
  await runner.tap('settings.delete');
  await runner.tap('confirm.yes');
  await runner.waitFor('signIn.email');
  await expect.poll(findTraces).toEqual([]);
  expect(await runner.context.cookies()).toEqual([]);
});
