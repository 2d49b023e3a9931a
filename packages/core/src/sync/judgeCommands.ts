import type { Plan, Recorder } from '../plan/types';
import { applyCommand } from './applyCommand';
import type { Command } from './commands';
import { refused, type Verdict } from './verdicts';

/** A plan as the server keeps it until the purge. */
export interface KeptPlan {
  plan: Plan;
  deleted: boolean;
}

interface Judgement {
  kept: KeptPlan | null;
  /** One for each command, in order. */
  verdicts: Verdict[];
}

/** A race that was run while its plan was being deleted elsewhere brings the plan back. */
const RESTORING_COMMANDS: Command['type'][] = ['race.start', 'race.reopen', 'record.add'];

/**
 * Gives the server's verdicts on one plan's commands. While another plan is live, the command that
 * would leave this one live is held, with all behind it. A race that starts and ends within the
 * commands is never live, so ending either race frees it.
 */
export function judgeCommands(
  before: KeptPlan | null,
  commands: Command[],
  { recorder, isAnotherLive }: { recorder: Recorder; isAnotherLive: boolean },
): Judgement {
  const verdicts: Verdict[] = [];
  let kept = before;
  let allowed = { kept, commandCount: 0 };
  for (const command of commands) {
    const step = judgeCommand(kept, command, recorder);
    kept = step.kept;
    verdicts.push(step.verdict);
    if (!isAnotherLive || kept?.plan.status !== 'live') {
      allowed = { kept, commandCount: verdicts.length };
    }
  }
  return {
    kept: allowed.kept,
    verdicts: verdicts.fill(refused('another_live'), allowed.commandCount),
  };
}

function judgeCommand(
  kept: KeptPlan | null,
  command: Command,
  recorder: Recorder,
): { kept: KeptPlan | null; verdict: Verdict } {
  if (kept?.deleted && command.type === 'plan.create')
    return { kept, verdict: refused('plan_gone') };
  const restores = recorder.role === 'runner' && RESTORING_COMMANDS.includes(command.type);
  const plan = kept && (!kept.deleted || restores) ? kept.plan : null;
  const outcome = applyCommand(plan, command, recorder);
  if (outcome.verdict !== 'applied') {
    return { kept, verdict: kept?.deleted ? refused('plan_gone') : outcome };
  }
  const verdict = { verdict: outcome.verdict };
  if (outcome.plan) return { kept: { plan: outcome.plan, deleted: false }, verdict };
  return { kept: kept && { ...kept, deleted: true }, verdict };
}
