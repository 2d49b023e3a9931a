import { SetupError } from './settings';

const SHUTDOWN_LIMIT_MS = 20_000;

/** Starts a service, and closes it on SIGINT or SIGTERM. A fault in the set-up is told plainly. */
export async function runUntilStopped(
  start: () => Promise<{ close(): Promise<unknown> }>,
): Promise<void> {
  const service = await start().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
  // A terminal and npm each pass the signal on, so later ones are heard and ignored.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS);
  await service.close();
  process.exit(0);
}
