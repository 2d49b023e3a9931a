import type { Comparison, Goal } from '@pace/core/plan/compare';
import { isOverCutoff } from '@pace/core/plan/describe';
import { formatCutoffMargin, formatPlanClock, type PlanRow } from '@pace/core/plan/table';
import { formatElapsed } from '@pace/core/time/format';
import { formatDistance, formatPace, NO_FIGURE } from '@pace/core/units/units';
import { memo, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Table, TableRow, type TableColumn } from '../../../components/Table';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../hooks/useIsWide';
import { useUnits } from '../../../hooks/useUnits';

export const ComparisonTable = memo(function ComparisonTable({
  comparison: { goals, stations },
}: {
  comparison: Comparison;
}): ReactElement {
  const units = useUnits();
  const isWide = useIsWide();
  const columns: TableColumn[] = [
    { title: 'Station', flex: 1.45 },
    ...goals.map(({ letter, table }): TableColumn => ({
      title: `${letter} · ${formatElapsed(table.summary.finishMin)}`,
      flex: 1,
      align: 'right',
    })),
  ];
  return (
    <Card flush>
      <Table label="Arrivals by goal" columns={columns}>
        {stations.map(({ station, arrivals }) => (
          <TableRow
            key={station.id}
            columns={columns}
            cells={[
              <>
                <Text variant={isWide ? 'strong' : 'label'}>{station.name}</Text>
                <Text variant="small" tone="quiet">
                  {formatDistance(station.cum_km, units)}
                </Text>
              </>,
              ...arrivals.map(({ goal, row }) =>
                row ? <Arrival goal={goal} row={row} /> : NO_FIGURE,
              ),
            ]}
          />
        ))}
      </Table>
    </Card>
  );
});

function Arrival({ goal, row }: { goal: Goal; row: PlanRow }): ReactElement {
  const units = useUnits();
  const isWide = useIsWide();
  const isOver = isOverCutoff(row);
  return (
    <>
      <Text
        variant={isWide ? 'strong' : 'label'}
        tone={isOver ? 'danger' : 'text'}
        align="right"
        testID={`compare.${goal.letter}.${row.station.seq}.clock`}
      >
        {formatPlanClock(row.arrivesAt, goal.table)}
      </Text>
      <Row gap="xs">
        {row.isDark && <Icon name="night" tone="night" size={13} label="In the dark" />}
        <Text variant="small" tone="quiet">
          {formatElapsed(row.elapsedMin)}
          {isWide ? ` · ${formatPace(row.paceMinPerKm, units)}` : ''}
        </Text>
      </Row>
      {isOver && row.cutoff && (
        <Text variant="small" tone="danger" align="right">
          {isWide ? formatCutoffMargin(row.cutoff.marginMin) : 'over cutoff'}
        </Text>
      )}
    </>
  );
}
