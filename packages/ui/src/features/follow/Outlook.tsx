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

/** What lies beyond the next station, and a calm word when its window has passed. */
export function Outlook({ progress, outlook, now }: WatchedRace): ReactElement | null {
  const { next, finishRecord } = outlook;
  if (!next) return null;
  const isOverdue = hasWindowPassed(next, now);
  const stop = crewStop(progress, outlook, now);
  // With no news the clock alone would declare a runner over a cutoff that they may have made.
  const cutoff = isOverdue ? null : nextCutoff(progress, outlook, now);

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

  return (
    <>
      {isOverdue && (
        <Notice
          message={`No check-in from ${next.row.station.name} yet, and its window has passed. The usual cause is no signal: times arrive when the runner’s phone finds some.`}
          testID="dashboard.overdue"
        />
      )}
      <ForecastCard progress={progress} outlook={{ ...outlook, nextCrew: stop }} />
      {facts.length > 0 && (
        <Card>
          {facts.map(({ topic, icon, text }) => (
            <Row key={topic} gap="md" align="flex-start">
              <Icon name={icon} tone="quiet" />
              <Text testID={`dashboard.${topic}`}>{text}</Text>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}
