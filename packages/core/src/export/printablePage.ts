import qrcode from 'qrcode-generator';
import { PLAN_LIMITS } from '../plan/limits';
import { formatPlanClock } from '../plan/table';
import type { Plan } from '../plan/types';
import { raceProgress, type RaceProgress } from '../race/progress';
import { cleanLine } from '../text/clean';
import { formatDate, formatElapsed } from '../time/format';
import { localDateAt, localTimeAt } from '../time/zone';
import { formatDistance } from '../units/units';
import { crewSheet } from './crewSheet';
import { markup, type Markup } from './markup';
import { paceCard } from './paceCard';
import { planSheet } from './planSheet';
import { printStyles } from './printStyles';
import type { PrintOptions } from './types';

const layouts = { plan: planSheet, crew: crewSheet, card: paceCard };

/** The one template behind every PDF, on phones and on the website. It loads nothing. */
export function printablePage(plan: Plan, options: PrintOptions): string {
  const { layout, paper, followUrl } = options;
  const progress = raceProgress(plan);
  const title = cleanLine(plan.name, PLAN_LIMITS.nameLength);
  const facts = describeRace(progress, options).map((line) => markup`<p>${line}</p>`);
  const qr = layout === 'crew' && followUrl !== null && followCode(followUrl);
  return markup`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${title}</title><style>${printStyles(paper, progress.rows)}</style></head>
<body class="${layout}">
<header><div><h1>${title}</h1>${facts}</div>${qr}</header>
${layouts[layout](progress, options)}
</body>
</html>`.source;
}

function describeRace(progress: RaceProgress, { units }: PrintOptions): string[] {
  const { plan, startAt, zone, summary, darkness } = progress;
  const distance = formatDistance(summary.distanceKm, units);
  const start = `${formatDate(localDateAt(startAt, zone))} ${localTimeAt(startAt, zone)}`;
  const sun =
    darkness?.events.map(({ kind, at }) => `${kind} ${formatPlanClock(at, progress)}`) ?? [];
  return [
    `${plan.course.race_name}, ${distance} in ${formatElapsed(summary.finishMin)}`,
    `Start ${start} (${zone.name.replaceAll('_', ' ')})`,
    ...(darkness?.nights.length ? [['Shaded rows are in the dark', ...sun].join(' · ')] : []),
  ];
}

function followCode(url: string): Markup {
  const code = qrcode(0, 'M');
  code.addData(url);
  code.make();
  const picture = { source: code.createSvgTag({ margin: 0, scalable: true }) };
  return markup`<figure>${picture}<figcaption>Follow live<br>${url}</figcaption></figure>`;
}
