import { accept, refuse, tidyTyped, type Parsed } from './parsed';
import type { LocalTime } from './types';

const CLOCK_TIME = /^(\d{1,2})(?: ?[:.,h]? ?(\d\d))?[:.h]? ?(?:([ap])(?:\.? ?m\.?)?)?$/;
const WITH_SECONDS = /^(\d{1,2}:\d\d):[0-5]\d/;

/** `12:45`, `1245`, `12.45` and `12:45 pm` are all 12:45. With no am or pm it is a 24-hour time. */
export function parseClockTime(text: string): Parsed<LocalTime> {
  const parts = CLOCK_TIME.exec(tidyTyped(text).replace(WITH_SECONDS, '$1'));
  if (!parts) return refuse('Type a time of day, such as 07:45 or 1945.');

  const [, typedHour, minute = '00', half] = parts;
  let hour = Number(typedHour);
  if (hour > 23 || Number(minute) > 59) return refuse('Type a time from 00:00 to 23:59.');
  if ((half === 'a' && hour > 12) || (half === 'p' && hour === 0)) {
    return refuse('With am or pm, type an hour from 1 to 12.');
  }
  if (half !== undefined) hour = (hour % 12) + (half === 'p' ? 12 : 0);
  return accept(`${String(hour).padStart(2, '0')}:${minute}`);
}
