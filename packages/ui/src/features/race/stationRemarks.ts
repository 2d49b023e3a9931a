import { formatCutoffMargin, formatPlanClock } from '@pace/core/plan/table';
import type { Passage, RaceProgress, RaceRow } from '@pace/core/race/progress';
import { formatSwing } from '@pace/core/race/swings';
import { formatDuration, formatElapsed } from '@pace/core/time/format';
import { addMinutes, minutesBetween } from '@pace/core/time/instant';
import type { Tone } from '../../theme/tokens';
import { recorderName } from './wording';

interface Remark {
  topic: string;
  text: string;
  tone: Tone;
}

interface RemarkOptions {
  namesEveryRecorder: boolean;
  hasLegColumns: boolean;
}

type Part = string | false | null | undefined;

/** The lines under a station's times: what happened there, or what is waiting there. */
export function stationRemarks(
  row: RaceRow,
  progress: RaceProgress,
  options: RemarkOptions,
): Remark[] {
  const isThere = progress.next !== null && row === progress.last && !row.departure;
  const isToCome = row.state === 'next' || row.state === 'ahead' || isThere;
  const remark = (topic: string, tone: Tone, parts: Part[]): Remark => {
    const text = parts.filter(Boolean).join(' · ');
    return { topic, tone, text: text.charAt(0).toUpperCase() + text.slice(1) };
  };
  return [
    remark('run', 'quiet', whatHappened(row, progress, options)),
    remark('warning', 'danger', warnings(row)),
    remark('waiting', 'quiet', isToCome ? whatWaits(row, progress) : []),
    { topic: 'note', tone: 'text' as const, text: isToCome ? row.split.note : '' },
  ].filter(({ text }) => text !== '');
}

function whatHappened(
  { arrival, departure, leg }: RaceRow,
  progress: RaceProgress,
  { namesEveryRecorder, hasLegColumns }: RemarkOptions,
): Part[] {
  const by = (passage: Passage | null): Part =>
    passage &&
    (namesEveryRecorder || passage.record.recorded_by.role === 'crew') &&
    `recorded by ${recorderName(passage.record.recorded_by)}`;
  return [
    arrival && !hasLegColumns && `elapsed ${formatElapsed(arrival.elapsedMin)}`,
    leg &&
      !hasLegColumns &&
      `segment ${formatElapsed(leg.actualMin)}, ${formatSwing(leg.deltaMin)}`,
    leg?.passesSkipped && `measured from ${leg.fromName}`,
    by(arrival),
    departure && `left ${formatPlanClock(departure.at, progress)}`,
    by(departure) !== by(arrival) && by(departure),
    arrival && arrival.rivals.length > 0 && `${arrival.rivals.length + 1} times recorded`,
  ];
}

function warnings({ arrival, departure, cutoff, isOutOfOrder }: RaceRow): Part[] {
  if (!arrival) return [];
  const marginMin = cutoff ? minutesBetween((departure ?? arrival).at, cutoff.at) : 0;
  const earlierThan = arrival.elapsedMin < 0 ? 'the start' : 'the station before';
  return [
    isOutOfOrder && `earlier than ${earlierThan}: one of the two times is wrong`,
    marginMin < 0 && formatCutoffMargin(marginMin),
  ];
}

function whatWaits({ split, cutoff, arrival, arrivesAt }: RaceRow, progress: RaceProgress): Part[] {
  const { stop_min: stopMin, drive_min: driveMin } = split;
  const leaveBy = addMinutes(arrival?.at ?? arrivesAt, stopMin ?? 0);
  return [
    cutoff && `cutoff ${formatPlanClock(cutoff.at, progress)}`,
    split.crew && 'crew',
    split.pacer && 'pacer',
    split.drop_bag && 'drop bag',
    stopMin !== null &&
      `${formatDuration(stopMin)} stop, leave by ${formatPlanClock(leaveBy, progress)}`,
    driveMin !== null && `crew drives ${formatDuration(driveMin)}`,
  ];
}
