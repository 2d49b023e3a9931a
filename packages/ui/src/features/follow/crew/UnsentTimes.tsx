import type { Sync } from '@pace/client/sync/types';
import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/Dialog';
import { Row, Stack } from '../../../components/Layout';
import { ErrorNotice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { describeCommand } from '../../sync/wording';

/** What this device recorded and the server refused, in one list that can be read out to the runner. */
export function UnsentTimes({
  sync,
  canRetry,
}: {
  sync: Sync;
  canRetry: boolean;
}): ReactElement | null {
  const writes = useAtomValue(sync.refusedAtom);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const retry = useAction(() => decideOnAll('retry'));
  if (writes.length === 0) return null;

  async function decideOnAll(decision: 'retry' | 'discard'): Promise<void> {
    for (const write of writes) await sync[decision](write);
  }

  const causes = [...new Set(writes.map(({ refusal }) => refusal.message))];
  return (
    <Card title="Not confirmed">
      <Text tone="caution">{causes.join(' ')}</Text>
      <Stack gap="xs">
        {writes.flatMap(({ commands, seenPlan }) =>
          commands.map((command) => (
            <Text key={command.id} variant="strong" selectable testID="crew.unsent">
              {describeCommand(command, seenPlan)}
            </Text>
          )),
        )}
      </Stack>
      <ErrorNotice error={retry.error} />
      <Row wrap>
        {canRetry && (
          <Button grow label="Try again" onPress={retry.run} testID="crew.unsent.retry" />
        )}
        <Button
          grow
          label="Discard"
          onPress={() => setIsDiscarding(true)}
          testID="crew.unsent.discard"
        />
      </Row>
      {isDiscarding && (
        <ConfirmDialog
          destructive
          title="Discard these times?"
          message="The runner may not have them. Pass them on first."
          confirmLabel="Discard"
          onConfirm={() => decideOnAll('discard')}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}
