import { string } from 'yup';
import { cleanLine } from '../text/clean';
import { formatDuration, formatElapsed } from '../time/format';
import { accept, refuse, type Parsed, type ParseFailure } from '../time/parsed';
import { parseDuration } from '../time/parseDuration';
import { editSegment } from './edit';
import { PLAN_LIMITS } from './limits';
import type { PlanContent, PlanSplit } from './types';

export const planNameSchema = string()
  .transform((text: string) => cleanLine(text, PLAN_LIMITS.nameLength))
  .required('Type a name for the plan.');

/** A stop, a drive or a wave's delay, where an empty field means none. */
export function readOptionalMinutes(text: string, maxMin: number): Parsed<number | null> {
  if (text.trim() === '') return accept(null);
  const parsed = parseDuration(text);
  const isTooLong = parsed.ok && parsed.value > maxMin;
  return isTooLong ? refuse(`Type ${formatDuration(maxMin)} or less.`) : parsed;
}

/** The text that `readOptionalMinutes` reads back as these minutes. */
export function writeOptionalMinutes(minutes: number | null): string {
  if (minutes === null) return '';
  return minutes < 60 ? String(minutes) : formatElapsed(minutes);
}

interface TypedSegments {
  content: PlanContent;
  /** By station index. Such a segment keeps its earlier time. */
  failures: Map<number, ParseFailure>;
}

/** The plan with the segment times typed so far, which are given by station index. */
export function applyTypedSegments(
  base: PlanContent,
  texts: ReadonlyMap<number, string>,
): TypedSegments {
  const failures = new Map<number, ParseFailure>();
  let content = base;
  for (const [index, text] of texts) {
    const minutes = parseDuration(text);
    const edited = minutes.ok ? editSegment(content, index, minutes.value) : minutes;
    if (edited.ok) content = edited.value;
    else failures.set(index, edited);
  }
  return { content, failures };
}

export function hasSameSplits(first: PlanContent, second: PlanContent): boolean {
  return JSON.stringify(first.splits) === JSON.stringify(second.splits);
}

/** A station's split, with its two durations as they are being typed. */
export interface StationForm {
  split: PlanSplit;
  stopText: string;
  driveText: string;
}

export function stationFormOf(split: PlanSplit): StationForm {
  return {
    split,
    stopText: writeOptionalMinutes(split.stop_min),
    driveText: writeOptionalMinutes(split.drive_min),
  };
}

export function readStationForm({ split, stopText, driveText }: StationForm): {
  split: PlanSplit;
  errors: { stop: string | null; drive: string | null };
} {
  const stop = readOptionalMinutes(stopText, PLAN_LIMITS.stopMin);
  const drive = readOptionalMinutes(driveText, PLAN_LIMITS.driveMin);
  return {
    split: {
      ...split,
      stop_min: stop.ok ? stop.value : null,
      drive_min: drive.ok ? drive.value : null,
    },
    errors: { stop: stop.ok ? null : stop.message, drive: drive.ok ? null : drive.message },
  };
}
