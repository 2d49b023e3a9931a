import { cleanLine, cleanText, isStorableText } from '@pace/core/text/clean';
import { matchesSearch } from '@pace/core/text/fold';
import {
  formatDistance,
  formatHeight,
  formatPace,
  heightFigure,
  paceMinPerKm,
} from '@pace/core/units/units';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test('a pace of 16.995 min/mi is 17:00, never 16:60', () => {
  expect(formatPace(paceMinPerKm(16.995, 1.609344), 'mi')).toBe('17:00/mi');
});

test.each([
  ['mi', ['100.0 mi', '18,091 ft', '16:48/mi']],
  ['km', ['160.9 km', '5,514 m', '10:26/km']],
] as const)('a 28-hour hundred in %s', (units, expected) => {
  const km = 160.9344;
  const pace = formatPace(paceMinPerKm(1680, km), units);
  expect([formatDistance(km, units), formatHeight(5514, units), pace]).toEqual(expected);
});

test('unknown stays unknown, and zero stays zero', () => {
  expect(formatHeight(null, 'km')).toBe('unknown');
  expect(formatPace(paceMinPerKm(5, 0), 'km')).toBe('unknown');
  expect([heightFigure(null, 'mi'), heightFigure(0, 'mi')]).toEqual(['–', '0']);
});

test.each([
  ['=SUM(A1)', '=SUM(A1)'],
  ['<b>x</b>', '<b>x</b>'],
  ['A\u0000 goal', 'A goal'],
  ['Go \ud83c', 'Go'],
  [' two\n\tlines ', 'two lines'],
  ['🏃‍♀️ Arête', '🏃‍♀️ Arête'],
])('the name %j is kept as %j', (text, expected) => {
  expect(cleanLine(text, 80)).toBe(expected);
});

test('a note keeps its lines, and is not cut through an emoji', () => {
  expect(cleanText('Ice\r\nSoup 🍜', 10)).toBe('Ice\nSoup');
});

test('cleaned text fits, survives UTF-8, and needs no second cleaning', () => {
  const unit = fc.constantFrom('a', ' ', '\n', '\r', '\u0000', '\ud83c', '\udfc3', 'é');
  fc.assert(
    fc.property(
      fc.string({ unit }),
      fc.nat(8),
      fc.constantFrom(cleanLine, cleanText),
      (text, limit, clean) => {
        const cleaned = clean(text, limit);
        expect(cleaned.length).toBeLessThanOrEqual(limit);
        expect(Buffer.from(cleaned).toString()).toBe(cleaned);
        expect(isStorableText(cleaned)).toBe(true);
        expect(clean(cleaned, limit)).toBe(cleaned);
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});

test.each([
  ['SaintéLyon', 'SAINTELYON', true],
  ['Tromsø Skyrace', 'sky tromso', true],
  ['Devil’s Thumb', "devil's", true],
  ['Ultra-Trail du Mont-Blanc', ' mont blanc ', true],
  ['Western States', 'eastern', false],
])('searching "%s" for "%s" gives %s', (text, query, expected) => {
  expect(matchesSearch(text, query)).toBe(expected);
});
