import type { Plan, PlanContent } from '@pace/core/plan/types';
import { listDifferences } from '@pace/core/sync/differences';
import type { ReactElement } from 'react';
import { Table, TableRow, type TableColumn } from '../../components/Table';
import { Text } from '../../components/Text';

const COLUMNS: TableColumn[] = [
  { title: 'What differs', flex: 1.2 },
  { title: 'This device', flex: 1 },
  { title: 'Saved version', flex: 1 },
];

export function DifferenceTable({ mine, saved }: { mine: PlanContent; saved: Plan }): ReactElement {
  return (
    <Table label="Differences between the two versions" columns={COLUMNS}>
      {listDifferences(mine, saved, saved.course).map((difference, index) => (
        <TableRow
          key={index}
          columns={COLUMNS}
          cells={[
            <>
              <Text variant="strong">{difference.stationName ?? difference.field}</Text>
              {difference.stationName !== null && (
                <Text variant="small" tone="quiet">
                  {difference.field}
                </Text>
              )}
            </>,
            difference.mine,
            difference.theirs,
          ]}
          testID="changes.difference"
        />
      ))}
    </Table>
  );
}
