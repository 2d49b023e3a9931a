import { readCourseDefinition } from '@pace/server/results/courseFolder';
import { InputError } from '@pace/server/results/inputError';
import { formatResultsCsv } from '@pace/server/results/resultsCsv';
import { readResults } from '@pace/server/results/resultsFile';
import { parseCsv } from '@pace/server/results/table';
import type { CourseDefinition } from '@pace/server/results/types';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { writeCourseFolder } from '../support/resultsFiles';

const SETTINGS = { seed: 7, numRuns: 400 };
const HEADER = 'Place;Ash Road;Birch;Côte;Finish';
const START_MIN = 300;

const show = (min: number) => `${Math.floor(min / 60)}:${String(min % 60).padStart(2, '0')}`;
const toFile = (rows: string[][]) =>
  [HEADER, ...rows.map((cells, at) => [at + 1, ...cells].join(';'))].join('\n');
const read = (text: string, course: CourseDefinition) =>
  readResults([{ name: '', rows: parseCsv(text) }], course);

function readOrRefuse(text: string, course: CourseDefinition) {
  try {
    return read(text, course);
  } catch (error) {
    expect(error).toBeInstanceOf(InputError);
    return null;
  }
}

const race = fc
  .integer({ min: 18 * 60, max: 36 * 60 })
  .map((finishMin) => [0.09, 0.43, 0.86, 1].map((share) => Math.round(share * finishMin)));

test('any text is read to finite times or refused with a message', async () => {
  const course = await readCourseDefinition(await writeCourseFolder());
  const piece = fc.oneof(
    fc.constantFrom(
      ...';;;;\n\n"-/ ',
      '--:--',
      ' pm',
      'Sun ',
      'DNF',
      'Birch',
      '0.51234',
      '2025-13-40 ',
    ),
    fc.nat(3000).map(show),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const neverCrashes = fc.property(fc.array(piece, { size: 'medium' }), (pieces) => {
    for (const opening of ['', `${HEADER}\n1;`, `${HEADER}\n1;7:30;17:00;5:20;9:05\n2;`]) {
      const runners = readOrRefuse(opening + pieces.join(''), course)?.runners ?? [];
      expect(formatResultsCsv(runners, course.stations)).not.toMatch(/NaN|Infinity/);
    }
  });
  fc.assert(neverCrashes, SETTINGS);
});

test('every time read is the one in its own cell, give or take the start and whole days', async () => {
  const course = await readCourseDefinition(await writeCourseFolder());
  const fault = fc.oneof(
    fc.nat(3000),
    fc.constantFrom('', '--:--', 'DNF', '17', '25:61', '1:2', '?'),
  );
  const faults = fc.array(fc.option(fault, { freq: 2 }), { minLength: 4, maxLength: 4 });
  const row = fc
    .tuple(race, faults)
    .map(([times, wrong]) => times.map((min, at) => wrong[at] ?? min));
  let timesChecked = 0;
  const neverInvents = fc.property(
    fc.array(row, { minLength: 1 }),
    fc.boolean(),
    (rows, onClock) => {
      const written = rows.map((cells) =>
        cells.map((cell) =>
          onClock && typeof cell === 'number' ? (cell + START_MIN) % 1440 : cell,
        ),
      );
      const text = toFile(
        written.map((cells) => cells.map((cell) => (typeof cell === 'number' ? show(cell) : cell))),
      );
      const file = readOrRefuse(text, course);
      const offsets = file?.remarks.join().includes('Read as clock') ? [START_MIN, 0] : [0];
      file?.runners.forEach((runner, index) => {
        expect(runner.departure_min).toEqual([null, null, null]);
        [...runner.arrival_min, runner.finish_min].forEach((min, at) => {
          if (min === null) return;
          const given = written[index]![at];
          expect(given).toBeTypeOf('number');
          const allowed = at === 3 ? offsets : offsets.slice(0, 1);
          expect(allowed.map((offset) => (min + offset) % 1440)).toContain(Number(given) % 1440);
          timesChecked++;
        });
      });
    },
  );
  fc.assert(neverInvents, SETTINGS);
  expect(timesChecked).toBeGreaterThan(1000);
});

test('a field reads the same elapsed, wrapped, on the clock and printed clean', async () => {
  const course = await readCourseDefinition(await writeCourseFolder());
  const withGaps = fc
    .tuple(race, fc.subarray([1, 2, 3]))
    .map(([times, missed]) => times.map((min, at) => (missed.includes(at) ? null : min)));
  const notations = [
    (min: number) => min,
    (min: number) => min % 1440,
    (min: number) => (min + START_MIN) % 1440,
  ];
  const readsTheSame = fc.property(race, fc.array(withGaps, { maxLength: 8 }), (whole, others) => {
    const field = [whole, ...others];
    for (const write of notations) {
      const text = toFile(field.map((times) => times.map((min) => (min ? show(write(min)) : ''))));
      const { runners } = read(text, course);
      expect(runners.map((runner) => [...runner.arrival_min, runner.finish_min])).toEqual(field);
      expect(read(formatResultsCsv(runners, course.stations), course).runners).toEqual(runners);
    }
  });
  fc.assert(readsTheSame, { ...SETTINGS, numRuns: 150 });
});
