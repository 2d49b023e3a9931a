import { MAX_DISPLAY_NAME_LENGTH } from '@pace/core/account/limits';
import type { LinkKind } from '@pace/core/sharing/types';
import { cleanLine } from '@pace/core/text/clean';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { useAccount, useClient } from '../../hooks/useClient';
import { useSession } from '../../hooks/useSession';

export function useDisplayName(): string {
  const session = useSession();
  return session.state === 'signedIn' ? session.profile.display_name : '';
}

interface CreateLinkProps {
  planId: string;
  kind: LinkKind;
  testID: string;
}

/** Asks for a display name first, if the account has none. */
export function CreateLink({ planId, kind, testID }: CreateLinkProps): ReactElement {
  const { session, usage } = useClient();
  const { shares } = useAccount();
  const needsName = useDisplayName() === '';
  const [typedName, setTypedName] = useState('');
  const [wasPressed, setWasPressed] = useState(false);
  const name = cleanLine(typedName, MAX_DISPLAY_NAME_LENGTH);
  const create = useAction(async () => {
    setWasPressed(true);
    if (needsName && !name) return;
    if (needsName) await session.changeProfile({ display_name: name });
    await shares.create(planId, kind);
    usage.track('plan_shared');
  });
  const isMain = kind === 'follow';
  return (
    <>
      {needsName && (isMain || wasPressed) && (
        <TextField
          label="Your name, as followers will see it"
          value={typedName}
          onChangeText={setTypedName}
          onSubmitEditing={() => create.run()}
          error={wasPressed && !name ? 'Type a name first. A nickname will do.' : null}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          autoComplete="name"
          enterKeyHint="done"
          testID={isMain ? 'share.name' : 'share.crew.name'}
        />
      )}
      <ErrorNotice error={create.error} testID={`${testID}.error`} />
      <Button
        kind={isMain ? 'primary' : 'secondary'}
        icon={isMain ? 'link' : 'crew'}
        label={isMain ? 'Create share link' : 'Create crew link'}
        busy={create.busy}
        onPress={create.run}
        testID={testID}
      />
    </>
  );
}
