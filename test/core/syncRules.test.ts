import { contentOf } from '@pace/core/plan/create';
import { applyCommand, replayCommands } from '@pace/core/sync/applyCommand';
import { issueCommand } from '@pace/core/sync/commands';
import { findCommandFault } from '@pace/core/sync/commandSchema';
import { listDifferences } from '@pace/core/sync/differences';
import { SYNC_LIMITS } from '@pace/core/sync/limits';
import { countingArrival, RUNNER } from '@pace/core/sync/records';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  arrive,
  DELETE_DRAFT,
  DNF,
  edit,
  everyChange,
  FINISH,
  makeCommand,
  raceTime,
  remove,
  start,
  stationId,
} from '../support/commands';
import { makeLivePlan, makePlan, testId } from '../support/plans';

const ANA = { role: 'crew', id: testId(901), name: 'Ana' } as const;
const BO = { role: 'crew', id: testId(902), name: 'Bo' } as const;

function after(plan, change, recorder = RUNNER) {
  const outcome = applyCommand(plan, makeCommand(change), recorder);
  if (outcome.verdict !== 'applied') throw new Error(outcome.message);
  return outcome.plan!;
}

function reason(plan, change, recorder = RUNNER) {
  const outcome = applyCommand(plan, makeCommand(change), recorder);
  return outcome.verdict === 'applied' ? null : outcome.reason;
}

const slowerFrom = (plan, seq) => ({
  splits: plan.splits.map((split, index) => ({
    ...split,
    planned_elapsed_min: split.planned_elapsed_min + (index >= seq - 1 ? 15 : 0),
  })),
});

describe('edits', () => {
  test('one built on an older edit conflicts, even where the version numbers agree', () => {
    const plan = makePlan();
    const [here, there] = ['Here', 'There'].map((name) => after(plan, edit(plan, { name })));
    expect([here.version, there.version]).toEqual([2, 2]);
    expect(reason(there, edit(here, { name: 'Here again' }))).toBe('edited_elsewhere');
  });

  test('the same edit from two devices is no conflict', () => {
    const rename = edit(makePlan(), { name: 'A goal' });
    expect(reason(after(makePlan(), rename), rename)).toBeNull();
  });

  test("a result's planned splits are locked, but not its name", () => {
    const result = after(makeLivePlan([170]), DNF);
    expect(reason(result, edit(result, slowerFrom(result, 3)))).toBe('splits_locked');
    expect(after(result, edit(result, { name: 'Next year' })).name).toBe('Next year');
  });

  test('one longer segment shows as one difference, beside the finish time', () => {
    const plan = makePlan();
    const mine = contentOf({ ...plan, ...slowerFrom(plan, 3) });
    expect(listDifferences(mine, plan, plan.course)).toEqual([
      { stationName: null, field: 'Finish time', mine: '28:15', theirs: '28:00' },
      { stationName: 'Col de l’Épée', field: 'Segment time', mine: '5:45', theirs: '5:30' },
    ]);
  });
});

describe('erasing a race', () => {
  const seenOn = (plan, change) => issueCommand(change, plan, makeCommand(change));

  test('a live plan cannot be deleted, and neither can a result that was seen as a draft', () => {
    expect(reason(makeLivePlan(), DELETE_DRAFT)).toBe('plan_is_live');
    expect(reason(after(makeLivePlan(), DNF), DELETE_DRAFT)).toBe('unseen_race');
  });

  test('a delete spares a result that has gained a check-in since', () => {
    const result = after(makeLivePlan([170]), DNF);
    const deletion = seenOn(result, { type: 'plan.delete', seen_status: 'completed' });
    expect(after(result, deletion)).toBeNull();
    expect(reason(after(result, arrive(2, 470)), deletion)).toBe('unseen_race');
  });

  test('a return to draft erases only the start and the times that were seen', () => {
    const live = makeLivePlan([170]);
    const back = seenOn(live, everyChange(live)['race.return_to_draft']);
    expect(after(live, back)).toMatchObject({ status: 'draft', started_at: null, check_ins: [] });
    expect(reason(after(live, arrive(2, 470), ANA), back)).toBe('unseen_race');
    expect(reason({ ...live, started_at: raceTime(30) }, back)).toBe('unseen_race');
  });
});

describe('starts', () => {
  test("the runner's counts, whichever arrives first", () => {
    const crewFirst = after(after(makePlan(), start(0), ANA), start(3));
    const runnerFirst = after(after(makePlan(), start(3)), start(0), ANA);
    expect(crewFirst).toEqual(runnerFirst);
    expect(crewFirst).toMatchObject({ started_at: raceTime(3), started_by: RUNNER });
  });

  test("the runner's second start is theirs to decide on", () => {
    expect(reason(makeLivePlan(), start(3))).toBe('already_started');
    expect(reason(makeLivePlan(), start(0))).toBeNull();
  });
});

describe('the crew', () => {
  test('may start and record, and touch nothing of the runner’s', () => {
    const live = makeLivePlan([170]);
    const allowed = Object.values(everyChange(live)).filter((change) => !reason(live, change, ANA));
    expect(allowed.map(({ type }) => type)).toEqual(['race.start', 'record.add']);
  });

  test('may correct their own entries and start, but not one another’s', () => {
    const plan = after(after(makePlan(), start(), ANA), arrive(1, 170), ANA);
    const { id } = plan.check_ins[0];
    for (const change of [
      remove(id),
      arrive(1, 172, id),
      everyChange(plan)['race.correct_start'],
    ]) {
      expect([reason(plan, change, ANA), reason(plan, change, BO)]).toEqual([null, 'not_allowed']);
    }
  });

  test('cannot use up the room for the runner’s times', () => {
    const [checkIn] = after(makeLivePlan(), arrive(1, 170), ANA).check_ins;
    const check_ins = Array.from({ length: SYNC_LIMITS.recordsPerRole }, (_, index) => ({
      ...checkIn,
      id: testId(1000 + index),
    }));
    const full = makeLivePlan([], { check_ins });
    expect(reason(full, arrive(2, 470), BO)).toBe('too_many_records');
    expect(reason(full, arrive(2, 470))).toBeNull();
  });
});

describe('two records of one station', () => {
  test.each([
    { crewMin: 170, runnerMin: 185, countingMin: 185 },
    { crewMin: 170, runnerMin: 186, countingMin: 170 },
    { crewMin: 400, runnerMin: 186, countingMin: 186 },
    { crewMin: -600, runnerMin: 186, countingMin: 186 },
  ])(
    'crew at $crewMin, runner at $runnerMin: $countingMin counts',
    ({ crewMin, runnerMin, countingMin }) => {
      const plan = after(makeLivePlan([runnerMin]), arrive(1, crewMin), ANA);
      const counting = countingArrival(plan, stationId(1));
      expect(counting?.record.arrived_at).toBe(raceTime(countingMin));
      expect(counting?.rivals).toHaveLength(1);
    },
  );

  test('neither the order of syncing nor a repeat changes the race', () => {
    const entry = fc.record({
      command: fc.integer({ min: 160, max: 200 }).map((min) => makeCommand(arrive(1, min))),
      recorder: fc.constantFrom(RUNNER, ANA, BO),
      rank: fc.nat(),
    });
    const run = (entries) =>
      entries.reduce(
        (plan, { command, recorder }) => replayCommands(plan, [command], recorder),
        makeLivePlan(),
      );
    fc.assert(
      fc.property(fc.array(entry, { maxLength: 6 }), (entries) => {
        const shuffled = [...entries].sort((a, b) => a.rank - b.rank);
        expect(run([...shuffled, ...entries])).toEqual(run(entries));
      }),
      { seed: 3, numRuns: 50 },
    );
  });

  test('a replay does not bring back what was undone', () => {
    const tap = makeCommand(arrive(1, 170));
    const plan = replayCommands(makeLivePlan(), [tap, makeCommand(remove(tap.id)), tap], RUNNER);
    expect(plan?.check_ins).toEqual([]);
  });
});

describe('a result', () => {
  const finished = after(makeLivePlan([170, 470, null, null, null, 1650]), FINISH);
  const finishId = finished.check_ins[2].id;

  test('takes its finish from the check-in, and follows a correction of it', () => {
    expect(reason(makeLivePlan([170]), FINISH)).toBe('no_finish_time');
    expect(finished.finished_at).toBe(raceTime(1650));
    expect(after(finished, arrive(6, 1644, finishId)).finished_at).toBe(raceTime(1644));
  });

  test('becomes a DNF when its finish time is cleared, and a finish when one is filled in', () => {
    const cleared = after(finished, remove(finishId));
    expect(cleared).toMatchObject({
      outcome: 'dnf',
      dnf_station_id: stationId(2),
      finished_at: raceTime(470),
    });
    expect(after(cleared, arrive(6, 1655))).toMatchObject({
      outcome: 'finished',
      dnf_station_id: null,
      finished_at: raceTime(1655),
    });
  });

  test('accepts a late check-in, which moves a DNF on', () => {
    const late = after(after(makeLivePlan([170]), DNF), arrive(3, 800), ANA);
    expect(late).toMatchObject({
      status: 'completed',
      dnf_station_id: stationId(3),
      finished_at: raceTime(800),
    });
  });

  test('is not turned into a DNF by a late command, and can be reopened', () => {
    expect(reason(finished, DNF)).toBe('race_ended');
    expect(after(finished, { type: 'race.reopen' })).toMatchObject({
      status: 'live',
      outcome: null,
      finished_at: null,
      check_ins: finished.check_ins,
    });
  });
});

describe('the form of a command', () => {
  test('every type passes', () => {
    const commands = Object.values(everyChange(makeLivePlan([170]))).map((change) =>
      makeCommand(change),
    );
    expect(commands.map(findCommandFault).filter(Boolean)).toEqual([]);
  });

  test.each([
    { at: '2027-02-30T12:00:00.000Z' },
    { at: '2027-06-26 12:00' },
    { station_id: 7 },
    { type: 'constructor' },
    { issued_offline: 'true' },
    { replaces_record_ids: undefined },
  ])('%o is rejected, by name', (fields) => {
    const fault = findCommandFault({ ...makeCommand(arrive(1, 170)), ...fields });
    expect(fault).toMatchObject({ verdict: 'rejected', reason: 'malformed' });
    expect(fault?.message).toContain(` ${Object.keys(fields)[0]} `);
  });
});
