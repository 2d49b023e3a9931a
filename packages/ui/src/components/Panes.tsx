import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { space } from '../theme/tokens';
import { AfterAnswer } from './AfterAnswer';
import { Row } from './Layout';

const LEAST_WIDTH = 340;

interface PanesProps {
  answer: ReactNode;
  table: ReactNode;
  /** How many times wider the table is than the answer. */
  tableShare?: number;
}

/**
 * On a wide screen each side scrolls by itself, so the answer stays beside a long table. On a phone
 * one follows the other, and the `Screen` scrolls.
 */
export function Panes({ answer, table, tableShare = 2 }: PanesProps): ReactElement {
  const later = <AfterAnswer>{table}</AfterAnswer>;
  if (!useIsWide())
    return (
      <>
        {answer}
        {later}
      </>
    );
  return (
    <Row grow gap="xl" align="stretch">
      <Pane share={1}>{answer}</Pane>
      <Pane share={tableShare}>{later}</Pane>
    </Row>
  );
}

function Pane({ share, children }: { share: number; children: ReactNode }): ReactElement {
  return (
    <View style={{ flex: share, minWidth: LEAST_WIDTH }}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: space.lg, paddingBottom: space.xl } });
