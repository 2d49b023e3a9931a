import type { Paper } from './types';

const POINTS_PER_MM = 72 / 25.4;

export const PAGE_MARGIN_MM = 12;
export const PAGE_MARGIN_POINTS = Math.round(PAGE_MARGIN_MM * POINTS_PER_MM);

export const PAPER_POINTS: Record<Paper, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
