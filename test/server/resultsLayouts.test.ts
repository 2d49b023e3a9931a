import { describe, expect, test } from 'vitest';
import { readAsClean } from '../support/resultsFiles';
import { makeWorkbook } from '../support/workbook';

const HEADER = 'gender,status,finish,Ash Road,Birch,Birch out,Côte (Hut)';
const ROWS = [
  'F,finished,28:05:00,2:30:00,12:00:00,12:10:00,24:20:00',
  'M,dnf,,3:00:00,15:00:00,,',
];
const CLEAN = [HEADER, ...ROWS].join('\n');

describe('the same results', () => {
  test.each([
    ['clean', CLEAN],
    ['with semicolons', CLEAN.replaceAll(',', ';')],
    ['with tabs', CLEAN.replaceAll(',', '\t')],
    ['with a byte-order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
    ['in capitals', CLEAN.toUpperCase()],
    ['with blank rows', CLEAN.replaceAll('\n', '\n\n,,,\n')],
    ['under a title', `Results, splits, 2025\nStart;05:00\n\n${CLEAN.replaceAll(',', ';')}`],
    ['with a repeated header', [HEADER, ROWS[0], HEADER, ROWS[1]].join('\n')],
    ['above a footer', `${CLEAN}\nAverage,,28:05:00,2:45:00\nPrinted by the timer`],
    [
      'with ranks, miles and placeholders',
      `Place,Time,Sex,ASH RD,Pos,Birch,Pos,Hut,Pos,Finish
       ,,,12.4,,49.7,,87,,99.4
       1,28:05:00,F,2:30,1,12:00:00-12:10:00,1,24:20,1,28:05
       2,,M,3:00,2,15:00:00---:--,2,--:--,,--:--`,
    ],
    [
      'with in and out in one cell',
      `Category,Status,Ash Road In / Out (Mile 12.4),Birch In / Out (80 km),Cote,Finish (Mile 99.4)
       Female 40,Finished,02:30 / --:--,12:00 / 12:10,24:20 / --:--,28:05:00
       M50-59,Dropped,03:00 / --:--,15:00 / --:--,--:-- / --:--,--:--:--
       M20-29,Not Started,--:-- / --:--,,,`,
    ],
    [
      'with a header of two rows',
      `,Ash Road,,Birch,,Côte (Hut),Finish
       Gender,Time,Rank,In,Out,Time,Time
       w,2h30,1,12h00,12h10,1 day 0:20:00,28h05m00s
       m,3h00,2,15h00,DNF,,`,
    ],
    [
      'as fractions of a day',
      `Sex,Ash Road,Birch,Out,Côte,Finish
       F,0.10416667,0.5,0.50694444,1.01388889,1.17013889
       M,0.125,0.625,,,`,
    ],
  ])('%s', async (_, content) => {
    expect(await readAsClean(content)).toMatchObject({ header: HEADER, rows: ROWS });
  });

  test.each([false, true])('in a workbook (1904 dates: %s)', async (date1904) => {
    const days = (hours: number, minutes = 0) => (hours + minutes / 60) / 24;
    const Splits = [
      ['Gender', 'Ash Road', 'Birch', 'Côte (Hut)', 'Finish'],
      ['F', days(2, 30), '12:00:00-12:10:00', days(24, 20), days(28, 5)],
      ['M', days(3), days(15), '--:--', '--:--'],
    ];
    const workbook = makeWorkbook({ Summary: [['Name', 'Time']], Splits }, { date1904 });
    const read = await readAsClean(workbook, { name: 'timer.xlsx' });
    expect(read).toMatchObject({ header: HEADER, rows: ROWS });
    expect(read.remarks).toContain('Only the sheet "Splits"');
  });
});

describe('a place that the course passes twice', () => {
  const stations = 'name,cum_km\nTwin Lakes,40\nTurn,80\nTwin Lakes,120\nFinish,160';

  test.each(['Twin Lakes,Turn,Twin Lakes', 'Twin Lakes 1,Turn,Twin Lakes (2)'])(
    'is two stations under %s',
    async (headings) => {
      const { runners } = await readAsClean(`${headings},Finish\n5:00,11:00,18:00,25:00`, {
        stations,
      });
      expect(runners[0]?.arrival_min).toEqual([300, 660, 1080]);
    },
  );

  test('is placed by its neighbours when timed once, and prints so that it reads back', async () => {
    const read = await readAsClean('Turn,Twin Lakes,Finish\n15:00,24:30-24:40,33:00', { stations });
    expect(read.runners[0]).toMatchObject({
      arrival_min: [null, 900, 1470],
      departure_min: [null, null, 1480],
    });
    const again = await readAsClean([read.header, ...read.rows].join('\n'), { stations });
    expect(again.runners).toEqual(read.runners);
  });

  test('is refused when nothing says which visit was timed', async () => {
    await expect(readAsClean('Twin Lakes,Finish\n18:00,25:00', { stations })).rejects.toThrow(
      'Row 1: "Twin Lakes" could be more than one station',
    );
  });

  test.each(['Camp,Camp,Camp', 'Camp,Camp,Finish'])('can be the finish: %s', async (headings) => {
    const loops = 'name,cum_km\nCamp,30\nCamp,60\nCamp,90';
    const { rows } = await readAsClean(`${headings}\n4:00,8:30,13:30`, { stations: loops });
    expect(rows).toEqual([',finished,13:30:00,4:00:00,8:30:00']);
  });
});

describe('who counts', () => {
  test('those who never started are left out, and the disqualified have no finish', async () => {
    const { rows, remarks } = await readAsClean(`Bib,Status,Ash Road,Finish
      1,Finisher,2:30,25:00
      2,DSQ,2:31,25:01
      3,D.N.S.,,
      4,,DNS,
      5,,,
      6,Withdrawn,,
      7,Buckle,2:32,25:02`);
    expect(rows).toEqual([
      ',finished,25:00:00,2:30:00',
      ',dnf,,2:31:00',
      ',dnf,,',
      ',finished,25:02:00,2:32:00',
    ]);
    expect(remarks).toContain('never started: row 4, row 5.');
    expect(remarks).toContain('Unknown status, so the finish time decides: row 8.');
  });

  test('a finish after the cutoff counts only with an official time', async () => {
    const { runners } = await readAsClean(
      'Time,Ash Road,Finish\n,3:00,35:00\n36:10,3:00,36:10\n,3:00,36:20\nDQ,3:00,30:00',
    );
    expect(runners.map((runner) => runner.finish_min)).toEqual([2100, 2170, null, null]);
  });

  test('a total that repeats the last split, or a row filled with zeros, is no finish', async () => {
    const { rows } = await readAsClean('Time,Ash Road,Birch\n12:00,2:30,12:00\n0:00,2:40,0:00');
    expect(rows).toEqual([',dnf,,2:30:00,12:00:00', ',dnf,,2:40:00,']);
  });
});

test('names unmatched columns and stray cells, and nothing about a runner', async () => {
  const read = await readAsClean(`Name,Bib,Town,Ash Road,Old Mill,Birch,Finish
    Ada Example,4711,Exampleton,2:30,6:00,ask Ada,28:05
    Bo Example,4712,Birch,2:40,6:10,12:00,29:00`);
  expect(read.remarks).toContain('Unmatched columns of times: "Old Mill"');
  expect(read.remarks).toContain('Not a time, so left empty: row 2 under "Birch"');
  expect(JSON.stringify(read)).not.toMatch(/Ada|Example|471/);
});

test.each([
  ['Name,Town,Time\nAda,Birch,28:05:00', 'no station splits'],
  ['Name,Birch,Finish\nAda,--:--,28:05:00', 'no station splits'],
  ['Ash Road,Birch\n2:30,12:00', 'Row 1: No column holds the finish'],
  ['Birch,Birch,Finish\n12:00,12:10,28:05', '"Birch" and "Birch" give the same time'],
  ['Birch,Finish\n12.45,28:05', 'Row 2: "12.45" under "Birch" is not clearly a time'],
  ['Name,Birch,Finish\nExample, Ada,12:00,28:05', 'Row 2 has more cells than the header'],
  ['Name,Birch,Finish\n"Ada,12:00,28:05\nBo,12:00,28:05', 'Row 2 has a stray quotation mark'],
  ['Elm,Oak\n1:00,2:00', "header that names this course's stations"],
  ['Birch,Finish\n', 'no runners'],
  ['', 'empty'],
])('refuses %j', async (content, cause) => {
  await expect(readAsClean(content)).rejects.toThrow(cause);
});

test.each(['utf16le', 'latin1'] as const)('refuses headings in %s', async (encoding) => {
  await expect(readAsClean(Buffer.from(CLEAN, encoding))).rejects.toThrow('not UTF-8');
});

test('picks the sheet of the year, and refuses to choose between equals', async () => {
  const sheet = (finish: string) => [
    ['Ash Road', 'Finish'],
    ['2:30', finish],
  ];
  const workbook = makeWorkbook({ 'Race 2024': sheet('25:00'), 'Race 2025': sheet('26:00') });
  const { rows } = await readAsClean(workbook, { name: 'results-2025.xlsx' });
  expect(rows).toEqual([',finished,26:00:00,2:30:00']);
  await expect(readAsClean(workbook, { name: 'all.xlsx' })).rejects.toThrow(
    '"Race 2024", "Race 2025"',
  );
});

describe('limits', () => {
  test('of size, rows and columns', async () => {
    await expect(readAsClean(new Uint8Array(50_000_001))).rejects.toThrow('limit of 50 MB');
    await expect(readAsClean('a\n'.repeat(250_001))).rejects.toThrow('limit of 250,000 rows');
    await expect(readAsClean('a,'.repeat(1001))).rejects.toThrow('limit of 1,000 columns');
  });

  test('of what a workbook unpacks to', async () => {
    const workbook = Buffer.from(makeWorkbook({ Splits: [['Finish']] }));
    const unpackedSizeOffset = 22;
    workbook.writeUInt32LE(1e9, unpackedSizeOffset);
    await expect(readAsClean(workbook, { name: 'a.xlsx' })).rejects.toThrow('unpacks to over');
  });

  test('of a small workbook with one cell far away', async () => {
    const workbook = makeWorkbook({ Splits: '<row r="200000"><c r="ZZ200000"><v>1</v></c></row>' });
    await expect(readAsClean(workbook, { name: 'a.xlsx' })).rejects.toThrow('over the limit');
  });

  test('a damaged workbook is named as such', async () => {
    const half = makeWorkbook({ Splits: [['Finish']] }).slice(0, 300);
    await expect(readAsClean(half, { name: 'a.xlsx' })).rejects.toThrow('not a readable workbook');
  });
});
