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
import { useWindowDimensions } from 'react-native';
import { Badge } from '../../components/Badge';
import { Rule, Slab } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { deltaTone, describePhase } from '../race/wording';
import type { WatchedRace } from './useWatchedRace';

const ROOM_FOR_LARGE_WINDOW = 375;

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
        <PhaseBadge {...race} />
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

function PhaseBadge({ progress, now }: WatchedRace): ReactElement {
  const label = describePhase(progress, now);
  if (progress.plan.status === 'draft') return <Badge label={label} testID="dashboard.phase" />;
  return (
    <Badge
      label={label}
      tone="accent"
      icon={progress.next ? 'live' : 'finish'}
      testID="dashboard.phase"
    />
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
        label={`Last seen · at ${formatDistance(station.cum_km, units)}`}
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
  const variant = useWindowDimensions().width < ROOM_FOR_LARGE_WINDOW ? 'figure' : 'title';
  return (
    <Stack gap="none">
      <Stat
        label={`Next · at ${formatDistance(station.cum_km, units)}`}
        value={station.name}
        testID="dashboard.next"
      />
      <Text variant={variant} tone="accent" testID="forecast.next">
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
  return (
    <>
      <Rule />
      <Row gap="md" align="flex-start">
        <Icon name="car" />
        <Stack gap="none" grow>
          <Text variant="strong" testID="dashboard.setOff">
            Set off for {stop.row.station.name} by {formatPlanClock(stop.setOffAt, progress)}
          </Text>
          {leftMin < MIN_PER_DAY && (
            <Text variant="small" tone={leftMin > 0 ? 'quiet' : 'caution'}>
              {leftMin > 0 ? `In ${formatDuration(leftMin)}` : 'You should be on your way'}
            </Text>
          )}
        </Stack>
      </Row>
    </>
  );
}
