import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useAccount, useClient } from '../../hooks/useClient';

function signOutMessage(unsentCount: number): string {
  const comingBack = 'Signing in again needs a connection.';
  if (unsentCount === 0) return `Everything is saved in your account. ${comingBack}`;
  const unsent = unsentCount === 1 ? '1 change has' : `${unsentCount} changes have`;
  return `${unsent} not been sent, and will wait on this device until you next sign in here. ${comingBack}`;
}

export function LeavingCard(): ReactElement {
  const { session } = useClient();
  const { sync } = useAccount();
  const [unsentCount, setUnsentCount] = useState<number | null>(null);
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);
  const askToSignOut = useAction(async () => setUnsentCount(await sync.countUnsent()));
  // Counted again, since another tab may have written while the question was open.
  const signOut = async () => session.signOut({ eraseCopy: (await sync.countUnsent()) === 0 });

  return (
    <>
      <Card flush>
        <ListRow
          icon="leave"
          title="Sign out"
          onPress={askToSignOut.run}
          testID="settings.signOut"
        />
        <ListRow
          icon="trash"
          tone="danger"
          title="Delete account"
          onPress={() => setIsAskingToDelete(true)}
          testID="settings.delete"
        />
      </Card>
      <ErrorNotice error={askToSignOut.error} />
      {unsentCount !== null && (
        <ConfirmDialog
          title="Sign out?"
          message={signOutMessage(unsentCount)}
          confirmLabel="Sign out"
          destructive={unsentCount > 0}
          onConfirm={signOut}
          onClose={() => setUnsentCount(null)}
        />
      )}
      {isAskingToDelete && (
        <ConfirmDialog
          destructive
          title="Delete your account?"
          message="Your profile, plans, results, shares and race requests are erased from our server and from this device, and your followers are cut off. This cannot be undone."
          confirmLabel="Delete for good"
          onConfirm={session.deleteAccount}
          onClose={() => setIsAskingToDelete(false)}
        />
      )}
    </>
  );
}
