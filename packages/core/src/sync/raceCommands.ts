import type { CheckIn, Plan, RaceState, Recorder } from '../plan/types';
import { toEpochMs } from '../time/instant';
import type { Instant } from '../time/types';
import type { CommandOf, SeenRace } from './commands';
import { countingArrival, isSameRecorder, mayCorrect, recordsOf } from './records';
import { withoutRecords } from './removal';
import { applied, refused, type Outcome } from './verdicts';

type StartCommand = CommandOf<'race.start' | 'race.correct_start'>;

const NOT_ENDED = { finished_at: null, outcome: null, dnf_station_id: null };
const NOT_STARTED = { status: 'draft', gun_at: null, started_at: null, started_by: null } as const;

export const UNSTARTED_RACE: RaceState = {
  ...NOT_STARTED,
  ...NOT_ENDED,
  check_ins: [],
  departures: [],
  removed_record_ids: [],
};

/** Of two starts the runner's counts. One recorder's two starts are theirs to choose between. */
export function startRace(plan: Plan, command: StartCommand, recorder: Recorder): Outcome {
  const started = withStart(plan, command, recorder);
  if (plan.started_by === null) return applied({ ...started, status: 'live' });
  if (!isSameRecorder(plan.started_by, recorder)) {
    return applied(recorder.role === 'runner' ? started : plan);
  }
  return command.started_at === plan.started_at ? applied(plan) : refused('already_started');
}

export function correctStart(plan: Plan, command: StartCommand, recorder: Recorder): Outcome {
  if (!mayCorrect(recorder, plan.started_by)) return refused('not_allowed');
  return applied(withStart(plan, command, recorder));
}

export function returnToDraft(plan: Plan, seen: SeenRace): Outcome {
  if (plan.status === 'draft') return applied(plan);
  if (plan.status === 'completed') return refused('race_ended');
  if (hasUnseenRace(plan, seen)) return refused('unseen_race');
  return applied({ ...withoutRecords(plan, recordsOf(plan)), ...NOT_STARTED });
}

/** A finish overrules a DNF, which is what somebody enters when the runner's phone goes quiet. */
export function endRace(plan: Plan, command: CommandOf<'race.end'>): Outcome {
  if (plan.outcome === command.outcome) return applied(plan);
  if (plan.outcome === 'finished') return refused('race_ended');
  if (command.outcome === 'dnf') return applied(asDnf(plan, command.issued_at));
  const finish = finishArrival(plan);
  return finish ? applied(asFinished(plan, finish)) : refused('no_finish_time');
}

export function reopenRace(plan: Plan): Outcome {
  return applied(plan.status === 'live' ? plan : { ...plan, ...NOT_ENDED, status: 'live' });
}

/**
 * Keeps a result true to its check-ins after a correction. A finish time that is filled in turns a
 * DNF into a finish, and one that is cleared does the opposite.
 */
export function followCorrection(before: Plan, plan: Plan): Plan {
  if (plan.finished_at === null || plan.started_at === null) return plan;
  const finish = finishArrival(plan);
  if (finish && (plan.outcome === 'finished' || !finishArrival(before))) {
    return asFinished(plan, finish);
  }
  return asDnf(plan, plan.outcome === 'dnf' ? plan.finished_at : plan.started_at);
}

export function hasUnseenRace(plan: Plan, seen: SeenRace): boolean {
  const { seen_started_at = plan.started_at, seen_record_ids } = seen;
  return (
    seen_started_at !== plan.started_at ||
    recordsOf(plan).some(({ id }) => seen_record_ids?.includes(id) === false)
  );
}

function withStart(plan: Plan, { started_at, gun_at }: StartCommand, recorder: Recorder): Plan {
  return { ...plan, started_at, gun_at, started_by: recorder };
}

function finishArrival(plan: Plan): CheckIn | undefined {
  const finish = plan.course.stations.find((station) => station.is_finish);
  return finish && countingArrival(plan, finish.id)?.record;
}

function asFinished(plan: Plan, finish: CheckIn): Plan {
  const end = { outcome: 'finished', finished_at: finish.arrived_at } as const;
  return { ...plan, ...end, status: 'completed', dnf_station_id: null };
}

function asDnf(plan: Plan, endedAt: Instant): Plan {
  const last = plan.course.stations
    .flatMap(({ id }) => countingArrival(plan, id)?.record ?? [])
    .pop();
  const wasStillRunning = last && toEpochMs(last.arrived_at) > toEpochMs(endedAt);
  return {
    ...plan,
    status: 'completed',
    outcome: 'dnf',
    finished_at: wasStillRunning ? last.arrived_at : endedAt,
    dnf_station_id: last?.station_id ?? null,
  };
}
