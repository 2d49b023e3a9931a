import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Plan } from '@pace/core/plan/types';
import type { FollowerView, LinkKind } from '@pace/core/sharing/types';
import { completeMessage, type WireMessage } from '@pace/core/sharing/wire';
import type { PlanChange } from '@pace/core/sync/commands';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { create, makeCommand } from './commands';
import type { TestUser } from './server';

export type SharedPlan = Awaited<ReturnType<typeof sharePlan>>;

/** A new plan on the server, with both of its links. */
export async function sharePlan(user: TestUser, ...changes: PlanChange[]) {
  const planId = randomUUID();
  async function change(...more: PlanChange[]): Promise<Plan> {
    const commands = more.map((one) => makeCommand(one, { plan_id: planId }));
    const { body } = await user.call('POST', `/plans/${planId}/commands`, { commands });
    const refusal = body.verdicts.find(({ verdict }: { verdict: string }) => verdict !== 'applied');
    if (refusal) throw new Error(refusal.message);
    return body.current?.plan;
  }
  const plan = await change(create(), ...changes);
  await user.call('PUT', `/plans/${planId}/links/follow`);
  const { body } = await user.call('PUT', `/plans/${planId}/links/crew`);
  return {
    plan,
    code: body.code as string,
    secret: body.crew_secret as string,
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
