import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row } from '../../components/Layout';
import { space } from '../../theme/tokens';

const LEAST_WIDTH = 340;

interface PanesProps {
  answer: ReactNode;
  table: ReactNode;
}

/** For a wide screen: each side scrolls by itself, so the answer stays beside a long table. */
export function Panes({ answer, table }: PanesProps): ReactElement {
  return (
    <Row grow gap="xl" align="stretch">
      <Pane share={1}>{answer}</Pane>
      <Pane share={2}>{table}</Pane>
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
