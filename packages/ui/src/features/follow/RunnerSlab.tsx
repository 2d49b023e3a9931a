import { formatPlanClock } from '@pace/core/plan/table';
import type { Units } from '@pace/core/plan/types';
import { formatWindow, type Forecast } from '@pace/core/race/outlook';
import { crewStop } from '@pace/core/sharing/whereabouts';
import {
  formatAgo,
  formatDelta,
  formatDuration,
  formatElapsed,
  formatMoment,
} from '@pace/core/time/format';
import { MIN_PER_DAY, minutesBetween } from '@pace/core/time/instant';
import { formatDistance } from '@pace/core/units/units';
import type { ReactElement } from 'react';
import { Rule, Slab } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { deltaTone } from '../race/wording';
import { PhaseBadge } from './PhaseBadge';
import type { WatchedRace } from './useWatchedRace';

interface RunnerSlabProps {
  race: WatchedRace;
  units: Units;
}

/** What a crew opens the link for: last seen where, when to expect them, and when to set off. */
export function RunnerSlab({ race, units }: RunnerSlabProps): ReactElement {
  const { next } = race.outlook;
  const deltaMin = race.progress.last?.deltaMin ?? null;
  return (
    <Slab>
      <Row wrap justify="space-between">
        <PhaseBadge race={race} testID="dashboard.phase" />
        {deltaMin !== null && (
          <Text variant="heading" tone={deltaTone(deltaMin)} testID="dashboard.delta">
            {formatDelta(deltaMin)}
          </Text>
        )}
      </Row>
      <LastSeen race={race} units={units} />
      {next && (
        <>
          <Rule />
          <NextArrival race={race} units={units} forecast={next} />
          <SetOff {...race} />
        </>
      )}
    </Slab>
  );
}

function LastSeen({ race: { progress, now }, units }: RunnerSlabProps): ReactElement {
  const { plan, last, startAt, zone, summary } = progress;
  if (!last) {
    return (
      <Stat
        variant="title"
        label={plan.status === 'draft' ? 'Planned start' : 'Start · no check-in yet'}
        value={formatMoment(startAt, zone)}
        detail={`The goal is ${formatElapsed(summary.finishMin)} for ${formatDistance(summary.distanceKm, units)}`}
        testID="dashboard.start"
      />
    );
  }
  const { station, arrival, departure } = last;
  return (
    <Stack gap="none">
      <Stat
        variant="title"
        label={`Last seen · ${formatDistance(station.cum_km, units)}`}
        value={station.name}
        testID="dashboard.last"
      />
      <Text tone="quiet" testID="dashboard.checkedIn">
        Checked in {formatPlanClock(arrival.at, progress)}, {formatAgo(arrival.at, now)}
        {departure && ` · left ${formatPlanClock(departure.at, progress)}`}
      </Text>
    </Stack>
  );
}

function NextArrival({
  race: { progress },
  units,
  forecast,
}: RunnerSlabProps & { forecast: Forecast }): ReactElement {
  const { station, arrivesAt } = forecast.row;
  return (
    <Stack gap="none">
      <Stat
        label={`Next · ${formatDistance(station.cum_km, units)}`}
        value={station.name}
        testID="dashboard.next"
      />
      <Text variant="title" tone="accent" testID="forecast.next">
        Likely {formatWindow(forecast, progress)}
      </Text>
      <Text tone="quiet">Planned {formatPlanClock(arrivesAt, progress)}</Text>
    </Stack>
  );
}

function SetOff({ progress, outlook, now }: WatchedRace): ReactElement | null {
  const stop = crewStop(progress, outlook, now);
  if (!stop?.setOffAt) return null;
  const leftMin = minutesBetween(now, stop.setOffAt);
  const time = formatPlanClock(stop.setOffAt, progress);
  const countdown = leftMin < MIN_PER_DAY ? `, in ${formatDuration(leftMin)}` : '';
  const { name } = stop.row.station;
  return (
    <>
      <Rule />
      <Row align="flex-start">
        <Icon name="car" />
        <Text variant="strong" testID="dashboard.setOff">
          {leftMin > 0
            ? `Set off for ${name} by ${time}${countdown}`
            : `Be on your way to ${name}: the time to set off was ${time}`}
        </Text>
      </Row>
    </>
  );
}
