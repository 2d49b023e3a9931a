import type { Profile } from '@pace/core/account/types';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Toggle } from '../../components/Choices';
import { Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useClient } from '../../hooks/useClient';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../theme/tokens';

const UNIT_OPTIONS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometres' },
] as const;

const UNIT_DETAILS = {
  mi: 'Climb in feet, and pace in minutes per mile.',
  km: 'Climb in metres, and pace in minutes per kilometre.',
};

export function UnitsCard({ profile }: { profile: Profile }): ReactElement {
  const change = useAction(useClient().session.changeProfile);
  return (
    <Card title="Units">
      <Segmented
        label="Units"
        options={UNIT_OPTIONS}
        value={profile.units}
        onChange={(units) => change.run({ units })}
        testID="settings.units"
      />
      <Text variant="small" tone="quiet">
        {UNIT_DETAILS[profile.units]}
      </Text>
      <ErrorNotice error={change.error} />
    </Card>
  );
}

export function PrivacyCard({ profile }: { profile: Profile }): ReactElement {
  const navigation = useAppNavigation();
  const change = useAction(useClient().session.changeProfile);
  return (
    <Card flush title="Privacy">
      <Stack style={styles.toggle}>
        <Toggle
          label="Share usage data"
          detail="Which features you use, and on which day. It goes to our own server only."
          checked={profile.share_usage}
          onChange={(share_usage) => change.run({ share_usage })}
          testID="settings.usage"
        />
        <ErrorNotice error={change.error} />
      </Stack>
      <ListRow
        icon="file"
        title="What we keep about you"
        onPress={() => navigation.navigate('Privacy')}
        testID="settings.privacy"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: space.lg, paddingBottom: space.sm, marginTop: -space.sm },
});
