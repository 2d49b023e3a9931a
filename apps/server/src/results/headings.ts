import type { CourseStation } from './types';
import { toWords } from './words';

export interface HeadingMatch {
  /** Indexes of the stations that go by this name: several when the course returns to a place. */
  candidates: number[];
  isDeparture: boolean;
}

export type HeadingMatcher = (heading: string) => HeadingMatch | null;

const ABBREVIATIONS = new Map(
  Object.entries({
    rd: 'road',
    lk: 'lake',
    ck: 'creek',
    crk: 'creek',
    co: 'county',
    hwy: 'highway',
    mt: 'mount',
    mtn: 'mountain',
    st: 'saint',
  }),
);

const ARRIVAL = 'in out|in|arrival|arrived?|arr';
const DEPARTURE = 'out|departure|depart(?:ed)?|dep';
const DISTANCE = '(?:miles?|mi|km) ?\\d+(?: \\d+)?|\\d+(?: \\d+)? ?(?:miles?|mi|km)';
const TIME = 'time of day|time|elapsed|clock|split|hh? mm(?: ss)?';

/** What timers add before or after a station's name. The group captures a departure. */
const NOTE = `(?:${ARRIVAL}|(${DEPARTURE})|${DISTANCE}|${TIME})`;
const TRAILING_NOTE = new RegExp(` ${NOTE}$`);
const LEADING_NOTE = new RegExp(`^${NOTE} `);
const ONLY_SIDE = new RegExp(`^(time )?(${ARRIVAL}|${DEPARTURE})( time)?$`);
const VISIT = / (\d|i+|outbound|inbound|return)$/;

/** A heading such as "Out", which needs the station's name beside or above it. */
export function isOnlySide(heading: string): boolean {
  return ONLY_SIDE.test(toWords(heading));
}

function toKey(words: string): string {
  return words
    .split(' ')
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join('');
}

/** "Dardanelles (Cal-1)" also goes by either part, and "St Elmo 2" by "St Elmo". */
function shortForms(name: string): string[] {
  const [, outside, inside] = /^(.+)\((.+)\)$/.exec(name) ?? [];
  return outside && inside ? [outside, inside] : [toWords(name).replace(VISIT, '')];
}

function indexByKey(namesOfStations: string[][]): Map<string, number[]> {
  const index = new Map<string, number[]>();
  namesOfStations.forEach((names, station) => {
    for (const key of new Set(names.map((name) => toKey(toWords(name))))) {
      if (key) index.set(key, [...(index.get(key) ?? []), station]);
    }
  });
  return index;
}

export function createHeadingMatcher(stations: CourseStation[]): HeadingMatcher {
  const byName = indexByKey(stations.map(({ name, aliases }) => [name, ...aliases]));
  const byShortForm = indexByKey(
    stations.map(({ name, is_finish }) =>
      is_finish ? [...shortForms(name), 'finish', 'finish line'] : shortForms(name),
    ),
  );

  function stationsCalled(words: string): number[] | undefined {
    const visits = byName.get(toKey(words.replace(VISIT, ''))) ?? [];
    const key = toKey(words);
    return byName.get(key) ?? byShortForm.get(key) ?? (visits.length > 1 ? visits : undefined);
  }

  // Notes come off one at a time, because a station's own name can end in "In" or "Time".
  function match(words: string, isDeparture: boolean): HeadingMatch | null {
    const candidates = stationsCalled(words);
    if (candidates) return { candidates, isDeparture };
    const pattern = [TRAILING_NOTE, LEADING_NOTE].find((note) => note.test(words));
    if (!pattern) return null;
    return match(words.replace(pattern, ''), isDeparture || Boolean(pattern.exec(words)?.[1]));
  }

  return (heading) => match(toWords(heading), false);
}
