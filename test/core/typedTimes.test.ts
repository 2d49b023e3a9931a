import { formatDuration, formatElapsed } from '@pace/core/time/format';
import { parseClockTime } from '@pace/core/time/parseClockTime';
import { parseDate } from '@pace/core/time/parseDate';
import { parseDuration, parseTarget } from '@pace/core/time/parseDuration';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const refused = { ok: false, message: expect.stringMatching(/\w+.*\.$/), suggestions: [] };

describe('a target', () => {
  test.each(['28', '28:00', '28h', '28:00:00', ' 28:00 ', '2800', '28:', '28.0', '２８：００'])(
    '"%s" is 28:00',
    (text) => expect(parseTarget(text)).toEqual({ ok: true, value: 1680 }),
  );

  test.each(['745', '0745', '7:45', '7h45', '7 H 45 min', '7 45', '465 min', '\u200e7:45\u00a0'])(
    '"%s" is 7:45',
    (text) => expect(parseTarget(text)).toEqual({ ok: true, value: 465 }),
  );

  test.each([
    ['28.5', 'Did you mean 28:30?'],
    ['28,5 h', 'Did you mean 28:30?'],
    ['28.30', 'Did you mean 28:30?'],
    ['28.25', 'Did you mean 28:15 or 28:25?'],
    ['23:59:59', 'Did you mean 23:59?'],
  ])('"%s" asks', (text, message) => {
    expect(parseTarget(text)).toMatchObject({ ok: false, message });
  });

  test.each(['', '28:60', '2875', '28:5', '-28', '1e3', 'soon', '28000'])(
    '"%s" is refused',
    (text) => expect(parseTarget(text)).toEqual(refused),
  );
});

test.each([
  ['45', 45],
  ['90', 90],
  ['145', 105],
  ['1:45', 105],
  [':45', 45],
  ['120m', 120],
  ['2h', 120],
])('the duration "%s" is %d minutes', (text, value) => {
  expect(parseDuration(text)).toEqual({ ok: true, value });
});

describe('a clock time', () => {
  test.each([
    ['12:45:', '12:45'],
    ['1245', '12:45'],
    ['12.45', '12:45'],
    ['12:45 pm', '12:45'],
    ['12h45', '12:45'],
    ['12:45:30', '12:45'],
    ['12:45 A.M.', '00:45'],
    ['745', '07:45'],
    ['7:45\u202fPM', '19:45'],
    ['5', '05:00'],
  ])('"%s" is %s', (text, value) => expect(parseClockTime(text)).toEqual({ ok: true, value }));

  test.each(['25:61', '24:00', '12:60', '7:5', '13:00 am', '0:30 pm', '12345', ''])(
    '"%s" is refused',
    (text) => expect(parseClockTime(text)).toEqual(refused),
  );
});

describe('a date', () => {
  test.each([
    '2027-06-26',
    '20270626',
    '2027/6/26',
    '26.6.2027',
    '6/26/2027',
    'June 26th, 2027',
    ' Sat 26 Jun 2027 ',
  ])('"%s" is read', (text) => expect(parseDate(text)).toEqual({ ok: true, value: '2027-06-26' }));

  test.each([
    ['6/7/2027', ['Mon 7 Jun 2027', 'Tue 6 Jul 2027']],
    ['Sat 27 Jun 2027', ['Sun 27 Jun 2027']],
  ])('"%s" asks', (text, suggestions) => {
    expect(parseDate(text)).toMatchObject({ ok: false, suggestions });
  });

  test.each(['', '26 Jun', '2027-02-29', '2207-06-26', '26 Juno 2027', 'Jun Jul 2027'])(
    '"%s" is refused',
    (text) => expect(parseDate(text)).toEqual(refused),
  );
});

describe('whatever is typed', () => {
  const keys = fc.constantFrom(...'00112233456789::., hm-/', 'pm', 'am', 'jun', '2027');
  const typing = fc.oneof(
    { weight: 9, arbitrary: fc.array(keys, { maxLength: 6 }).map((typed) => typed.join('')) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  );
  const options = { seed: 3, numRuns: 3000 };
  const nonZeroDigits = (text: string) => text.normalize('NFKC').replace(/[^1-9]/g, '');

  test('no field crashes, and each accepts its own suggestions', () => {
    fc.assert(
      fc.property(typing, (text) =>
        [parseTarget, parseDuration, parseClockTime, parseDate].every((parse) => {
          const parsed = parse(text);
          return parsed.ok || parsed.suggestions.every((suggestion) => parse(suggestion).ok);
        }),
      ),
      options,
    );
  });

  test('an accepted duration is whole minutes, made of the digits that were typed', () => {
    fc.assert(
      fc.property(typing, fc.constantFrom(parseTarget, parseDuration), (text, parse) => {
        const parsed = parse(text);
        if (!parsed.ok) return;
        expect(Number.isInteger(parsed.value)).toBe(true);
        const spellings = [formatElapsed(parsed.value), String(parsed.value)];
        expect(spellings.map(nonZeroDigits)).toContain(nonZeroDigits(text));
      }),
      options,
    );
  });

  test('an accepted 24-hour time is made of the digits that were typed', () => {
    fc.assert(
      fc.property(typing, (text) => {
        const parsed = parseClockTime(text);
        if (!parsed.ok || /[ap]m/.test(text)) return;
        const withoutSeconds = text.replace(/(:\d\d):\d\d/, '$1');
        expect(nonZeroDigits(parsed.value)).toBe(nonZeroDigits(withoutSeconds));
      }),
      options,
    );
  });

  test('every duration reads back from each way of writing it', () => {
    fc.assert(
      fc.property(fc.nat(5999), (value) => {
        const written = formatElapsed(value);
        for (const text of [written, written.replace(':', ''), formatDuration(value)]) {
          expect(parseTarget(text)).toEqual({ ok: true, value });
          expect(parseDuration(text)).toEqual({ ok: true, value });
        }
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});
