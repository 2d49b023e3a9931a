import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { styleForEach } from '../theme/theme';
import { space, type Space } from '../theme/tokens';

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: keyof typeof alignments;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, grow, style, ...rest }: StackProps): ReactElement {
  return (
    <View {...rest} style={[gaps[gap], align && alignments[align], grow && styles.grow, style]} />
  );
}

interface RowProps extends StackProps {
  justify?: keyof typeof justifications;
  wrap?: boolean;
}

export function Row({ justify, wrap, style, ...rest }: RowProps): ReactElement {
  return (
    <Stack
      gap="sm"
      align="center"
      {...rest}
      style={[styles.row, wrap && styles.wrap, justify && justifications[justify], style]}
    />
  );
}

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
  /** The first column's share of a wide screen. */
  firstShare?: number;
}

/** Side by side on a wide screen, one above the other on a phone. */
export function Columns({ first, second, firstShare = 0.4 }: ColumnsProps): ReactElement {
  const isWide = useIsWide();
  return (
    <Stack gap={isWide ? 'xl' : 'lg'} style={isWide && styles.row}>
      <Stack gap="lg" style={isWide && { flex: firstShare }}>
        {first}
      </Stack>
      <Stack gap="lg" style={isWide && { flex: 1 - firstShare }}>
        {second}
      </Stack>
    </Stack>
  );
}

/** Cards of equal height, three to a row on a wide screen. */
export function Grid({ gap, children }: { gap: Space; children: ReactNode }): ReactElement {
  const padding = space[gap] / 2;
  const width = useIsWide() ? '33.33%' : '100%';
  return (
    <View style={[styles.row, styles.wrap, { margin: -padding }]}>
      {Children.map(children, (child) => (
        <View style={{ width, padding }}>{child}</View>
      ))}
    </View>
  );
}

const gaps = StyleSheet.create(styleForEach(space, (gap) => ({ gap })));

const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justifications = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
