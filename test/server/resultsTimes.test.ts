import { describe, expect, test } from 'vitest';
import { readAsClean } from '../support/resultsFiles';

const HEADER = 'Ash Road,Birch,Côte,Finish';
const ELAPSED_FIELD = [
  '2:20,11:00,21:30,25:00',
  '2:30,12:00,24:20,28:05',
  '3:00,15:00,29:00,34:00',
];
const CLOCK_FIELD = [
  '07:20,16:00,02:30,06:00',
  '07:30,17:00,05:20,09:05',
  '08:00,20:00,10:00,15:00',
];

/** The last row's times, in the notation of the rows above. */
async function readLast(rows: string[], options = {}, header = HEADER) {
  const runner = (await readAsClean([header, ...rows].join('\n'), options)).runners.at(-1)!;
  const show = (min?: number | null) =>
    typeof min === 'number' ? `${Math.floor(min / 60)}:${String(min % 60).padStart(2, '0')}` : '';
  const stops = runner.arrival_min.map((arrival, at) =>
    [show(arrival), show(runner.departure_min[at])].filter(Boolean).join('-'),
  );
  return [...stops, show(runner.finish_min)].join();
}

describe('elapsed times', () => {
  test.each([
    ['one wrapped hour', '2:40,13:00,1:10,29:00', '2:40,13:00,25:10,29:00'],
    ['a wrapped finish', '2:40,13:00,1:10,5:00', '2:40,13:00,25:10,29:00'],
    ['a wrap after missed splits', '3:00,,5:00,34:00', '3:00,,29:00,34:00'],
    ['a wrap within a stop', '2:30,12:00,23:55-0:05,28:00', '2:30,12:00,23:55-24:05,28:00'],
    ['a drop at 24:00 sharp', '2:30,12:00,0:00,', '2:30,12:00,24:00,'],
  ])('restores %s', async (_, written, meant) => {
    expect(await readLast([...ELAPSED_FIELD, written])).toBe(meant);
  });

  test.each([
    ['a departure before the arrival', '2:30,11:05-11:04,,'],
    ['a time that is too early', '2:30,1:00,24:20,28:05'],
    ['a time that is too late', '2:30,33:00,23:00,26:00'],
    ['a time that a day later would follow the finish', '2:30,12:00,8:00,28:05'],
    ['a time that a day later would be past the cutoff', '3:10,17:00,12:00,'],
    ['a time that a day later would be far too slow', '2:20,11:00,8:30,'],
    ['nonsense hours', '2:30,9999:00,23:00,26:00'],
  ])('keeps %s as published', async (_, written) => {
    expect(await readLast([...ELAPSED_FIELD, written])).toBe(written);
  });

  test('restores the last time of a runner who was stopped just after the cutoff', async () => {
    const wrapped = ['2:20,11:00,21:30,1:00', '2:30,12:00,0:20,4:05', '3:00,15:00,5:00,10:00'];
    expect(await readLast([...wrapped, '3:20,18:00,12:05,'])).toBe('3:20,18:00,36:05,');
  });

  test('refuses a clock time among them', async () => {
    await expect(readLast([...ELAPSED_FIELD, '2:30,5:00 PM,,'])).rejects.toThrow(
      'Row 5 has a clock time among elapsed times',
    );
  });

  test('takes a very slow first leg when the clock is ruled out', async () => {
    expect(await readLast(['4:50,12:00,20:00,23:00'])).toBe('4:50,12:00,20:00,23:00');
  });

  test('refuses times for each leg', async () => {
    const legs = ['2:20,9:40,9:30,3:30', '2:30,10:30,10:20,3:45', '3:00,13:00,12:00,5:00'];
    await expect(readLast(legs)).rejects.toThrow("Row 2: The times don't rise");
  });

  test('refuses a column of minutes and seconds', async () => {
    await expect(readLast(['58:30,6:00:00,12:00:00,14:00:00'])).rejects.toThrow(
      'Row 2: A time reads as 58:30:00',
    );
  });
});

describe('clock times', () => {
  test.each([
    ['midnight within a stop', '08:30,23:55-00:10,,', '3:30,18:55-19:10,,'],
    ['a departure before the arrival', '07:30,17:00-16:59,05:20,', '2:30,12:00-11:59,24:20,'],
    ['a gap of over a day', '08:00,,10:00,15:00', '3:00,,29:00,34:00'],
    ['a finish alone', ',,,14:00', ',,,33:00'],
    ['am and pm', '7:30 AM,5:00 p.m.,12:20 am,4:05am', '2:30,12:00,19:20,23:05'],
    ['weekdays', 'Sat 7:30AM,Sat 17:00 / Sat 17:05,5:20 (Sun),', '2:30,12:00-12:05,24:20,'],
    ['a wrong weekday as published', 'Sat 7:30,Sun 17:00,Sun 5:20,', '2:30,36:00,24:20,'],
    ['dates', '2025-08-09 07:30,,2025-08-10T05:20:00,8/10/2025 9:05', '2:30,,24:20,28:05'],
  ])('reads %s', async (_, written, meant) => {
    expect(await readLast([...CLOCK_FIELD, written])).toBe(meant);
  });

  test('reads an elapsed finish beside them', async () => {
    const meant = '2:00,9:00,17:00,20:00';
    expect(await readLast(['07:00,14:00,22:00,20:00'])).toBe(meant);
    expect(await readLast(['07:00,14:00,22:00,01:01,20:00'], {}, `${HEADER},Time`)).toBe(meant);
  });

  test("counts from the year's own start, or the runner's", async () => {
    const facts = { years: { 2025: { coverage: 'starters', start_time_local: '06:00' } } };
    const [written, meant] = ['08:30,18:00,06:20,10:05', '2:30,12:00,24:20,28:05'];
    expect(await readLast([written], { facts })).toBe(meant);
    expect(await readLast([`06:00,${written}`], {}, `Start,${HEADER}`)).toBe(meant);
    await expect(readLast([written], { facts, name: 'timer.csv' })).rejects.toThrow(
      'differs from year to year',
    );
  });

  test.each([
    ['2025-11-01', '07:30,17:00,04:20,08:05'],
    ['2025-03-08', '07:30,17:00,06:20,10:05'],
  ])('allows for the clocks changing after a start on %s', async (date, written) => {
    const facts = { years: { 2025: { coverage: 'starters', date } } };
    expect(await readLast([written], { facts })).toBe('2:30,12:00,24:20,28:05');
  });

  test('name a row whose runner may have rested for over 12 hours', async () => {
    const remarksOn = async (...rows: string[]) => {
      const text = [HEADER, ...CLOCK_FIELD, ...rows].join('\n');
      return (await readAsClean(text, { facts: { cutoff: '48:00' } })).remarks;
    };
    expect(await remarksOn('07:20,16:00,16:30,20:00')).toMatch(/may be a day later.*: row 5\./);
    expect(await remarksOn()).not.toContain('a day later');
  });

  test('are refused without a start', async () => {
    await expect(readLast(CLOCK_FIELD, { facts: { start_time_local: null } })).rejects.toThrow(
      /Row 2: 7:20:00 .* "start_time_local"/,
    );
  });

  test('are refused when a lone time fits two days', async () => {
    await expect(
      readLast([...CLOCK_FIELD, ',,,23:00'], { facts: { cutoff: '48:00' } }),
    ).rejects.toThrow('Row 5: The first time could be 18:00:00 or 42:00:00');
  });
});

test('a start near midnight is ambiguous until course.json says which times these are', async () => {
  const rows = ['2:00,9:00,17:00,20:00'];
  const stating = (times?: string) => ({
    facts: { start_time_local: '23:30', years: { 2025: { coverage: 'starters', times } } },
  });
  await expect(readLast(rows, stating())).rejects.toThrow(/Row 2: .* elapsed times or clock times/);
  expect(await readLast(rows, stating('elapsed'))).toBe(rows[0]);
  expect(await readLast(rows, stating('clock'))).toBe('2:30,9:30,17:30,20:30');
});
