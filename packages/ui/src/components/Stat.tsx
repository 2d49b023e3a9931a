import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../theme/tokens';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  detail?: string;
  variant?: 'hero' | 'title' | 'figure';
  tone?: Tone;
  /** Goes on the value. */
  testID?: string;
}

/** A labelled figure. */
export function Stat({
  label,
  value,
  detail,
  variant = 'figure',
  tone,
  testID,
}: StatProps): ReactElement {
  return (
    <View style={styles.stat}>
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      <Text variant={variant} tone={tone} testID={testID}>
        {value}
      </Text>
      {detail !== undefined && (
        <Text variant="small" tone="quiet">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** Stats side by side, wrapping when they do not fit. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.md },
});
