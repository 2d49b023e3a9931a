import type { Station } from '@pace/core/catalog/types';
import type { GeneratedPlan } from '@pace/core/pacing/generate';
import { formatElapsed } from '@pace/core/time/format';
import { formatDistance, NO_FIGURE } from '@pace/core/units/units';
import { memo } from 'react';
import { Card } from '../../components/Card';
import { Table, TableRow, type TableColumn } from '../../components/Table';
import { Text } from '../../components/Text';
import { useUnits } from '../../hooks/useUnits';

const COLUMNS: TableColumn[] = [
  { title: 'Station', flex: 2 },
  { title: 'Distance', flex: 1.1, align: 'right' },
  { title: 'Elapsed', flex: 1, align: 'right' },
];

interface SplitsPreviewProps {
  stations: Station[];
  plan: GeneratedPlan | null;
}

export const SplitsPreview = memo(function SplitsPreview({ stations, plan }: SplitsPreviewProps) {
  const units = useUnits();
  return (
    <Card flush title="Arrivals">
      <Table label="Preview of the planned arrivals" columns={COLUMNS}>
        {stations.map((station, index) => {
          const split = plan?.splits[index];
          const elapsed = (
            <Text variant="strong" testID={`build.row.${station.seq}.elapsed`}>
              {split ? formatElapsed(split.planned_elapsed_min) : NO_FIGURE}
            </Text>
          );
          const name = split?.estimated ? `${station.name} (estimated)` : station.name;
          const cells = [name, formatDistance(station.cum_km, units), elapsed];
          return <TableRow key={station.id} columns={COLUMNS} cells={cells} />;
        })}
      </Table>
    </Card>
  );
});
