import type pg from 'pg';

const NETWORK_CODE = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|(HOST|NET)UNREACH)$/;
/** Connection faults, too many connections, and a server that is stopping or starting. */
const SQL_STATE = /^(0800.|53300|57P0[123])$/;
/** pg gives these no code. */
const DRIVER_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Tells a database that is away, which waiting mends, from a fault of ours. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall, message } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    NETWORK_CODE.test(code) ||
    SQL_STATE.test(code) ||
    DRIVER_MESSAGE.test(message)
  );
}

/**
 * After a failover, the old connections neither answer nor close, and would fill the pool for many
 * minutes. pg's `query_timeout` would put them back in it, perhaps in mid-transaction.
 */
export function dropStuckConnections(pool: pg.Pool, limitMs: number): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    timers.set(
      client,
      setTimeout(() => void client.end(), limitMs),
    );
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}
