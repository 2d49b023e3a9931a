import { scheduledGunAt } from '@pace/core/plan/schedule';
import { formatPlanClock } from '@pace/core/plan/table';
import type { RaceProgress } from '@pace/core/race/progress';
import { formatMoment } from '@pace/core/time/format';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { stationRemarks } from './stationRemarks';

/** The last thing recorded: the start, or a station with its note and when to leave it. */
export function AtStationCard({ progress }: { progress: RaceProgress }): ReactElement {
  const { plan, last, startAt, gunAt, zone } = progress;
  if (!last) {
    const gun = formatPlanClock(gunAt, progress);
    const cutoffs =
      gunAt === scheduledGunAt(plan)
        ? `Cutoffs count from the gun at ${gun}.`
        : `The gun moved to ${gun}, and the cutoffs with it.`;
    return (
      <Notice
        icon="start"
        message={`Start: ${formatMoment(startAt, zone)}. ${cutoffs}`}
        testID="live.start"
      />
    );
  }
  const remarks = stationRemarks(last, progress, {
    namesEveryRecorder: false,
    hasLegColumns: false,
  });
  return (
    <Card gap="xs">
      <Row>
        <Icon name="check" tone="good" />
        <Text variant="strong" testID="live.last">
          {last.station.name}, {formatPlanClock(last.arrival.at, progress)}
        </Text>
      </Row>
      {remarks.map(({ topic, text, tone }) => (
        <Text key={topic} variant={topic === 'run' ? 'small' : 'body'} tone={tone}>
          {text}
        </Text>
      ))}
    </Card>
  );
}
