import type { Station } from '@pace/core/catalog/types';
import { usualStopMin } from '@pace/core/forecast/usualStop';
import { readStationForm, type StationForm } from '@pace/core/plan/forms';
import { PLAN_LIMITS } from '@pace/core/plan/limits';
import { plannedFinishMin } from '@pace/core/plan/splits';
import type { Plan, PlanSplit } from '@pace/core/plan/types';
import { formatDuration } from '@pace/core/time/format';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Toggle } from '../../../components/Choices';
import { Stack } from '../../../components/Layout';
import { TextField } from '../../../components/TextField';
import { DurationField } from '../../../fields/TimeFields';
import { useClient } from '../../../hooks/useClient';
import { STATION_MARKS } from '../StationMarks';

interface StationFieldsProps {
  plan: Plan;
  station: Station;
  form: StationForm;
  onChange(form: StationForm): void;
}

export function StationFields({ plan, station, form, onChange }: StationFieldsProps): ReactElement {
  const history = useAtomValue(useClient().catalog.historyAtom(plan.course.slug));
  const usualMin = usualStopMin(history, station.id, plannedFinishMin(plan));
  const { errors } = readStationForm(form);
  const changeSplit = (changes: Partial<PlanSplit>) =>
    onChange({ ...form, split: { ...form.split, ...changes } });
  return (
    <>
      <Card gap="lg">
        {!station.is_finish && (
          <DurationField
            label="Planned stop"
            hint={`${describeUsualStop(usualMin)}A stop comes out of the next segment, so it moves no arrival.`}
            value={form.stopText}
            onChangeText={(stopText) => onChange({ ...form, stopText })}
            error={errors.stop}
            testID="station.stop"
          />
        )}
        <TextField
          multiline
          label="Note"
          placeholder="Fresh socks, soup, swap bottles"
          hint="Anyone you share this plan with sees it."
          maxLength={PLAN_LIMITS.noteLength}
          value={form.split.note}
          onChangeText={(note) => changeSplit({ note })}
          testID="station.note"
        />
      </Card>
      <Card>
        <Stack gap="none">
          {STATION_MARKS.map(({ field, label }) => (
            <Toggle
              key={field}
              label={label}
              detail={describeListing(station[field])}
              checked={form.split[field] === true}
              onChange={(checked) => changeSplit({ [field]: checked })}
              testID={`station.${field}`}
            />
          ))}
        </Stack>
        <DurationField
          label="Crew’s drive to here"
          hint="Their dashboard then says when to set off."
          value={form.driveText}
          onChangeText={(driveText) => onChange({ ...form, driveText })}
          error={errors.drive}
          testID="station.drive"
        />
      </Card>
    </>
  );
}

function describeUsualStop(usualMin: number | null): string {
  if (usualMin === null) return '';
  const length = usualMin === 0 ? 'under a minute' : `about ${formatDuration(usualMin)}`;
  return `Similar finishers stop ${length} here. `;
}

function describeListing(isAllowed: boolean | null): string {
  if (isAllowed === null) return 'Unknown: check the race’s rules';
  return isAllowed ? 'Listed by the race' : 'Not listed by the race';
}
