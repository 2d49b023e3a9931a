import { planCsv } from '@pace/core/export/csv';
import { exportFileName } from '@pace/core/export/fileName';
import { printablePage } from '@pace/core/export/printablePage';
import { rescale } from '@pace/core/plan/edit';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { makeContent, makeCourse, makeLivePlan, makePlan } from '../support/plans';

const readBack = (plan, units = 'km') =>
  Papa.parse(planCsv(plan, units), { skipEmptyLines: true }).data;
const PRINT = { layout: 'plan', paper: 'a4', units: 'km', history: null, followUrl: null };

describe('CSV', () => {
  test('has the header, a line for each station and the summary last', () => {
    expect(planCsv(makeLivePlan([175, 490, null, 1140, 1510, 1675]), 'mi').split('\r\n')).toEqual([
      '\ufeffstation,cum_distance,seg_gain,planned_clock,planned_elapsed,seg_pace,actual_clock,delta',
      'Pine Hollow,12.4,2953,Sat 08:00,3:00,14:29,Sat 07:55,-0:05',
      'Twin Lakes,31.1,2297,Sat 13:00,8:00,16:06,Sat 13:10,0:10',
      'Col de l’Épée,49.7,4921,Sat 18:30,13:30,17:42,,',
      'Twin Lakes,68.4,984,Sun 00:00,19:00,17:42,Sun 00:00,0:00',
      '"Mill, Upper",88.9,2625,Sun 06:00,25:00,17:33,Sun 06:10,0:10',
      'Finish,100.0,656,Sun 09:00,28:00,16:11,Sun 08:55,-0:05',
      'Total,100.0,14436,Sun 09:00,28:00,16:48,Sun 08:55,-0:05',
      '',
    ]);
  });

  test('a 46:00 plan reads 46:00, and its clock cells carry the day', () => {
    const total = readBack(makePlan(rescale(makeContent(), 46 * 60).value)).at(-1);
    expect(total.slice(3, 5)).toEqual(['Mon 03:00', '46:00']);
  });

  test.each(['=SUM(A1)', '+1', '-2+3', '@cmd'])('the station %s stays text', (name) => {
    const course = makeCourse();
    course.stations[0].name = name;
    expect(readBack(makePlan({ course }))[1][0]).toBe(`'${name}`);
  });

  test('an unknown climb is empty, not 0', () => {
    const course = makeCourse({ gain_m: null });
    for (const station of course.stations) station.seg_gain_m = null;
    const gains = readBack(makePlan({ course })).map((cells) => cells[2]);
    expect(new Set(gains.slice(1))).toEqual(new Set(['']));
  });

  test('the file’s name gives the race and the units, whatever the plan is called', () => {
    const course = makeCourse({ race_name: 'SaintéLyon / Été' });
    const plan = makePlan({ course, name: '=SUM(A1)\0' });
    expect(exportFileName(plan, 'km', 'csv')).toBe('saintelyon-ete-100-mi-28h00-km.csv');
    expect(exportFileName(plan, 'mi', 'crew')).toBe(
      'saintelyon-ete-100-mi-28h00-miles-crew-sheet.pdf',
    );
  });
});

describe('the printable page', () => {
  test.each(['plan', 'crew', 'card'])('%s is one table, with the plan’s name as text', (layout) => {
    const page = printablePage(makePlan({ name: '<b>x</b>\0 =SUM(A1)\ud83c' }), {
      ...PRINT,
      layout,
    });
    expect(page.match(/<table/g)).toHaveLength(1);
    expect(page).toContain('<h1>&lt;b&gt;x&lt;/b&gt; =SUM(A1)</h1>');
  });

  test('the crew sheet has crew stations only, with windows and notes as text', () => {
    const { splits } = makeContent();
    splits[1].note = '<img src=x> ice & soup';
    const page = printablePage(makePlan({ splits }), { ...PRINT, layout: 'crew' });
    expect(page).not.toContain('Pine Hollow');
    expect(page.match(/Twin Lakes/g)).toHaveLength(2);
    expect(page.match(/\d\d:\d\d to /g)).toHaveLength(3);
    expect(page).toContain('&lt;img src=x&gt; ice &amp; soup');
  });

  test('the crew sheet ends at the finish, which not every race marks for crew', () => {
    const { splits } = makeContent();
    splits[5].crew = null;
    const page = printablePage(makePlan({ splits }), { ...PRINT, layout: 'crew' });
    expect(page).toContain('<b>Finish</b>');
  });

  test('the crew sheet carries a QR code only when the plan is shared', () => {
    const crew = { ...PRINT, layout: 'crew' };
    expect(printablePage(makePlan(), crew)).not.toContain('<svg');
    expect(
      printablePage(makePlan(), { ...crew, followUrl: 'https://pace.example/follow/ABCDEFGH' }),
    ).toContain('<svg');
  });
});
