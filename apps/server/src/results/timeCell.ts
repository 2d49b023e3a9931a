import { DAY_S, formatSeconds, HOUR_S } from './seconds';

/** A time as written, before it is known to be elapsed or on the clock. */
export interface Stamp {
  seconds: number;
  /** Written with am, pm, a weekday or a date. */
  looksLikeClock: boolean;
  /** Sunday is 0. */
  weekday: number | null;
}

/** An arrival, then a departure if the cell holds both. Empty for a placeholder. */
export type TimeCell = (Stamp | null)[];

const LONGEST_CELL = 80;
const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

const PLACEHOLDER = /^([-:./?*_x ]*|#?n\/?a|nan|nat|null|none)$/;
const DURATION = /^(-)?(\d{1,6}):([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?$/;
const WITH_UNITS = /^(\d+) ?h ?(\d\d?)(?: ?(?:min|m|'|:)(?: ?(\d\d?) ?(?:s|"|'')?)?)?$/;
const WITH_DOTS = /^(\d\d?)\.(\d\d)\.(\d\d)$/;
const WITH_DAYS = /^(\d) ?(?:days?|d),? ?(\d.+)$/;
const CLOCK =
  /^(?:(?<before>[a-z]{3,9})\.?,? )?(?:(?<date>\d{1,4}[-/.]\d\d?[-/.]\d{1,4}),?[ t])?(?<time>\d\d?:[\d:.]+) ?(?:(?<half>[ap])\.?(?:m\.?)?)?(?: \(?(?<after>[a-z]{3,9})\)?)?$/;
const DAY_FRACTION = /^\d([.,]\d+)?$/;
const PAIR_SEPARATOR = /[-/ ]/g;

function toSeconds(hours = '0', minutes = '0', seconds = '0'): number {
  const wholeSeconds = Math.round(Number(seconds.replace(',', '.')));
  return Number(hours) * HOUR_S + Number(minutes) * 60 + wholeSeconds;
}

function parseDuration(text: string): number | undefined {
  const plain = DURATION.exec(text);
  if (plain) {
    const seconds = toSeconds(plain[2], plain[3], plain[4]);
    return plain[1] ? 0 - seconds : seconds;
  }
  const [, hours, minutes, seconds = '0'] = WITH_UNITS.exec(text) ?? WITH_DOTS.exec(text) ?? [];
  if (Number(minutes) < 60 && Number(seconds) < 60) return toSeconds(hours, minutes, seconds);
  const [, days, rest] = WITH_DAYS.exec(text) ?? [];
  const restS = rest === undefined ? undefined : parseDuration(rest);
  return restS === undefined ? undefined : Number(days) * DAY_S + restS;
}

function parseClock(text: string): Stamp | undefined {
  const { before, date = '', time = '', half, after } = CLOCK.exec(text)?.groups ?? {};
  const writtenS = parseDuration(time);
  if (writtenS === undefined || writtenS >= (half ? 13 * HOUR_S : DAY_S)) return undefined;
  const seconds = half ? (writtenS % (DAY_S / 2)) + (half === 'p' ? DAY_S / 2 : 0) : writtenS;

  const dayName = before ?? after;
  if (dayName) {
    const weekday = WEEKDAYS.findIndex((name) => name.startsWith(dayName));
    return weekday < 0 ? undefined : { seconds, looksLikeClock: true, weekday };
  }
  // Spreadsheets export a duration of over a day as a date around 1900.
  if (/1899|190[04]/.test(date)) return { seconds, looksLikeClock: false, weekday: null };
  // Only an ISO date names its day for certain: 06/07 is June in one country and July in the next.
  const weekday = /^\d{4}-\d\d-\d\d$/.test(date) ? new Date(date).getUTCDay() : NaN;
  return { seconds, looksLikeClock: true, weekday: Number.isNaN(weekday) ? null : weekday };
}

/** `null` for a placeholder and `undefined` for anything else that is not a time. */
function parseStamp(text: string): Stamp | null | undefined {
  if (PLACEHOLDER.test(text)) return null;
  const seconds = parseDuration(text);
  return seconds === undefined
    ? parseClock(text)
    : { seconds, looksLikeClock: false, weekday: null };
}

/** Placeholders hold dashes too, so every separator is tried, and a minus sign is not a sign. */
function parsePair(text: string): TimeCell | undefined {
  for (const { index } of text.matchAll(PAIR_SEPARATOR)) {
    const halves = [text.slice(0, index).trim(), text.slice(index + 1).trim()];
    if (halves.some((half) => /^-\d/.test(half))) continue;
    const [arrival, departure] = halves.map(parseStamp);
    if (arrival !== undefined && departure !== undefined) return [arrival, departure];
  }
  return undefined;
}

/** How a spreadsheet stores a time, and shows it once the cell has lost its format. */
export function isDayFraction(cell: string): boolean {
  return cell.length > 6 && DAY_FRACTION.test(cell);
}

/** `undefined` when the cell holds neither times nor a placeholder. */
export function parseTimeCell(cell: string, numbersAreDays = false): TimeCell | undefined {
  if (cell.length > LONGEST_CELL) return undefined;
  if (numbersAreDays && DAY_FRACTION.test(cell)) {
    return parseTimeCell(formatSeconds(Number(cell.replace(',', '.')) * DAY_S));
  }
  const text = DURATION.test(cell)
    ? cell
    : cell
        .normalize('NFKC')
        .toLowerCase()
        .replace(/^'|^="|"$|\*$|\p{Cf}/gu, '')
        .replace(/[\p{Pd}−]/gu, '-')
        .replace(/\s+/g, ' ')
        .trim();
  const stamp = parseStamp(text);
  if (stamp === undefined) return parsePair(text);
  return stamp ? [stamp] : [];
}

export function holdsTime(cell: string): boolean {
  if (!/\d ?[:.,h]/i.test(cell)) return false;
  return parseTimeCell(cell, isDayFraction(cell))?.some(Boolean) ?? false;
}
