import { PLAN_LIMITS } from '../plan/limits';
import type { PlanMode } from '../plan/types';
import { formatElapsed } from '../time/format';
import { accept, refuse, tidyTyped, type Parsed } from '../time/parsed';
import { parseTarget } from '../time/parseDuration';
import {
  finishAtPercentile,
  MAX_TARGET_PERCENTILE,
  MIN_TARGET_PERCENTILE,
  targetRange,
} from './percentiles';

export interface PlanTarget {
  mode: PlanMode;
  /** Minutes, or a percentile. */
  value: number;
}

const PERCENTILE_HELP =
  'Give a whole percentile from 1 to 99, where 10 is faster than 90% of finishers.';
const TYPED_PERCENTILE = /^(?:top ?)?(\d{1,3})(?:[.,]0*)? ?(?:%|st|nd|rd|th)?$/;

function finishProblem(tableMin: number[], finishMin: number): string | null {
  const { fastestMin, slowestMin } = targetRange(tableMin);
  if (finishMin < fastestMin || finishMin > slowestMin) {
    const range = `${formatElapsed(fastestMin)} to ${formatElapsed(slowestMin)}`;
    return `Choose a finish time from ${range}, the range of this course’s past finishers.`;
  }
  const longest = formatElapsed(PLAN_LIMITS.finishMin);
  return finishMin > PLAN_LIMITS.finishMin ? `Choose a target of at most ${longest}.` : null;
}

/** Why no plan can be made for the target, in words for the runner, or `null` if one can. */
export function targetProblem(tableMin: number[], { mode, value }: PlanTarget): string | null {
  if (mode === 'time') return finishProblem(tableMin, value);
  const isInRange = value >= MIN_TARGET_PERCENTILE && value <= MAX_TARGET_PERCENTILE;
  if (!Number.isInteger(value) || !isInRange) return PERCENTILE_HELP;
  return finishProblem(tableMin, finishAtPercentile(tableMin, value));
}

function parsePercentile(text: string): Parsed<number> {
  const digits = TYPED_PERCENTILE.exec(tidyTyped(text))?.[1];
  return digits === undefined ? refuse(PERCENTILE_HELP) : accept(Number(digits));
}

/** A target as the runner typed it. */
export function readTarget(tableMin: number[], mode: PlanMode, text: string): Parsed<PlanTarget> {
  const parsed = mode === 'time' ? parseTarget(text) : parsePercentile(text);
  if (!parsed.ok) return parsed;
  const target = { mode, value: parsed.value };
  const problem = targetProblem(tableMin, target);
  return problem === null ? accept(target) : refuse(problem);
}

/** Whether the text looks like the start of a good target, as `2` is of `28`. */
export function mayBecomeTarget(tableMin: number[], mode: PlanMode, text: string): boolean {
  return ['0', '9', '00', '59'].some((rest) => readTarget(tableMin, mode, text + rest).ok);
}
