import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const NO_PASSWORD_NEEDED = Buffer.from([5, 0]);
const CONNECTED = Buffer.from([5, 0, 0, 1, 0, 0, 0, 0, 0, 0]);

/**
 * A SOCKS5 proxy that is one browser's only way out, and leads only to the given addresses.
 * Playwright's offline mode spares open WebSockets and service workers; a cut cable spares nothing.
 */
export async function layCable(reachableUrls: string[]) {
  const reachableHosts = reachableUrls.map((url) => new URL(url).host);
  const sockets = new Set<Socket>();
  let isCut = false;

  async function relay(socket: Socket) {
    await once(socket, 'data');
    socket.write(NO_PASSWORD_NEEDED);
    const [request] = (await once(socket, 'data')) as [Buffer];
    const port = request.readUInt16BE(request.length - 2);
    const host = `${request.subarray(5, -2)}:${port}`;
    if (isCut || !reachableHosts.includes(host)) return void socket.destroy();
    socket.write(CONNECTED);
    const server = connect({ host: '127.0.0.1', port, noDelay: true });
    pipeline(socket, server, socket, () => server.destroy());
  }

  const proxy = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    relay(socket).catch(() => socket.destroy());
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  function setCut(isNowCut: boolean) {
    isCut = isNowCut;
    if (isCut) for (const socket of sockets) socket.destroy();
  }

  return {
    proxy: { server: `socks5://127.0.0.1:${(proxy.address() as AddressInfo).port}` },
    setCut,
    close() {
      setCut(true);
      proxy.close();
    },
  };
}
