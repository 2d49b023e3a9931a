import { comparePlans } from '@pace/core/plan/compare';
import { editSegment, rescale } from '@pace/core/plan/edit';
import {
  applyTypedSegments,
  readOptionalMinutes,
  writeOptionalMinutes,
} from '@pace/core/plan/forms';
import { planContentSchema } from '@pace/core/plan/schemas';
import { planTable } from '@pace/core/plan/table';
import type { PlanContent } from '@pace/core/plan/types';
import type { Parsed } from '@pace/core/time/parsed';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { makeContent, makeCourse, makePlan } from '../support/plans';

const content = makeContent();
const arrivals = ({ splits }: PlanContent) => splits.map((split) => split.planned_elapsed_min);

function valueOf(edited: Parsed<PlanContent>) {
  if (!edited.ok) throw new Error(edited.message);
  return edited.value;
}

describe('editing a segment', () => {
  test('15 minutes more on the third moves it and every later arrival', () => {
    const edited = valueOf(editSegment(content, 2, 345));
    expect(arrivals(edited)).toEqual([180, 480, 825, 1155, 1515, 1695]);
    expect(edited.splits.filter((split) => split.edited)).toMatchObject([{ added_min: 15 }]);
    expect(valueOf(editSegment(edited, 2, 330))).toEqual(content);
  });

  test('a bad text leaves its own segment alone, and the others still count', () => {
    const texts = new Map(['0', '515', '5:61', '99:00'].entries());
    const typed = applyTypedSegments(content, texts);
    expect(arrivals(typed.content)).toEqual([180, 495, 825, 1155, 1515, 1695]);
    expect([...typed.failures].map(([index, { message }]) => [index, message])).toEqual([
      [0, 'A segment takes at least 1 minute.'],
      [2, 'The last two digits are minutes, from 00 to 59.'],
      [3, 'A plan can last 99:59 at most.'],
    ]);
  });
});

describe('rescaling', () => {
  test('keeps the shape and sets the target', () => {
    const fromPercentile = makeContent({ mode: 'percentile', target_percentile: 87 });
    const halved = valueOf(rescale(fromPercentile, 840));
    expect(arrivals(halved)).toEqual([90, 240, 405, 570, 750, 840]);
    expect(halved).toMatchObject({ mode: 'time', target_finish_min: 840, target_percentile: null });
  });

  test('says how short a plan can be', () => {
    expect(rescale(content, 5)).toMatchObject({ message: 'Type a finish time of 0:06 or more.' });
    expect(arrivals(valueOf(rescale(content, 6)))).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test('mid-race, leaves what is behind the runner untouched', () => {
    const rest = valueOf(rescale(content, 1800, { index: 1, elapsedMin: 470 }));
    expect(rest.splits.slice(0, 2)).toEqual(content.splits.slice(0, 2));
    expect(arrivals(rest)).toEqual([180, 480, 843, 1206, 1602, 1800]);
  });

  test('mid-race and two hours late, counts on from the real arrival, however often it is done', () => {
    const late = { index: 1, elapsedMin: 600 };
    const rest = valueOf(rescale(content, 1800, late));
    expect(arrivals(rest)).toEqual([180, 480, 930, 1260, 1620, 1800]);
    expect(planTable(makePlan(rest)).rows[2]).toMatchObject({ segmentMin: 450, paceMinPerKm: 11 });
    expect(valueOf(rescale(rest, 1800, late))).toEqual(rest);
    expect(rescale(content, 590, late).ok).toBe(false);
  });
});

test('any run of edits and rescales leaves a plan that the server accepts', () => {
  const minutes = fc.oneof(fc.nat(20), fc.nat(6500));
  const step = fc.tuple(fc.boolean(), fc.nat(5), minutes, minutes);
  fc.assert(
    fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
      let plan = content;
      for (const [isEdit, index, typedMin, elapsedMin] of steps) {
        const next = isEdit
          ? editSegment(plan, index, typedMin)
          : rescale(plan, typedMin, index === 0 ? undefined : { index: index - 1, elapsedMin });
        if (!next.ok) continue;
        expect(next.value.splits.slice(0, index)).toEqual(plan.splits.slice(0, index));
        if (!isEdit) expect(arrivals(next.value).at(-1)).toBe(typedMin);
        plan = next.value;
      }
      planContentSchema.validateSync(plan, { strict: true });
    }),
    { seed: 6, numRuns: 400 },
  );
});

test('a stop is optional, has a limit, and reads back as it was written', () => {
  for (const value of [null, 0, 45, 120]) {
    expect(readOptionalMinutes(writeOptionalMinutes(value), 120)).toEqual({ ok: true, value });
  }
  expect(readOptionalMinutes('201', 120)).toMatchObject({ message: 'Type 2 h or less.' });
});

test('a comparison letters the fastest plan A, and lines up plans of an altered course', () => {
  const withoutSecond = <Item>(items: Item[]) => items.filter((_, index) => index !== 1);
  const older = makePlan({
    name: 'Older',
    course: makeCourse({ stations: withoutSecond(makeCourse().stations) }),
    splits: withoutSecond(valueOf(rescale(content, 840)).splits),
  });
  const { goals, stations } = comparePlans([makePlan(), older]);
  expect(goals.map(({ letter, plan }) => `${letter} ${plan.name}`)).toEqual([
    'A Older',
    'B 28:00 plan',
  ]);
  expect(stations.map(({ arrivals }) => arrivals.map(({ row }) => row?.elapsedMin))).toEqual([
    [90, 180],
    [undefined, 480],
    [405, 810],
    [570, 1140],
    [750, 1500],
    [840, 1680],
  ]);
});
