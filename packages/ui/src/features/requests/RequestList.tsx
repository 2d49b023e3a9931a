import type { LocalRequest, LocalRequestStatus } from '@pace/client/requests/tables';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { useRowStyles } from '../../components/ListRow';
import { EmptyState, NotReady } from '../../components/States';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useAccount } from '../../hooks/useClient';
import type { WashTone } from '../../theme/tokens';

const STATUSES: Record<LocalRequestStatus, { label: string; tone: WashTone; meaning: string }> = {
  queued: { label: 'Queued', tone: 'caution', meaning: 'Goes out once you have a connection.' },
  refused: { label: 'Not sent', tone: 'danger', meaning: 'The server would not take it.' },
  new: { label: 'New', tone: 'quiet', meaning: 'Waiting for review.' },
  accepted: { label: 'Accepted', tone: 'good', meaning: 'Look for it among the races.' },
  rejected: { label: 'Rejected', tone: 'danger', meaning: 'We could not add this race.' },
};

function RequestRow({ request }: { request: LocalRequest }): ReactElement {
  const { requests } = useAccount();
  const discard = useAction(() => requests.discard(request.id));
  const { label, tone, meaning } = STATUSES[request.status];
  return (
    <View style={useRowStyles().row} testID="request.row">
      <Stack gap="none" grow>
        <Text variant="strong">{request.race_name}</Text>
        <Text variant="small">
          {request.distance_label} · {request.year}
        </Text>
        <Text variant="small" tone="quiet">
          {discard.error ?? request.refusal ?? meaning}
        </Text>
      </Stack>
      <Badge label={label} tone={tone} testID="request.row.status" />
      {request.status === 'refused' && (
        <IconButton
          icon="trash"
          label={`Discard the request for ${request.race_name}`}
          onPress={discard.run}
          testID="request.row.discard"
        />
      )}
    </View>
  );
}

function Requests(): ReactElement {
  const requests = useAtomValue(useAccount().requests.requestsAtom);
  if (requests.state !== 'ready') return <NotReady loadable={requests} subject="your requests" />;
  if (requests.value.length === 0) {
    return (
      <EmptyState icon="mountain" title="No requests yet" message="Send one, and follow it here." />
    );
  }
  return (
    <>
      {requests.value.map((request) => (
        <RequestRow key={request.id} request={request} />
      ))}
    </>
  );
}

export function RequestList(): ReactElement {
  return (
    <Card flush title="Your requests">
      <Requests />
    </Card>
  );
}
