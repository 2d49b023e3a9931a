import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import pg from 'pg';

export interface TcpProxy {
  port: number;
  /** Drops every connection and refuses new ones, as a stopped server does. */
  cut(): Promise<void>;
  restore(): Promise<void>;
  /** Leaves the present connections open but mute, as a failover does. */
  mute(): void;
}

export async function startTcpProxy(target: NetConnectOpts, wantedPort = 0): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  const relay = (from: Socket, to: Socket) => {
    sockets.add(from);
    from.on('error', () => {}).pipe(to);
    from.on('close', () => sockets.delete(from) && to.destroy());
  };
  const listener = createServer({ noDelay: true }, (near) => {
    const far = connect(target);
    relay(near, far);
    relay(far, near);
  });
  const listen = async (port: number) => {
    await once(listener.listen(port, '127.0.0.1'), 'listening');
  };
  await listen(wantedPort);
  const { port } = listener.address() as AddressInfo;
  return {
    port,
    restore: () => listen(port),
    mute: () => sockets.forEach((socket) => socket.unpipe()),
    cut: () =>
      new Promise((resolve) => {
        listener.close(() => resolve());
        for (const socket of sockets) socket.destroy();
      }),
  };
}

/** A way to a database that a test can cut, without touching PostgreSQL itself. */
export async function proxyDatabase(databaseUrl: string): Promise<TcpProxy & { url: string }> {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const proxy = await startTcpProxy(target);
  const login = [user, password].flatMap((part) => (part ? encodeURIComponent(part) : []));
  return { ...proxy, url: `postgres://${login.join(':')}@127.0.0.1:${proxy.port}/${database}` };
}
