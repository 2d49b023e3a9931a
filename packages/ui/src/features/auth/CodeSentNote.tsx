import { CODE_LIFE_MIN } from '@pace/core/account/limits';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useSession } from '../../hooks/useSession';

/** Says whose code is asked for, and warns if using it would change the account on this device. */
export function CodeSentNote({ lead, email }: { lead: string; email: string }): ReactElement {
  const session = useSession();
  return (
    <>
      <Text>
        {lead} <Text variant="strong">{email}</Text>. The code works for {CODE_LIFE_MIN} minutes.
      </Text>
      {session.state === 'signedIn' && session.profile.email !== email && (
        <Notice
          tone="caution"
          message={`This signs ${session.profile.email} out on this device.`}
        />
      )}
    </>
  );
}
