import type { CourseHistory } from '../forecast/types';
import type { Units } from '../plan/types';

export type Paper = 'a4' | 'letter';
export type PdfLayout = 'plan' | 'crew' | 'card';

export interface PrintOptions {
  layout: PdfLayout;
  paper: Paper;
  units: Units;
  /** For the crew sheet's arrival windows. */
  history: CourseHistory | null;
  /** For the crew sheet's QR code; `null` unless the plan is shared. */
  followUrl: string | null;
}
