import { MAX_DISPLAY_NAME_LENGTH } from '@pace/core/account/limits';
import { profileChangeSchema, redeemSchema } from '@pace/core/account/schemas';
import type { Profile } from '@pace/core/account/types';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ErrorNotice, Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useForm, useSubmit } from '../../fields/useForm';
import { useClient } from '../../hooks/useClient';
import { useAppNavigation } from '../../navigation/routes';
import { CodeSentNote } from '../auth/CodeSentNote';
import { CodeField } from '../auth/fields';
import { PasswordForm } from '../auth/PasswordForm';
import { SendAgain } from '../auth/SendAgain';

interface ProfileDialogProps {
  profile: Profile;
  onClose(): void;
}

export function NameDialog({ profile, onClose }: ProfileDialogProps): ReactElement {
  const { session } = useClient();
  const form = useForm({ display_name: profile.display_name });
  const save = useSubmit(form, profileChangeSchema, (change) =>
    session.changeProfile(change).then(onClose),
  );
  return (
    <Dialog title="Your name" onClose={onClose}>
      <TextField
        {...form.field('display_name')}
        label="Display name"
        hint="Followers see this, and never your e-mail address."
        autoComplete="name"
        autoFocus
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        onSubmitEditing={save.onPress}
        testID="name.input"
      />
      <ErrorNotice error={form.error} />
      <Button kind="primary" label="Save" {...save} testID="name.save" />
    </Dialog>
  );
}

export function ConfirmEmailDialog({ profile, onClose }: ProfileDialogProps): ReactElement {
  const { session } = useClient();
  const form = useForm({ email: profile.email, code: '' });
  const confirm = useSubmit(form, redeemSchema, (valid) => session.redeemCode(valid).then(onClose));
  return (
    <Dialog title="Confirm your e-mail" onClose={onClose}>
      <CodeSentNote lead="When you signed up, we sent a code to" email={profile.email} />
      <CodeField {...form.field('code')} onSubmitEditing={confirm.onPress} testID="code.input" />
      <ErrorNotice error={form.error} testID="code.error" />
      <Button kind="primary" label="Confirm" {...confirm} testID="code.submit" />
      <SendAgain send={session.sendConfirmation} />
    </Dialog>
  );
}

export function PasswordDialog({ profile, onClose }: ProfileDialogProps): ReactElement {
  const navigation = useAppNavigation();
  const [isSaved, setIsSaved] = useState(false);

  const openReset = (): void => navigation.navigate('ResetPassword', { email: profile.email });

  return (
    <Dialog title="Password" onClose={onClose}>
      {isSaved ? (
        <>
          <Notice
            tone="good"
            icon="check"
            message="Saved. Your other devices will ask you to sign in again."
            testID="password.saved"
          />
          <Button label="Done" onPress={onClose} testID="password.done" />
        </>
      ) : (
        <>
          <PasswordForm hasPassword={profile.has_password} onSaved={() => setIsSaved(true)} />
          {profile.has_password && (
            <Button kind="quiet" label="Forgot your password?" onPress={openReset} />
          )}
        </>
      )}
    </Dialog>
  );
}
