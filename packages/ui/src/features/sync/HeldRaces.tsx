import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useClient';
import { useAppNavigation } from '../../navigation/routes';
import { describeQueued } from './wording';

/** Shown when two devices each went live with a different plan. */
export function HeldRaces(): ReactElement | null {
  const { plans, sync } = useAccount();
  const navigation = useAppNavigation();
  const held = useAtomValue(sync.statusAtom).queues.filter(({ isHeld }) => isHeld);
  const summaries = useAtomValue(plans.summariesAtom);
  if (held.length === 0 || summaries.state !== 'ready') return null;

  const races = summaries.value.filter(({ status }) => status === 'live');
  return (
    <Card title="Only one race can be live" testID="changes.held">
      <Text>
        Your times are safe on this device. They sync as soon as you end one of these races or
        return it to draft.
      </Text>
      {races.map(({ id, name, race_name }) => (
        <Row key={id}>
          <Stack gap="none" grow>
            <Text variant="strong">{name}</Text>
            <Text variant="small" tone="quiet">
              {race_name} ·{' '}
              {describeQueued(held.filter(({ planId }) => planId === id)) ?? 'syncing'}
            </Text>
          </Stack>
          <Button
            label="Open"
            onPress={() => navigation.navigate('LiveRace', { planId: id })}
            testID="changes.openRace"
          />
        </Row>
      ))}
    </Card>
  );
}
