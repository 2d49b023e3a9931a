import { DateTime } from 'luxon';
import { FIRST_RACE_YEAR, LAST_RACE_YEAR, LOCALE, isRaceDate } from './calendar';
import { formatDate } from './format';
import { accept, ask, refuse, tidyTyped, type Parsed } from './parsed';
import type { LocalDate } from './types';

type DateParts = [year: string | undefined, month: string | undefined, day: string | undefined];

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]* /;

/** Takes `2027-06-26`, `20270626`, `26 Jun 2027` and `6/26/2027`, and asks about `6/7/2027`. */
export function parseDate(text: string): Parsed<LocalDate> {
  const words = tidyTyped(text)
    .replace(/[ ,./-]+/g, ' ')
    .replace(/(\d)(?:st|nd|rd|th) /, '$1 ')
    .trim();
  const readings = readingsOf(words.replace(WEEKDAY, ''));
  if (readings.length === 0) return refuse('Type a date with its year, such as 26 Jun 2027.');

  const dates = [...new Set(readings.map(joinParts))].filter(isRaceDate);
  const [date] = dates;
  if (date === undefined) {
    return refuse(`Type a date on the calendar between ${FIRST_RACE_YEAR} and ${LAST_RACE_YEAR}.`);
  }
  const weekday = WEEKDAY.exec(words)?.[1] ?? '';
  const isCertain = dates.length === 1 && formatDate(date).toLowerCase().startsWith(weekday);
  return isCertain ? accept(date) : ask(dates.map(formatDate));
}

function readingsOf(words: string): DateParts[] {
  const yearFirst = /^(\d{4}) (\d\d?) (\d\d?)$/.exec(words) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(words);
  if (yearFirst) return [[yearFirst[1], yearFirst[2], yearFirst[3]]];

  const yearLast = /^(\d\d?|[a-z]{3,9}) (\d\d?|[a-z]{3,9}) (\d{4})$/.exec(words);
  if (!yearLast) return [];
  const [, first, second, year] = yearLast;
  return [
    [year, first, second],
    [year, second, first],
  ];
}

function joinParts([year, month = '', day = '']: DateParts): string {
  return `${year}-${monthNumber(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Anything that is not a month's name is passed on as it is. */
function monthNumber(word: string): string {
  for (let month = 1; month <= 12; month += 1) {
    const name = DateTime.utc(FIRST_RACE_YEAR, month, { locale: LOCALE }).toFormat('LLLL');
    if (name.toLowerCase().startsWith(word)) return String(month);
  }
  return word;
}
