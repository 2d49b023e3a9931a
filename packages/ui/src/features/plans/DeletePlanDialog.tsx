import type { PlanSummary } from '@pace/core/plan/types';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/Dialog';
import { useAccount } from '../../hooks/useClient';

interface DeletePlanDialogProps {
  plan: Pick<PlanSummary, 'id' | 'name' | 'status'>;
  onDeleted?(): void;
  onClose(): void;
}

export function DeletePlanDialog({
  plan,
  onDeleted,
  onClose,
}: DeletePlanDialogProps): ReactElement {
  const { plans } = useAccount();
  // A race that syncs in while the question is open must not be what the user agreed to delete.
  const [seenStatus] = useState(plan.status);
  const isResult = seenStatus === 'completed';
  return (
    <ConfirmDialog
      destructive
      title={isResult ? 'Delete this result?' : 'Delete this plan?'}
      message={`“${plan.name}”${isResult ? ' and its recorded times' : ''} will be deleted from all your devices, and any link to it will stop working.`}
      confirmLabel="Delete"
      onConfirm={async () => {
        await plans.change(plan.id, { type: 'plan.delete', seen_status: seenStatus });
        onDeleted?.();
      }}
      onClose={onClose}
    />
  );
}
