import { formatElapsed } from './format';
import { accept, ask, refuse, tidyTyped, type Parsed } from './parsed';

const HOURS = '(?:h|hrs?|hours?)';
const MINUTES = '(?:m|mins?|minutes?)';
const BARE_NUMBER = /^\d{1,2}$/;
/** A number pad has no colon, so the last two digits are the minutes. */
const NUMBER_PAD = /^(\d{1,2})(\d\d)$/;
const SEPARATED = /^(\d{1,3})(?: ?: ?| )(\d\d)(?::(\d\d))?:?$/;
const HOURS_FIRST = new RegExp(`^(\\d{1,3})(?::| ?${HOURS}(?: ?(\\d{1,2}) ?${MINUTES}?)?)$`);
const MINUTES_ONLY = new RegExp(`^(\\d{1,4}) ?${MINUTES}$|^:([0-5]\\d)$`);
const DECIMAL = new RegExp(`^(\\d{1,3})[.,](\\d{0,2}) ?(${HOURS})?$`);

/** A finish time in minutes. A bare `28` is hours; `28:00`, `2800` and `28h` mean the same. */
export function parseTarget(text: string): Parsed<number> {
  return parseMinutes(tidyTyped(text), 60, 'Type hours and minutes, such as 28:00 or 2800.');
}

/** A segment, stop or drive in minutes. A bare `45` is minutes, and `145` is 1:45. */
export function parseDuration(text: string): Parsed<number> {
  return parseMinutes(tidyTyped(text), 1, 'Type minutes, or hours and minutes: 45, 1:45 or 145.');
}

function parseMinutes(text: string, bareUnitMin: number, help: string): Parsed<number> {
  if (BARE_NUMBER.test(text)) return accept(Number(text) * bareUnitMin);

  const parts = NUMBER_PAD.exec(text) ?? SEPARATED.exec(text) ?? HOURS_FIRST.exec(text);
  if (parts) return fromParts(Number(parts[1]), Number(parts[2] ?? 0), Number(parts[3] ?? 0));

  const minutes = MINUTES_ONLY.exec(text);
  if (minutes) return accept(Number(minutes[1] ?? minutes[2]));

  const decimal = DECIMAL.exec(text);
  if (!decimal) return refuse(help);
  const [, whole, fraction = '', hoursWord] = decimal;
  const isWholeHours = Number(fraction) === 0 && (bareUnitMin === 60 || hoursWord !== undefined);
  return isWholeHours ? accept(Number(whole) * 60) : askAboutDecimal(Number(whole), fraction);
}

function fromParts(hours: number, minutes: number, seconds: number): Parsed<number> {
  if (minutes > 59) return refuse('The last two digits are minutes, from 00 to 59.');
  const totalMin = hours * 60 + minutes;
  return seconds === 0 ? accept(totalMin) : ask([formatElapsed(totalMin)]);
}

/** `28.25` is a quarter past to some people and 28:25 to others. */
function askAboutDecimal(hours: number, fraction: string): Parsed<number> {
  const readsAsMinutes = fraction.length === 2 && Number(fraction) < 60;
  const readsAsShare = !readsAsMinutes || Number(fraction) % 25 === 0;
  const readings = new Set<number>();
  if (readsAsShare) readings.add(Math.round(Number(`0.${fraction}`) * 60));
  if (readsAsMinutes) readings.add(Number(fraction));
  return ask([...readings].map((minutes) => formatElapsed(hours * 60 + minutes)));
}
