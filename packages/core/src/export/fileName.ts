import { plannedFinishMin } from '../plan/splits';
import type { Plan, Units } from '../plan/types';
import { foldText } from '../text/fold';
import { formatElapsed } from '../time/format';
import type { PdfLayout } from './types';

const ENDINGS = { csv: '.csv', plan: '.pdf', crew: '-crew-sheet.pdf', card: '-pace-card.pdf' };

/** `western-states-endurance-run-100-mi-28h00-miles.csv`, in letters that every file system takes. */
export function exportFileName(plan: Plan, units: Units, format: PdfLayout | 'csv'): string {
  const goal = formatElapsed(plannedFinishMin(plan)).replace(':', 'h');
  const words = [
    plan.course.race_name,
    plan.course.distance_label,
    goal,
    units === 'mi' ? 'miles' : 'km',
  ];
  const plainWords = foldText(words.join(' ')).match(/[a-z0-9]+/g) ?? [];
  return plainWords.join('-') + ENDINGS[format];
}
