import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { simulate } from './simulate';
import { startSimulatedServer, type SimulatedServer } from './world';

/** Between them these meet every fault, and need a receipt. */
const QUICK_SEEDS = [1, 6, 7];
const FAULTS = [
  'lostReply',
  'repeatedRequest',
  'lateRequest',
  'clientRestart',
  'serverRestart',
  'cutOffTransaction',
  'expiredTokens',
  'skewedClock',
  'purge',
];

let simulated: SimulatedServer;
beforeAll(async () => void (simulated = await startSimulatedServer()));
afterAll(() => simulated.server.close());

async function runQuickSeeds() {
  const tally = {};
  for (const seed of QUICK_SEEDS) await simulate(simulated, seed, tally);
  return tally;
}

test('three devices and a crew end alike through every fault, with nothing lost', async () => {
  expect(Object.keys(await runQuickSeeds())).toEqual(expect.arrayContaining(FAULTS));
});

test('the same runs fail when the database keeps no receipts', async () => {
  const { db } = simulated.server;
  await sql`
    CREATE FUNCTION forget() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RETURN NULL; END';
    CREATE TRIGGER forget BEFORE INSERT ON command_receipts FOR EACH ROW EXECUTE FUNCTION forget();
  `.execute(db);
  await expect(runQuickSeeds()).rejects.toThrow(/applied, yet shown as refused|after an undo/);
});
