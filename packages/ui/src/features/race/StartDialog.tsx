import { scheduledStartAt } from '@pace/core/plan/schedule';
import { gunSpan, startSpan } from '@pace/core/race/manualTime';
import { isReached } from '@pace/core/race/progress';
import { movesGun, startTimes, type StartTimes } from '@pace/core/race/start';
import { formatDuration, formatMoment } from '@pace/core/time/format';
import { minutesBetween } from '@pace/core/time/instant';
import type { Instant } from '@pace/core/time/types';
import { localTimeAt } from '@pace/core/time/zone';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useNowMs } from '../../hooks/useNowMs';
import type { RaceProps } from './controls';
import { MomentForm } from './MomentForm';
import { describePhase } from './wording';

interface StartDialogProps extends RaceProps {
  title: string;
  onClose(): void;
  onSaved?(): void;
}

const CLOCK_STEP_MS = 10_000;

/** Starts a draft's race, or corrects the start and the gun of one that has started. */
export function StartDialog({
  progress,
  controls,
  title,
  onClose,
  onSaved,
}: StartDialogProps): ReactElement {
  const { plan, zone, startAt, gunAt } = progress;
  const [isCorrection] = useState(plan.status !== 'draft');
  const [typing, setTyping] = useState<'start' | 'gun' | null>(null);
  useNowMs(CLOCK_STEP_MS);
  const save = useAction((times: StartTimes) => store(times));

  async function store(times: StartTimes): Promise<void> {
    await controls.change({ type: isCorrection ? 'race.correct_start' : 'race.start', ...times });
    onClose();
    onSaved?.();
  }

  function describeGun(at: Instant): string {
    const gun = localTimeAt(startTimes(plan, at).gun_at, zone);
    return movesGun(plan, at)
      ? `The gun and the cutoffs move too: gun at ${gun}.`
      : `Cutoffs count from the ${gun} gun.`;
  }

  function choices(): ReactElement {
    const [now, plannedAt] = [controls.now(), scheduledStartAt(plan)];
    const first = progress.rows.find(isReached);
    const isEarly = !isCorrection && minutesBetween(now, plannedAt) > 0;
    const wait = isEarly ? `${describePhase(progress, now)}. ` : '';
    return (
      <>
        <Text tone="quiet">
          {isCorrection
            ? `Started ${formatMoment(startAt, zone)}, gun at ${localTimeAt(gunAt, zone)}.`
            : 'When does the race clock start? You can correct it later.'}
        </Text>
        <Card flush>
          {!first && (
            <ListRow
              icon="start"
              title={`Now, ${localTimeAt(now, zone)}`}
              detail={describeGun(now)}
              onPress={() => save.run(startTimes(plan, controls.now()))}
              testID="start.now"
            />
          )}
          {(!first || minutesBetween(plannedAt, first.arrival.at) > 0) && (
            <ListRow
              icon="calendar"
              title={`As planned, ${formatMoment(plannedAt, zone)}`}
              detail={wait + describeGun(plannedAt)}
              onPress={() => save.run(startTimes(plan, plannedAt))}
              testID="start.planned"
            />
          )}
          <ListRow
            icon="clock"
            title="Another time"
            onPress={() => setTyping('start')}
            testID="start.other"
          />
          {isCorrection && (
            <ListRow
              icon="finish"
              title="Correct only the gun"
              onPress={() => setTyping('gun')}
              testID="start.gun"
            />
          )}
        </Card>
        <ErrorNotice error={save.error} testID="start.error" />
      </>
    );
  }

  return (
    <Dialog title={title} onClose={onClose}>
      {typing === null && choices()}
      {typing === 'start' && (
        <MomentForm
          label="Start time"
          span={() => startSpan(progress, controls.now())}
          initial={plan.started_at}
          describe={describeGun}
          saveLabel={isCorrection ? 'Save start' : title}
          onSave={(at) => store(startTimes(plan, at))}
        />
      )}
      {typing === 'gun' && (
        <MomentForm
          label="Gun time"
          span={() => gunSpan(progress)}
          initial={gunAt}
          describe={(at) =>
            minutesBetween(at, startAt) === 0
              ? 'At the runner’s start'
              : `${formatDuration(minutesBetween(at, startAt))} before the runner’s start`
          }
          saveLabel="Save gun"
          onSave={(at) => store({ started_at: startAt, gun_at: at })}
        />
      )}
    </Dialog>
  );
}
