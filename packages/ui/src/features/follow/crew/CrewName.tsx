import { cleanCrewName, MAX_CREW_NAME_LENGTH } from '@pace/core/sharing/crewMember';
import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';
import { useAction } from '../../../hooks/useAction';
import { useClient } from '../../../hooks/useClient';

/** Asks in place and not in a dialog, since the runner may be arriving this second. */
export function CrewName(): ReactElement {
  const { crew } = useClient();
  const name = useAtomValue(crew.nameAtom);
  const [draft, setDraft] = useState<string | null>(null);
  const save = useAction(async () => {
    if (!draft || !cleanCrewName(draft)) throw new Error('Type your name.');
    await crew.setName(draft);
    setDraft(null);
  });

  if (name && draft === null) {
    return (
      <Card flush>
        <ListRow
          icon="crew"
          title={`Recording as ${name}`}
          onPress={() => setDraft(name)}
          testID="crew.rename"
        />
      </Card>
    );
  }
  return (
    <Card>
      <TextField
        label="Your name"
        hint="Shown beside the times that you record."
        value={draft ?? ''}
        onChangeText={setDraft}
        onSubmitEditing={() => save.run()}
        error={save.error}
        maxLength={MAX_CREW_NAME_LENGTH}
        autoComplete="given-name"
        enterKeyHint="done"
        trailing={<Button kind="quiet" label="Save" onPress={save.run} testID="crew.name.save" />}
        testID="crew.name"
      />
    </Card>
  );
}
