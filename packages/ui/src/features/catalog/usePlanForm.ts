import { newId } from '@pace/client/ids';
import type { CourseData } from '@pace/core/catalog/types';
import { generatePlan, type GeneratedPlan } from '@pace/core/pacing/generate';
import { finishAtPercentile } from '@pace/core/pacing/percentiles';
import { readTarget } from '@pace/core/pacing/target';
import { newPlanContent, toPlanCourse } from '@pace/core/plan/create';
import type { PlanMode } from '@pace/core/plan/types';
import { suggestRaceDate } from '@pace/core/time/calendar';
import { formatDate, formatElapsed } from '@pace/core/time/format';
import { toInstant } from '@pace/core/time/instant';
import { parseClockTime } from '@pace/core/time/parseClockTime';
import { parseDate } from '@pace/core/time/parseDate';
import type { LocalDate } from '@pace/core/time/types';
import { localDateAt } from '@pace/core/time/zone';
import { useCallback, useMemo, useState } from 'react';
import { useAction, type Action } from '../../hooks/useAction';
import { useAccount, useClient } from '../../hooks/useClient';
import { useOpenFromHome } from '../../navigation/home';

const MEDIAN_PERCENTILE = 50;

/** Each mode keeps its own text, so a look at the other one changes nothing. */
type PlanTexts = Record<PlanMode | 'date' | 'start', string>;

export interface PlanForm {
  mode: PlanMode;
  setMode(mode: PlanMode): void;
  texts: PlanTexts;
  setText(field: keyof PlanTexts, text: string): void;
  today: LocalDate;
  isDateSuggested: boolean;
  /** What the screen previews and Generate saves. `null` while the target is not a good one. */
  plan: GeneratedPlan | null;
  submitted: boolean;
  generate: Action<[]>;
  /** For beside the button, since the field at fault may be scrolled out of sight. */
  error: string | null;
}

export function usePlanForm({ course, rows }: CourseData): PlanForm {
  const { platform, usage } = useClient();
  const { plans } = useAccount();
  const openFromHome = useOpenFromHome();
  const [{ today, suggestedDate }] = useState(() => {
    const today = localDateAt(toInstant(platform.clock.nowMs()), course.zone);
    const date = suggestRaceDate(course.last_known_date, today);
    return { today, suggestedDate: date && formatDate(date) };
  });
  const [mode, setMode] = useState<PlanMode>('time');
  const [submitted, setSubmitted] = useState(false);
  const [texts, setTexts] = useState<PlanTexts>({
    time: formatElapsed(finishAtPercentile(course.finish_percentiles_min, MEDIAN_PERCENTILE)),
    percentile: String(MEDIAN_PERCENTILE),
    date: suggestedDate ?? '',
    start: course.start_time_local ?? '',
  });

  const targetText = texts[mode];
  const plan = useMemo(() => {
    const target = readTarget(course.finish_percentiles_min, mode, targetText);
    return target.ok ? generatePlan(course, rows, target.value) : null;
  }, [course, rows, mode, targetText]);

  const date = useMemo(() => parseDate(texts.date), [texts.date]);
  const start = parseClockTime(texts.start);
  const setText = useCallback<PlanForm['setText']>(
    (field, text) => setTexts((earlier) => ({ ...earlier, [field]: text })),
    [],
  );

  function findProblem(): string | null {
    if (!plan) return 'Check the target first.';
    if (!date.ok) return 'Set the race date first.';
    return start.ok ? null : 'Set the start time first.';
  }

  const generate = useAction(async () => {
    if (!plan || !date.ok || !start.ok) return setSubmitted(true);
    const planId = newId();
    const schedule = { race_date: date.value, start_time_local: start.value };
    const content = newPlanContent(course, { ...plan, ...schedule });
    await plans.change(planId, { type: 'plan.create', course: toPlanCourse(course), content });
    usage.track('plan_created');
    openFromHome('PlanDetail', { planId });
  });

  return {
    mode,
    setMode,
    texts,
    setText,
    today,
    isDateSuggested: texts.date === suggestedDate,
    plan,
    submitted,
    generate,
    error: (submitted ? findProblem() : null) ?? generate.error,
  };
}
