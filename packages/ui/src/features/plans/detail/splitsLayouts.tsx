import {
  formatCutoffMargin,
  formatPlanClock,
  type PlanRow,
  type PlanTable,
} from '@pace/core/plan/table';
import type { PlanSplit, Units } from '@pace/core/plan/types';
import { formatElapsed } from '@pace/core/time/format';
import { formatDistance, formatHeight, formatPace, NO_FIGURE } from '@pace/core/units/units';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TableColumn } from '../../../components/Table';
import { Text, type TextProps } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { MarkIcons, MarkWords } from '../StationMarks';

type FigureName = 'name' | 'distance' | 'gain' | 'clock' | 'elapsed' | 'segment' | 'pace';

/** One line of the table, as the props of its texts, before it is laid out for a screen's width. */
interface Figures extends Record<FigureName, TextProps> {
  cutoff?: TextProps;
  margin?: TextProps;
  split?: PlanSplit;
}

interface SplitsLayout {
  columns: TableColumn[];
  cells(figures: Figures): ReactNode[];
}

export function stationFigures(row: PlanRow, table: PlanTable, units: Units): Figures {
  const { station, cutoff } = row;
  const figure = figureMaker(`plan.row.${station.seq}`);
  return {
    split: row.split,
    name: figure('name', station.name),
    distance: figure('distance', formatDistance(station.cum_km, units)),
    gain: figure('gain', formatGain(station.seg_gain_m, units)),
    clock: figure('clock', formatPlanClock(row.arrivesAt, table)),
    elapsed: figure('elapsed', formatElapsed(row.elapsedMin)),
    segment: figure('segment', formatElapsed(row.segmentMin)),
    pace: figure('pace', formatPace(row.paceMinPerKm, units)),
    cutoff: figure('cutoff', cutoff ? formatPlanClock(cutoff.at, table) : NO_FIGURE),
    ...(cutoff && {
      margin: {
        ...figure('margin', formatCutoffMargin(cutoff.marginMin)),
        ...(cutoff.marginMin < 0 && { tone: 'danger', variant: 'label' }),
      },
    }),
  };
}

export function summaryFigures(table: PlanTable, units: Units): Figures {
  const { summary } = table;
  const figure = figureMaker('plan.summary');
  return {
    name: figure('name', 'Total'),
    distance: figure('distance', formatDistance(summary.distanceKm, units)),
    gain: figure('gain', formatGain(summary.gainM, units)),
    clock: figure('clock', formatPlanClock(summary.finishAt, table)),
    elapsed: figure('finish', formatElapsed(summary.finishMin)),
    segment: figure('segment', formatElapsed(summary.finishMin)),
    pace: figure('pace', formatPace(summary.paceMinPerKm, units)),
  };
}

/** The same figures in three columns of two lines, with cutoffs left to the station's screen. */
export const phoneLayout: SplitsLayout = {
  columns: [
    { title: 'Station', subtitle: 'Distance, gain', flex: 1.7 },
    { title: 'Arrival', subtitle: 'Elapsed', flex: 1.2, align: 'right' },
    { title: 'Segment', subtitle: 'Pace', flex: 0.95, align: 'right' },
  ],
  cells: ({ name, distance, gain, clock, elapsed, segment, pace, split }) => [
    <>
      <View style={styles.pair}>
        <Text variant="strong" {...name} />
        {split && <MarkIcons split={split} />}
      </View>
      <View style={styles.pair}>
        <Quiet {...distance} />
        <Quiet {...gain} />
      </View>
    </>,
    <>
      <Text variant="strong" align="right" {...clock} />
      <Quiet {...elapsed} />
    </>,
    <>
      <Text {...segment} />
      <Quiet {...pace} />
    </>,
  ],
};

export const wideLayout: SplitsLayout = {
  columns: [
    { title: 'Station', flex: 2.3 },
    { title: 'Distance', flex: 1, align: 'right' },
    { title: 'Gain', flex: 1.25, align: 'right' },
    { title: 'Arrival', flex: 1.25, align: 'right' },
    { title: 'Elapsed', flex: 0.85, align: 'right' },
    { title: 'Segment', flex: 0.9, align: 'right' },
    { title: 'Pace', flex: 1.1, align: 'right' },
    { title: 'Cutoff', flex: 1.9, align: 'right' },
  ],
  cells: ({ name, distance, gain, clock, elapsed, segment, pace, cutoff, margin, split }) => [
    <>
      <Text variant="strong" {...name} />
      {split && <MarkWords split={split} />}
    </>,
    <Text {...distance} />,
    <Text tone="quiet" {...gain} />,
    <Text variant="strong" align="right" {...clock} />,
    <Text {...elapsed} />,
    <Text {...segment} />,
    <Text tone="quiet" {...pace} />,
    <>
      {cutoff && <Text variant="small" {...cutoff} />}
      {margin && <Quiet align="right" {...margin} />}
    </>,
  ],
};

function Quiet(props: TextProps): ReactElement {
  return <Text variant="small" tone="quiet" {...props} />;
}

function figureMaker(rowTestID: string): (name: string, text: string) => TextProps {
  return (name, text) => ({ children: text, testID: `${rowTestID}.${name}` });
}

function formatGain(metres: number | null, units: Units): string {
  return metres === null ? NO_FIGURE : `+${formatHeight(metres, units)}`;
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
