import { parseArgs } from 'node:util';
import { simulate } from './simulate';
import { startSimulatedServer } from './world';

const { values } = parseArgs({
  options: { from: { type: 'string', default: '1' }, count: { type: 'string', default: '100' } },
});
const [firstSeed, seedCount] = [Number(values.from), Number(values.count)];
if (!Number.isInteger(firstSeed) || !Number.isInteger(seedCount) || seedCount < 1) {
  console.error('Usage: npm run simulate -- [--from FIRST_SEED] [--count SEEDS]');
  process.exit(2);
}

const simulated = await startSimulatedServer();
const tally: Record<string, number> = {};
let failureCount = 0;
for (let done = 1; done <= seedCount; done++) {
  await simulate(simulated, firstSeed + done - 1, tally).catch((error: Error) => {
    failureCount++;
    console.error(error.message);
  });
  if (done % 25 === 0) console.log(`${done} of ${seedCount} seeds run`);
}
await simulated.server.close();

console.table(Object.fromEntries(Object.entries(tally).sort()));
console.log(
  `${seedCount - failureCount} of ${seedCount} seeds passed in ${Math.round(process.uptime())} s`,
);
process.exitCode = failureCount > 0 ? 1 : 0;
