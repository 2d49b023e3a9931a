import type { CourseSunEvent } from '@pace/core/plan/darkness';
import { isOverCutoff } from '@pace/core/plan/describe';
import { formatPlanClock, type PlanTable } from '@pace/core/plan/table';
import { Fragment, memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Table, TableRow } from '../../../components/Table';
import { Text } from '../../../components/Text';
import { useUnits } from '../../../hooks/useUnits';
import { useAppNavigation } from '../../../navigation/routes';
import { makeStyles } from '../../../theme/theme';
import { space } from '../../../theme/tokens';
import { splitBadges } from './splitBadges';
import { phoneLayout, stationFigures, summaryFigures, wideLayout } from './splitsLayouts';

/** The window width at which all eight columns fit beside the chart. */
const FULL_TABLE_FROM = 1160;

interface SplitsTableProps {
  planId: string;
  table: PlanTable;
}

export const SplitsTable = memo(function SplitsTable({
  planId,
  table,
}: SplitsTableProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const units = useUnits();
  const isFull = useWindowDimensions().width >= FULL_TABLE_FROM;
  const { columns, cells } = isFull ? wideLayout : phoneLayout;
  return (
    <Card flush>
      <Text variant="small" tone="quiet" style={styles.hint}>
        {isFull
          ? 'Choose a station to add notes, crew and a planned stop.'
          : 'Tap a station for its cutoff, crew and notes.'}
      </Text>
      <Table label="Planned splits" columns={columns} testID="plan.table">
        {table.rows.map((row) => {
          const { id: stationId, name, seq } = row.station;
          return (
            <Fragment key={stationId}>
              {table.darkness?.events
                .filter((event) => event.nextIndex === row.index)
                .map((event) => (
                  <SunRow key={event.at} event={event} table={table} />
                ))}
              <TableRow
                columns={columns}
                cells={cells(stationFigures(row, table, units))}
                below={splitBadges(row, table, isFull)}
                wash={isOverCutoff(row) ? 'danger' : undefined}
                action={{
                  label: `Details and notes for ${name}`,
                  onPress: () => navigation.navigate('Station', { planId, stationId }),
                  testID: `plan.row.${seq}.open`,
                }}
                testID={`plan.row.${seq}`}
              />
            </Fragment>
          );
        })}
        <TableRow
          columns={columns}
          cells={cells(summaryFigures(table, units))}
          wash="quiet"
          testID="plan.summary"
        />
      </Table>
    </Card>
  );
});

function SunRow({ event, table }: { event: CourseSunEvent; table: PlanTable }): ReactElement {
  const styles = useStyles();
  const clock = formatPlanClock(event.at, table);
  const lastInLight = table.rows[event.nextIndex - 1]?.station.name;
  const advice = lastInLight
    ? `${lastInLight} is the last station before dark`
    : 'Start with your headlamp';
  return (
    <Row role="row" style={styles.sun}>
      <Row role="cell" grow>
        <Icon name={event.kind} tone="night" size={16} />
        <Text variant="label" tone="night" testID={`plan.${event.kind}`}>
          {event.kind === 'sunset' ? `Sunset ${clock} · ${advice}` : `Sunrise ${clock}`}
        </Text>
      </Row>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  hint: { paddingHorizontal: space.lg, paddingTop: space.md },
  sun: {
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    backgroundColor: colors.nightWash,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
}));
