import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useAccount, useClient } from '../../hooks/useClient';
import { useLivePlan } from '../../hooks/useLivePlan';

/** `unknown` when the device's storage will not open, which must not keep anybody signed in. */
type UnsentCount = number | 'unknown';

function describeUnsent(count: UnsentCount): string {
  const staying = 'will wait on this device until you next sign in here.';
  if (count === 0) return 'Everything is saved in your account.';
  if (count === 'unknown') return `Any changes that were not sent ${staying}`;
  return `${count === 1 ? '1 change has' : `${count} changes have`} not been sent, and ${staying}`;
}

export function LeavingCard(): ReactElement {
  const { session } = useClient();
  const { sync } = useAccount();
  const livePlan = useLivePlan();
  const [unsentCount, setUnsentCount] = useState<UnsentCount | null>(null);
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);
  const countUnsent = () => sync.countUnsent().catch((): UnsentCount => 'unknown');
  const askToSignOut = useAction(async () => setUnsentCount(await countUnsent()));
  // Counted again, since another tab may have written while the question was open.
  const signOut = async () => session.signOut({ eraseCopy: (await countUnsent()) === 0 });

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
          message={`${describeUnsent(unsentCount)} Signing in again needs a connection.`}
          confirmLabel="Sign out"
          destructive={unsentCount !== 0}
          onConfirm={signOut}
          onClose={() => setUnsentCount(null)}
        >
          {livePlan && (
            <Notice
              tone="caution"
              message="Your race is live. You cannot check in while signed out."
            />
          )}
        </ConfirmDialog>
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
