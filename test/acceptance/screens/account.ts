import { randomUUID } from 'node:crypto';
import type { Device } from '../driver';

/** From the first screen of a fresh install to My Plans. Returns the new account's address. */
export async function signUp(device: Device) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await device.tap('signIn.signUp');
  await device.type('signUp.email', email);
  await device.type('signUp.password', 'granite switchback 42');
  await device.tap('signUp.submit');
  await device.waitFor('plans.empty');
  return email;
}
