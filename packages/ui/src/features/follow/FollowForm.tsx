import { readLinkOrCode } from '@pace/core/sharing/links';
import type { ShareLink } from '@pace/core/sharing/types';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { useClient } from '../../hooks/useClient';

export function FollowForm({ onFollowed }: { onFollowed(link: ShareLink): void }): ReactElement {
  const { following } = useClient();
  const [text, setText] = useState('');
  const follow = useAction(async () => {
    const reading = readLinkOrCode(text);
    if ('problem' in reading) throw new Error(reading.problem);
    await following.follow(reading.link);
    setText('');
    onFollowed(reading.link);
  });
  return (
    <>
      <TextField
        label="Code or link"
        hint="The runner finds both under Share."
        placeholder="ABCD-EFGH"
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          follow.clearError();
        }}
        onSubmitEditing={() => follow.run()}
        error={follow.error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        testID="following.code"
      />
      <Button
        kind="primary"
        label="Follow"
        busy={follow.busy}
        onPress={follow.run}
        testID="following.submit"
      />
    </>
  );
}
