import { readOptionalMinutes, writeOptionalMinutes } from '@pace/core/plan/forms';
import { PLAN_LIMITS } from '@pace/core/plan/limits';
import type { Plan } from '@pace/core/plan/types';
import { formatDate } from '@pace/core/time/format';
import { toInstant } from '@pace/core/time/instant';
import { parseClockTime } from '@pace/core/time/parseClockTime';
import { parseDate } from '@pace/core/time/parseDate';
import { localDateAt } from '@pace/core/time/zone';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { ErrorNotice } from '../../../components/Notice';
import { DateField } from '../../../fields/DateField';
import { ClockTimeField, DurationField } from '../../../fields/TimeFields';
import { useAction } from '../../../hooks/useAction';
import { useClient } from '../../../hooks/useClient';
import { useEditPlan } from '../useEditPlan';

export function ScheduleDialog({ plan, onClose }: { plan: Plan; onClose(): void }): ReactElement {
  const { clock } = useClient().platform;
  const [base] = useState(plan);
  const editPlan = useEditPlan(base);
  const [dateText, setDateText] = useState(formatDate(base.race_date));
  const [gunText, setGunText] = useState(base.start_time_local);
  const [waveText, setWaveText] = useState(writeOptionalMinutes(base.wave_delay_min || null));
  const [submitted, setSubmitted] = useState(false);
  const wave = readOptionalMinutes(waveText, PLAN_LIMITS.waveDelayMin);

  const save = useAction(async () => {
    setSubmitted(true);
    const [date, gun] = [parseDate(dateText), parseClockTime(gunText)];
    if (!date.ok || !gun.ok || !wave.ok) return;
    await editPlan({
      race_date: date.value,
      start_time_local: gun.value,
      wave_delay_min: wave.value ?? 0,
    });
    onClose();
  });

  return (
    <Dialog title="Date, start and wave" onClose={onClose}>
      <DateField
        label="Race date"
        today={localDateAt(toInstant(clock.nowMs()), base.course.zone)}
        value={dateText}
        onChangeText={setDateText}
        onSubmitEditing={() => save.run()}
        submitted={submitted}
        testID="schedule.date"
      />
      <ClockTimeField
        label="Start time (the gun)"
        hint="Local time at the race, on a 24-hour clock."
        value={gunText}
        onChangeText={setGunText}
        onSubmitEditing={() => save.run()}
        submitted={submitted}
        testID="schedule.gun"
      />
      <DurationField
        label="Your wave’s delay, if any"
        hint="Your splits count from your own start. Cutoffs still count from the gun."
        value={waveText}
        onChangeText={setWaveText}
        onSubmitEditing={() => save.run()}
        error={wave.ok ? null : wave.message}
        testID="schedule.wave"
      />
      <ErrorNotice error={save.error} />
      <Button
        kind="primary"
        label="Save"
        busy={save.busy}
        onPress={save.run}
        testID="schedule.save"
      />
    </Dialog>
  );
}
