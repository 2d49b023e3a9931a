import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { OfflineError } from '@pace/client/http/errors';
import { sendRequest } from '@pace/client/http/request';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSettableClock } from '../../dev/standIns/settableClock';

const OURS = { 'x-pace-server': '1' };
const REFUSAL = JSON.stringify({ error: { code: 'not_shared', message: 'No longer shared.' } });

async function ask(answer: RequestListener) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const link = { serverUrl, fetch: vi.fn(fetch), clock: createSettableClock({ frozen: true }) };
  return { ...link, reply: sendRequest(link, { method: 'GET', path: '/account' }) };
}

test.each([
  ['a hotel’s login page', 200, {}, '<html>Welcome</html>'],
  ['a hotel’s JSON', 200, {}, '{}'],
  ['a hotel’s 403', 403, {}, REFUSAL],
  ['a proxy’s 401', 401, {}, ''],
  ['a proxy’s 502', 502, {}, 'Bad Gateway'],
  ['our own reply, cut short', 200, OURS, '{"profile":'],
])('%s counts as offline', async (_name, status, headers, body) => {
  const { reply } = await ask((_request, response) =>
    response.writeHead(status, headers).end(body),
  );
  await expect(reply).rejects.toThrow(OfflineError);
});

test('our own refusal keeps its status, code and message', async () => {
  const { reply } = await ask((_request, response) => response.writeHead(403, OURS).end(REFUSAL));
  await expect(reply).rejects.toMatchObject({ status: 403, ...JSON.parse(REFUSAL).error });
});

test.each([
  [9_999, 'answered'],
  [10_000, 'OfflineError'],
])('a body that stalls for %i ms ends as %s', async (stallMs, outcome) => {
  let finish = () => {};
  const { reply, fetch, clock } = await ask((_request, response) => {
    response.writeHead(200, OURS).write('"ans');
    finish = () => response.end('wered"');
  });
  await expect.poll(() => fetch).toHaveResolved();
  clock.advance(stallMs);
  finish();
  expect(await reply.catch((error) => error.name)).toBe(outcome);
});
