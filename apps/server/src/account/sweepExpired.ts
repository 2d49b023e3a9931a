import type { ServerContext } from '../context';

export async function sweepExpired({ db, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  await db.deleteFrom('sessions').where('expires_at', '<', now).execute();
  await db.deleteFrom('mailed_codes').where('expires_at', '<', now).execute();
  await db.deleteFrom('throttles').where('expire', '<', now.getTime()).execute();
}
