import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { makeStyles, useColors } from '../theme/theme';
import { size, space, washOf, type WashTone } from '../theme/tokens';
import { Text } from './Text';

export interface TableColumn {
  title: string;
  /** Names the second line of the column's cells. */
  subtitle?: string;
  /** The column's share of the width, against the other columns'. */
  flex: number;
  align?: 'left' | 'right';
}

function cellLayout({ flex, align }: TableColumn): ViewStyle {
  return { flex, alignItems: align === 'right' ? 'flex-end' : 'stretch' };
}

interface TableProps {
  label: string;
  columns: readonly TableColumn[];
  /** `TableRow`s. */
  children: ReactNode;
  testID?: string;
}

/** Belongs in a flush `Card`. Cells wrap, so nothing is cut and nothing scrolls sideways. */
export function Table({ label, columns, children, testID }: TableProps): ReactElement {
  const styles = useStyles();
  const isSmall = useWindowDimensions().width < size.roomyFrom;
  return (
    <View role="table" aria-label={label} style={isSmall && styles.widened} testID={testID}>
      <View role="row" style={[styles.cells, styles.padded]}>
        {columns.map((column) => (
          <View key={column.title} role="columnheader" style={cellLayout(column)}>
            <Text variant="label" tone="quiet" align={column.align}>
              {column.title}
            </Text>
            {column.subtitle !== undefined && (
              <Text variant="small" tone="quiet" align={column.align}>
                {column.subtitle}
              </Text>
            )}
          </View>
        ))}
      </View>
      {children}
    </View>
  );
}

interface TableRowProps {
  columns: readonly TableColumn[];
  /** One for each column. A string becomes plain text. */
  cells: readonly ReactNode[];
  /** Runs the whole width under the cells. */
  below?: ReactNode;
  wash?: WashTone;
  /** Makes the whole row a button. */
  action?: { label: string; onPress(): void; expanded?: boolean; testID?: string };
  testID?: string;
}

export function TableRow({
  columns,
  cells,
  below,
  wash,
  action,
  testID,
}: TableRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      role="row"
      style={[styles.row, wash && { backgroundColor: washOf(colors, wash) }]}
      testID={testID}
    >
      <View style={[styles.cells, styles.padded, styles.tall]}>
        {columns.map((column, index) => {
          const cell = cells[index];
          return (
            <View key={column.title} role="cell" style={[styles.cell, cellLayout(column)]}>
              {typeof cell === 'string' ? <Text align={column.align}>{cell}</Text> : cell}
              {action && index === columns.length - 1 && (
                <Pressable
                  role="button"
                  aria-label={action.label}
                  aria-expanded={action.expanded}
                  onPress={() => action.onPress()}
                  style={({ pressed }) => [styles.cover, pressed && styles.pressed]}
                  testID={action.testID}
                />
              )}
            </View>
          );
        })}
      </View>
      {below ? (
        <View role="cell" style={styles.below}>
          {below}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  widened: { marginHorizontal: -space.xs },
  row: { borderTopWidth: 1, borderTopColor: colors.rule },
  cells: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  padded: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  tall: { minHeight: size.target },
  // A row may hold only cells, so its button sits in a static cell and covers the row from there.
  cell: { position: 'static' },
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, outlineOffset: -2 },
  pressed: { backgroundColor: colors.text, opacity: 0.08 },
  below: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.xs },
}));
