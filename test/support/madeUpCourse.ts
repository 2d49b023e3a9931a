import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Duration } from 'luxon';

export interface MadeUpCourse {
  slug: string;
  race?: string;
  /** Name and kilometre, with the finish last. */
  stations?: [string, number][];
  finisherCount?: number;
  /** More lines for the results file. */
  extraRows?: string[];
}

const MADE_UP_STATIONS: [string, number][] = [
  ['Twin Lakes', 20],
  ['Hope Pass', 40],
  ['Twin Lakes', 60],
  ['Finish', 80],
];

const toCell = (minutes: number) => Duration.fromObject({ minutes }).toFormat('h:mm:ss');

/** Writes a course folder of invented runners, who finish in 10 to 16 hours and slow as they go. */
export async function writeMadeUpCourse(parentDir: string, course: MadeUpCourse) {
  const { slug, race = slug, stations = MADE_UP_STATIONS, finisherCount = 61 } = course;
  const distanceKm = stations.at(-1)![1];
  const onTheWay = stations.slice(0, -1);
  const rows = Array.from({ length: finisherCount }, (_, rank) => {
    const finishMin = 600 + (360 * rank) / (finisherCount - 1);
    const fade = 1.1 + ((rank * 37) % 101) / 1000;
    const splitsMin = onTheWay.map(([, km]) => finishMin * (km / distanceKm) ** fade);
    return `F,finished,${[finishMin, ...splitsMin].map(toCell)}`;
  });
  const files = {
    'course.json': JSON.stringify({
      race,
      distance_label: '50 mi',
      region: 'Nowhere',
      timezone: 'America/Los_Angeles',
      start_time_local: '05:00',
      course_as_of: 2026,
      years: { 2026: { date: '2026-08-15', coverage: 'finishers' } },
      credit: { publisher: 'Invented for a test' },
    }),
    'stations.csv': ['seq,name,cum_km', ...stations.map((each, at) => `${at + 1},${each}`)].join(
      '\n',
    ),
    'results-2026.csv': [
      `gender,status,finish,${onTheWay.map(([name]) => name)}`,
      ...rows,
      ...(course.extraRows ?? []),
    ].join('\n'),
  };

  const dir = join(parentDir, slug);
  await mkdir(dir, { recursive: true });
  for (const [name, text] of Object.entries(files)) await writeFile(join(dir, name), text);
  return dir;
}
