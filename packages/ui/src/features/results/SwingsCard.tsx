import type { RaceProgress } from '@pace/core/race/progress';
import { biggestSwings, formatSwing } from '@pace/core/race/swings';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { deltaTone } from '../race/wording';

export function SwingsCard({ progress }: { progress: RaceProgress }): ReactElement | null {
  const swings = biggestSwings(progress);
  if (swings.length === 0) return null;
  return (
    <Card title="Where time was won and lost" testID="result.swings">
      {swings.map(({ fromIndex, fromName, toName, deltaMin }) => (
        <Row key={fromIndex} gap="md" align="flex-start">
          <Stack grow>
            <Text>
              {fromIndex < 0 ? 'Start' : fromName} to {toName}
            </Text>
          </Stack>
          <Text variant="strong" tone={deltaTone(deltaMin)}>
            {formatSwing(deltaMin)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
