import { formatPlanClock } from '@pace/core/plan/table';
import type { Units } from '@pace/core/plan/types';
import type { RaceProgress, RaceRow } from '@pace/core/race/progress';
import { formatSwing } from '@pace/core/race/swings';
import { formatDelta, formatElapsed } from '@pace/core/time/format';
import { minutesBetween } from '@pace/core/time/instant';
import { formatDistance, formatPace, NO_FIGURE } from '@pace/core/units/units';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Table, TableRow, type TableColumn } from '../../components/Table';
import { Text } from '../../components/Text';
import { useIsWide } from '../../hooks/useIsWide';
import type { Tone } from '../../theme/tokens';
import { stationRemarks } from './stationRemarks';
import { deltaTone } from './wording';

interface RaceTableProps {
  progress: RaceProgress;
  units: Units;
  /** Also names the runner beside their own times, for those who follow. */
  namesEveryRecorder?: boolean;
  /** Makes each row open its station's times. */
  onPressRow?(index: number): void;
}

/** Every station's planned, actual and projected time. Cells are `race.row.<seq>.<column>`. */
export function RaceTable(props: RaceTableProps): ReactElement {
  // A new time shows first where it matters, and then in the long table.
  return <StationRows {...props} progress={useDeferredValue(props.progress)} />;
}

const StationRows = memo(function StationRows(props: RaceTableProps): ReactElement {
  const { progress, units, namesEveryRecorder = false, onPressRow } = props;
  const hasStarted = progress.plan.status !== 'draft';
  const hasLegColumns = useIsWide() && hasStarted;
  const columns: TableColumn[] = [
    { title: 'Station', flex: hasLegColumns ? 1.7 : 1.22 },
    { title: 'Planned', flex: 1, align: 'right' },
  ];
  if (hasStarted) columns.push({ title: 'Actual', flex: 1.08, align: 'right' });
  if (hasLegColumns)
    columns.push(
      { title: 'Elapsed', flex: 0.55, align: 'right' },
      { title: 'Segment', flex: 1.1, align: 'right' },
    );

  return (
    <Card flush>
      <Table label="Stations" columns={columns} testID="race.table">
        {progress.rows.map((row) => {
          const { station } = row;
          const testID = `race.row.${station.seq}`;
          const remarks = stationRemarks(row, progress, { namesEveryRecorder, hasLegColumns });
          return (
            <TableRow
              key={station.id}
              columns={columns}
              wash={row.state === 'next' && hasStarted ? 'accent' : undefined}
              cells={[
                <Cell
                  strong
                  align="left"
                  main={station.name}
                  sub={formatDistance(station.cum_km, units)}
                  testID={`${testID}.name`}
                />,
                <Cell
                  main={formatPlanClock(row.arrivesAt, progress)}
                  sub={formatElapsed(row.elapsedMin)}
                  testID={`${testID}.planned`}
                />,
                <Cell {...actualCell(row, progress)} testID={`${testID}.actual`} />,
                row.arrival ? formatElapsed(row.arrival.elapsedMin) : '',
                <Cell {...legCell(row, units)} testID={`${testID}.segment`} />,
              ]}
              below={
                remarks.length > 0 &&
                remarks.map(({ topic, text, tone }) => (
                  <Text key={topic} variant="small" tone={tone} testID={`${testID}.${topic}`}>
                    {text}
                  </Text>
                ))
              }
              action={
                onPressRow && {
                  label: `Times at ${station.name}`,
                  onPress: () => onPressRow(row.index),
                  testID: `${testID}.open`,
                }
              }
            />
          );
        })}
      </Table>
    </Card>
  );
});

interface CellContent {
  main: string;
  sub?: string;
  strong?: boolean;
  tone?: Tone;
  subTone?: Tone;
}

const Cell = memo(function Cell({
  main,
  sub,
  strong,
  tone,
  subTone = 'quiet',
  align = 'right',
  testID,
}: CellContent & { align?: 'left' | 'right'; testID: string }): ReactElement {
  return (
    <>
      <Text variant={strong ? 'strong' : 'body'} tone={tone} align={align} testID={testID}>
        {main}
      </Text>
      {sub !== undefined && (
        <Text variant="small" tone={subTone} align={align} testID={`${testID}.detail`}>
          {sub}
        </Text>
      )}
    </>
  );
});

function actualCell(row: RaceRow, progress: RaceProgress): CellContent {
  const { arrival, deltaMin, projectedAt, cutoff } = row;
  if (arrival) {
    const time = { main: formatPlanClock(arrival.at, progress), strong: true };
    if (deltaMin === null) return time;
    return { ...time, sub: formatDelta(deltaMin), subTone: deltaTone(deltaMin) };
  }
  if (projectedAt) {
    const isOver = cutoff !== null && minutesBetween(projectedAt, cutoff.at) < 0;
    const sub = isOver ? 'projected, over cutoff' : 'projected';
    const main = formatPlanClock(projectedAt, progress);
    return { main, tone: 'quiet', sub, subTone: isOver ? 'danger' : 'quiet' };
  }
  if (row.state === 'skipped') return { main: 'Skipped', tone: 'quiet' };
  return { main: row.state === 'not_reached' ? 'Not reached' : NO_FIGURE, tone: 'quiet' };
}

function legCell({ leg }: RaceRow, units: Units): CellContent {
  if (!leg) return { main: '' };
  return {
    main: `${formatElapsed(leg.actualMin)} · ${formatPace(leg.paceMinPerKm, units)}`,
    sub: formatSwing(leg.deltaMin),
    subTone: deltaTone(leg.deltaMin),
  };
}
