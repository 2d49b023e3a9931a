import { planNameSchema } from '@pace/core/plan/forms';
import { PLAN_LIMITS } from '@pace/core/plan/limits';
import type { Plan } from '@pace/core/plan/types';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { TextField } from '../../../components/TextField';
import { useAction } from '../../../hooks/useAction';
import { useEditPlan } from '../useEditPlan';

export function RenameDialog({ plan, onClose }: { plan: Plan; onClose(): void }): ReactElement {
  const [base] = useState(plan);
  const editPlan = useEditPlan(base);
  const [text, setText] = useState(base.name);
  const save = useAction(async () => {
    const name = planNameSchema.validateSync(text);
    if (name !== base.name) await editPlan({ name });
    onClose();
  });
  return (
    <Dialog title="Rename plan" onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label="Name"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => save.run()}
        maxLength={PLAN_LIMITS.nameLength}
        returnKeyType="done"
        error={save.error}
        testID="rename.name"
      />
      <Button
        kind="primary"
        label="Save"
        busy={save.busy}
        onPress={save.run}
        testID="rename.save"
      />
    </Dialog>
  );
}
