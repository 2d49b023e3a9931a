import type { Decisions } from '@pace/client/sync/decisions';
import type { RefusedWrite } from '@pace/core/sync/retry';
import type { RefusalReason } from '@pace/core/sync/verdicts';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useAccount } from '../../hooks/useClient';

/** The first is the one that loses least. */
type Labels = Partial<Record<keyof Decisions, string>>;

const USUAL_LABELS: Labels = { retry: 'Try again', discard: 'Discard' };
const LABELS_BY_REASON: Partial<Record<RefusalReason, Labels>> = {
  edited_elsewhere: {
    saveAsCopy: 'Keep both',
    retry: 'Keep this device’s',
    discard: 'Keep the saved one',
  },
  splits_locked: { saveAsCopy: 'Save as a new plan', discard: 'Discard' },
  plan_gone: { retry: 'Restore the plan', discard: 'Discard' },
  not_started: { retry: 'Resume the race', discard: 'Discard' },
  already_started: { retry: 'Use this start', discard: 'Keep the other start' },
  unseen_race: { discard: 'Keep the race' },
};

export function RefusedChoices({ write }: { write: RefusedWrite }): ReactElement {
  const { sync } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const decide = useAction((decision: keyof Decisions) => sync[decision](write));
  const labels = LABELS_BY_REASON[write.refusal.reason] ?? USUAL_LABELS;
  const holdsTimes = write.commands.some(({ type }) => type === 'record.add');

  function choose(decision: keyof Decisions): void {
    if (decision === 'discard' && holdsTimes) setIsConfirming(true);
    else decide.run(decision);
  }

  return (
    <>
      <ErrorNotice error={decide.error} testID="changes.error" />
      <Row wrap>
        {Object.entries(labels).map(([decision, label], index) => (
          <Button
            key={decision}
            grow
            kind={index === 0 ? 'primary' : 'secondary'}
            label={label}
            onPress={() => choose(decision as keyof Decisions)}
            testID={`changes.${decision}`}
          />
        ))}
      </Row>
      {isConfirming && (
        <ConfirmDialog
          destructive
          title="Discard recorded times?"
          message="They are on this device alone, and cannot be brought back."
          confirmLabel="Discard"
          onConfirm={() => sync.discard(write)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
