import type { Plan } from '@pace/core/plan/types';
import { diffPlans } from '@pace/core/sharing/planPatch';
import type { FollowerView } from '@pace/core/sharing/types';
import { completeMessage, trimView, type WireMessage } from '@pace/core/sharing/wire';
import { applyCommand } from '@pace/core/sync/applyCommand';
import type { PlanChange } from '@pace/core/sync/commands';
import { RUNNER } from '@pace/core/sync/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arrive, everyChange, FINISH, makeCommand, raceTime } from '../support/commands';
import { makePlan } from '../support/plans';

const server_time = raceTime(0);
const first: FollowerView = {
  runner_name: 'Zoë',
  tag: '1',
  plan: makePlan(),
  history_tag: 'a',
  history: null,
};

const receive = (message: WireMessage, held: FollowerView | null) =>
  completeMessage(JSON.parse(JSON.stringify(message)), held);

function changesTo(plan: Plan, seq: number, minute: number): PlanChange[] {
  return [
    ...Object.values(everyChange(plan)),
    FINISH,
    arrive(seq, minute),
    arrive(seq, minute, ...plan.check_ins.slice(0, 1).map(({ id }) => id)),
    { ...arrive(seq, minute), kind: 'departure' },
  ];
}

test('patches rebuild the plan through any run of commands', () => {
  const step = fc.tuple(fc.nat(), fc.integer({ min: 1, max: 6 }), fc.nat(1800));
  const holds = fc.property(fc.array(step, { minLength: 40 }), (steps) => {
    let held = first;
    for (const [choice, seq, minute] of steps) {
      const changes = changesTo(held.plan, seq, minute);
      const outcome = applyCommand(
        held.plan,
        makeCommand(changes[choice % changes.length]!),
        RUNNER,
      );
      if (outcome.verdict !== 'applied' || !outcome.plan) continue;
      const view = { ...held, tag: `${held.tag}1`, plan: outcome.plan };
      const patch = diffPlans(held.tag, held.plan, view.plan);
      const message = receive({ type: 'patch', server_time, tag: view.tag, patch }, held);
      expect(message).toEqual({ type: 'view', server_time, view });
      held = view;
    }
  });
  fc.assert(holds, { seed: 1, numRuns: 20 });
});

test.each([{}, { tag: '2', plan: { ...first.plan, name: 'Plan B' } }, { history_tag: 'b' }])(
  'a trimmed view is made whole from the one that is held (%#)',
  (news) => {
    const view = { ...first, ...news };
    const message = receive({ type: 'view', server_time, view: trimView(view, first) }, first);
    expect(message).toEqual({ type: 'view', server_time, view });
  },
);

test.each<WireMessage>([
  { type: 'view', server_time, view: trimView(first, first) },
  { type: 'patch', server_time, tag: '2', patch: diffPlans('1', first.plan, first.plan) },
  { type: 'heartbeat', server_time, stamp: { tag: '1' } },
])('a $type that builds on another view is refused', (message) => {
  expect(receive(message, first)).not.toBeNull();
  expect(receive(message, { ...first, tag: '0' })).toBeNull();
  expect(receive(message, null)).toBeNull();
});
