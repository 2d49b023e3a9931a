import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { FollowerView, LinkKind } from '@pace/core/sharing/types';
import { completeMessage, type WireMessage } from '@pace/core/sharing/wire';
import type { PlanChange } from '@pace/core/sync/commands';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { create } from './commands';
import type { TestUser } from './server';
import { changePlan, makeLinks } from './serverPlans';

export type SharedPlan = Awaited<ReturnType<typeof sharePlan>>;

/** A new plan on the server, with both of its links. */
export async function sharePlan(user: TestUser, ...changes: PlanChange[]) {
  const planId = randomUUID();
  const change = (...more: PlanChange[]) => changePlan(user, planId, ...more);
  const plan = await change(create(), ...changes);
  const { code, crew_secret } = await makeLinks(user, plan);
  return {
    plan,
    code,
    secret: crew_secret,
    change,
    revoke: (kind: LinkKind) => user.call('DELETE', `/plans/${planId}/links/${kind}`),
    readLinks: async () => (await user.call('GET', `/plans/${planId}/links`)).body,
  };
}

/** A bare socket that keeps what it is sent. It resolves with the first message. */
export async function openStream(url: string, { secret = '', headers = {} } = {}) {
  const socket = new WebSocket(url.replace('http', 'ws'), { headers });
  const messages: WireMessage[] = [];
  socket.on('open', () => secret && socket.send(secret));
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  onTestFinished(() => socket.terminate());
  const closed = once(socket, 'close');
  await once(socket, 'message');

  /** Every view that it has been told, made whole. */
  function views() {
    const told: FollowerView[] = [];
    for (const message of messages) {
      const whole = completeMessage(message, told.at(-1) ?? null);
      if (!whole) throw new Error('A message does not fit those before it.');
      if (whole.type === 'view') told.push(whole.view);
    }
    return told;
  }
  return { socket, messages, closed, views, view: () => views().at(-1) };
}
