import { formatCutoffMargin, formatPlanClock } from '@pace/core/plan/table';
import type { RaceProgress } from '@pace/core/race/progress';
import { formatElapsed } from '@pace/core/time/format';
import type { ParseFailure } from '@pace/core/time/parsed';
import { formatDistance, formatPace } from '@pace/core/units/units';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Layout';
import { Table, TableRow, type TableColumn } from '../../../components/Table';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { Suggestions } from '../../../fields/ParsedField';
import { numberPad } from '../../../fields/TimeFields';
import { useUnits } from '../../../hooks/useUnits';

const COLUMNS: TableColumn[] = [
  { title: 'To station', flex: 1.5 },
  { title: 'Segment', flex: 1 },
  { title: 'Arrival', flex: 1.15, align: 'right' },
];

/** About a screenful. The rest follow straight after, so the tap is answered sooner. */
const FIRST_PAINT_ROWS = 8;

interface SegmentsTableProps {
  progress: RaceProgress;
  texts: ReadonlyMap<number, string>;
  failures: ReadonlyMap<number, ParseFailure>;
  onType(index: number, text: string): void;
}

export function SegmentsTable({
  progress,
  texts,
  failures,
  onType,
}: SegmentsTableProps): ReactElement {
  const units = useUnits();
  const reachedIndex = progress.last?.index ?? -1;
  // A segment that was being typed when its check-in synced stays in sight, so it can be mended.
  const rows = progress.rows.filter(({ index }) => index > reachedIndex || texts.has(index));
  const paintedCount = useDeferredValue(Infinity, FIRST_PAINT_ROWS);
  return (
    <Stack gap="sm">
      <Text variant="small" tone="quiet">
        {progress.last && `The plan up to ${progress.last.station.name} stays as it is. `}
        Type 45 for 45 minutes, or 145 for 1:45.
      </Text>
      <Card flush>
        <Table label="Segments" columns={COLUMNS}>
          {rows.slice(0, paintedCount).map(({ index, station, cutoff, ...row }) => (
            <SegmentRow
              key={station.id}
              index={index}
              name={station.name}
              detail={`${formatDistance(row.segmentKm, units)} at ${formatPace(row.paceMinPerKm, units)}`}
              segment={formatElapsed(row.segmentMin)}
              typed={texts.get(index)}
              clock={formatPlanClock(row.arrivesAt, progress)}
              elapsed={formatElapsed(row.elapsedMin)}
              overCutoff={
                cutoff && cutoff.marginMin < 0 ? formatCutoffMargin(cutoff.marginMin) : null
              }
              failure={failures.get(index)}
              onType={onType}
              testID={`edit.row.${station.seq}`}
            />
          ))}
        </Table>
      </Card>
    </Stack>
  );
}

/** Plain values, so that a keystroke renders only the rows that it moves. */
interface SegmentRowProps extends Pick<SegmentsTableProps, 'onType'> {
  index: number;
  name: string;
  detail: string;
  segment: string;
  typed: string | undefined;
  clock: string;
  elapsed: string;
  overCutoff: string | null;
  failure: ParseFailure | undefined;
  testID: string;
}

const SegmentRow = memo(function SegmentRow(props: SegmentRowProps): ReactElement {
  const { index, name, segment, typed, overCutoff, failure, onType, testID } = props;
  const [isTyping, setIsTyping] = useState(false);
  const shownFailure = isTyping && failure?.suggestions.length === 0 ? undefined : failure;
  const warning = shownFailure?.message ?? overCutoff;

  function finishTyping(): void {
    setIsTyping(false);
    if (typed !== undefined && !failure) onType(index, segment);
  }

  return (
    <TableRow
      columns={COLUMNS}
      wash={overCutoff === null ? undefined : 'danger'}
      cells={[
        <>
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="quiet">
            {props.detail}
          </Text>
        </>,
        <TextField
          {...numberPad}
          hideLabel
          label={`Segment time to ${name}`}
          aria-invalid={shownFailure !== undefined}
          value={typed ?? segment}
          onChangeText={(text) => onType(index, text)}
          onFocus={() => setIsTyping(true)}
          onBlur={finishTyping}
          testID={`${testID}.segment`}
        />,
        <>
          <Text variant="strong" align="right" testID={`${testID}.clock`}>
            {props.clock}
          </Text>
          <Text variant="small" tone="quiet" testID={`${testID}.elapsed`}>
            {props.elapsed}
          </Text>
        </>,
      ]}
      below={
        warning !== null && (
          <>
            <Text
              variant="label"
              tone="danger"
              role={shownFailure && 'alert'}
              testID={`${testID}.warning`}
            >
              {warning}
            </Text>
            <Suggestions
              texts={shownFailure?.suggestions ?? []}
              onPick={(text) => onType(index, text)}
              testID={testID}
            />
          </>
        )
      }
      testID={testID}
    />
  );
});
