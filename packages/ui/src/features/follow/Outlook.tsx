import { formatCutoffMargin, formatPlanClock } from '@pace/core/plan/table';
import { nextCutoff } from '@pace/core/race/nextCutoff';
import { formatFinishRecord, hasWindowPassed } from '@pace/core/race/outlook';
import { crewStop } from '@pace/core/sharing/whereabouts';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/icons';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { ForecastCard } from '../race/ForecastCard';
import type { WatchedRace } from './useWatchedRace';

interface Fact {
  topic: string;
  icon: IconName;
  text: string;
}

/** The windows beyond the next station, and a calm word when its own has passed. */
export function Windows({ progress, outlook, now }: WatchedRace): ReactElement {
  const { next } = outlook;
  const nextCrew = crewStop(progress, outlook, now);
  return (
    <>
      {next && hasWindowPassed(next, now) && (
        <Notice
          message={`No check-in from ${next.row.station.name} yet, and its window has passed. The usual cause is no signal: times arrive when the runner’s phone finds some.`}
          testID="dashboard.overdue"
        />
      )}
      <ForecastCard progress={progress} outlook={{ ...outlook, nextCrew }} />
    </>
  );
}

export function CrewFacts({ progress, outlook, now }: WatchedRace): ReactElement | null {
  const { next, finishRecord } = outlook;
  const stop = crewStop(progress, outlook, now);
  // With no news the clock alone would declare a runner over a cutoff that they may have made.
  const cutoff = next && !hasWindowPassed(next, now) && nextCutoff(progress, outlook, now);

  const facts: Fact[] = [];
  if (stop?.row.split.note) {
    facts.push({
      topic: 'note',
      icon: 'note',
      text: `${stop.row.station.name}: ${stop.row.split.note}`,
    });
  }
  if (cutoff) {
    const closes = `${cutoff.station.name} closes ${formatPlanClock(cutoff.at, progress)}`;
    facts.push({
      topic: 'cutoff',
      icon: 'clock',
      text: `${closes}: likely ${formatCutoffMargin(cutoff.inHandMin)}.`,
    });
  }
  if (finishRecord)
    facts.push({ topic: 'record', icon: 'finish', text: formatFinishRecord(finishRecord) });

  if (facts.length === 0) return null;
  return (
    <Card>
      {facts.map(({ topic, icon, text }) => (
        <Row key={topic} gap="md" align="flex-start">
          <Icon name={icon} tone="quiet" />
          <Text testID={`dashboard.${topic}`}>{text}</Text>
        </Row>
      ))}
    </Card>
  );
}
