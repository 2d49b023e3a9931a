import type { FollowedRunner } from '@pace/client/following/types';
import type { Instant } from '@pace/core/time/types';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { describeStaleness } from './wording';

const STALE_CAUSES = {
  offline: 'no connection',
  polling: 'checking every 30 seconds',
  connecting: 'connecting',
  live: 'connecting',
};

/** This device's link to the server, which says nothing of the runner's. */
export function ConnectionLine({
  runner,
  now,
}: {
  runner: FollowedRunner;
  now: Instant;
}): ReactElement {
  const staleness = describeStaleness(runner, now);
  const staleIcon = runner.connection === 'offline' ? 'offline' : 'retry';
  return (
    <Row gap="xs" role="status" style={styles.line}>
      <Icon
        name={staleness ? staleIcon : 'check'}
        tone={staleness ? 'caution' : 'good'}
        size={16}
      />
      <Text variant="small" tone={staleness ? 'caution' : 'quiet'} testID="dashboard.connection">
        {staleness
          ? `${staleness} · ${STALE_CAUSES[runner.connection]}`
          : 'Heard from the server just now'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { paddingBottom: space.sm } });
