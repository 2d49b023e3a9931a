import type { Plan } from '@pace/core/plan/types';
import { raceOutlook } from '@pace/core/race/outlook';
import { raceProgress } from '@pace/core/race/progress';
import { crewRecorder } from '@pace/core/sharing/crewMember';
import { readLinkOrCode, TOKEN_ALPHABET } from '@pace/core/sharing/links';
import { crewArrivalRow, estimatedKm, raceClockMin } from '@pace/core/sharing/whereabouts';
import { describe, expect, test } from 'vitest';
import { raceTime } from '../support/commands';
import { makeLivePlan, makePlan, testId } from '../support/plans';

describe('a code or link as people enter it', () => {
  test('is written in 32 characters, none of them a look-alike', () => {
    expect(new Set(TOKEN_ALPHABET).size).toBe(32);
    expect(TOKEN_ALPHABET).not.toMatch(/[IO01]/);
  });

  test.each([
    'H5XEFB9D',
    ' h5xe-fb9d\n',
    'H5 XE FB 9D',
    'H5XE–FB9D',
    'https://pace.example.com/follow/H5XEFB9D',
    'HTTPS://PACE.EXAMPLE.COM/FOLLOW/H5XE-FB9D/?utm=x',
    'Follow me live: https://pace.example.com/follow/h5xefb9d. See you there!',
    'paceplanner://follow/H5XEFB9D',
  ])('%j is read', (text) => {
    expect(readLinkOrCode(text)).toEqual({ link: { kind: 'follow', token: 'H5XEFB9D' } });
  });

  test('a pasted crew link is told apart', () => {
    expect(readLinkOrCode(`https://pace.example.com/crew/${TOKEN_ALPHABET}`)).toEqual({
      link: { kind: 'crew', token: TOKEN_ALPHABET },
    });
  });

  test.each([
    [' ', /Type the runner’s code/],
    ['H5XE-FB9', /has 7/],
    ['H5XE-FB90', /never holds “0”/],
    ['https://pace.example.com/crew/H5XEFB9D', /not a whole share link/],
    ['https://pace.example.com/plan/123', /not a whole share link/],
  ])('%j is refused with its cause', (text, problem) => {
    expect(readLinkOrCode(text)).toEqual({ problem: expect.stringMatching(problem) });
  });
});

function watch(plan: Plan) {
  const progress = raceProgress(plan);
  return [progress, raceOutlook(progress, null)] as const;
}

describe('the runner on the profile', () => {
  const kmAt = (plan: Plan, elapsedMin: number) =>
    estimatedKm(...watch(plan), raceTime(elapsedMin));

  test('moves on from the last check-in, and never reaches the next station by time alone', () => {
    const plan = makeLivePlan([180]);
    expect(kmAt(plan, 170)).toBe(20);
    expect(kmAt(plan, 330)).toBeGreaterThan(30);
    expect(kmAt(plan, 5000)).toBeLessThan(50);
  });

  test('is absent before the race, and stays put after a DNF', () => {
    expect(kmAt(makePlan(), 100)).toBeNull();
    expect(kmAt(makeLivePlan([180], { status: 'completed', outcome: 'dnf' }), 400)).toBe(20);
  });
});

test('the race clock is never behind a check-in made by a fast watch', () => {
  const [progress] = watch(makeLivePlan([180]));
  expect([175, 200].map((min) => raceClockMin(progress, raceTime(min)))).toEqual([180, 200]);
});

describe('the station on the crew’s Arrived button', () => {
  const recorder = crewRecorder({ key: testId(9), name: 'Ana' });
  const seqAt = (plan: Plan, elapsedMin: number, pickedIndex: number | null = null) =>
    crewArrivalRow(...watch(plan), { recorder, pickedIndex, now: raceTime(elapsedMin) })?.station
      .seq;

  test('is the next crew station, not the runner’s next one', () => {
    expect(seqAt(makeLivePlan(), 60)).toBe(2);
  });

  test('waits for a late runner, but moves on once the following window opens', () => {
    expect(seqAt(makeLivePlan(), 800)).toBe(2);
    expect(seqAt(makeLivePlan(), 1140)).toBe(4);
    expect(seqAt(makeLivePlan(), 9000)).toBe(6);
  });

  test('is the crew’s own pick until the runner has passed it', () => {
    expect(seqAt(makeLivePlan([180]), 400, 2)).toBe(3);
    expect(seqAt(makeLivePlan([180, 480, 810]), 830, 2)).toBe(4);
  });

  test('does not jump away when the runner taps a moment before the crew', () => {
    const plan = makeLivePlan([180, 480]);
    expect([480, 485].map((min) => seqAt(plan, min))).toEqual([2, 4]);
    plan.check_ins[1]!.recorded_by = recorder;
    expect(seqAt(plan, 480)).toBe(4);
  });
});
