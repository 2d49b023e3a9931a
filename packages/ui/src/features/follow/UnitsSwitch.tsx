import type { Units } from '@pace/core/plan/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segmented } from '../../components/Segmented';
import { useAction } from '../../hooks/useAction';
import { useClient } from '../../hooks/useClient';
import { useUnits } from '../../hooks/useUnits';

const OPTIONS = [
  { value: 'mi', label: 'mi' },
  { value: 'km', label: 'km' },
] as const;

/** A follower with no account has no Settings. */
export function UnitsSwitch(): ReactElement {
  const { session } = useClient();
  const change = useAction((units: Units) => session.changeProfile({ units }));
  return (
    <View style={styles.frame}>
      <Segmented
        label="Units"
        options={OPTIONS}
        value={useUnits()}
        onChange={change.run}
        testID="dashboard.units"
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { minWidth: 96 } });
