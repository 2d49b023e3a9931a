import type { ShareLink } from '@pace/core/sharing/types';
import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { useClient } from '../../hooks/useClient';
import { countOf } from '../../wording';

export function UnfollowDialog({
  link,
  onClose,
}: {
  link: ShareLink;
  onClose(): void;
}): ReactElement | null {
  const { following, crew } = useClient();
  const isCrew = link.kind === 'crew';
  const [unsentCount, setUnsentCount] = useState(isCrew ? null : 0);
  useEffect(() => {
    if (isCrew) crew.countUnsent(link.token).then(setUnsentCount, () => setUnsentCount(0));
  }, [crew, isCrew, link.token]);

  if (unsentCount === null) return null;
  return (
    <ConfirmDialog
      title="Stop following?"
      message="To follow this runner again you will need their link or code."
      confirmLabel="Stop following"
      destructive
      onConfirm={() => (isCrew ? crew.leave(link.token) : following.unfollow(link))}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          tone="caution"
          message={`This erases ${countOf(unsentCount, 'change')} that never reached the runner.`}
          testID="following.unsent"
        />
      )}
    </ConfirmDialog>
  );
}
