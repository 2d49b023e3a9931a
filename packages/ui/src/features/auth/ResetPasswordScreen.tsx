import { emailSchema, resetSchema } from '@pace/core/account/schemas';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useForm, useSubmit } from '../../fields/useForm';
import { useClient } from '../../hooks/useClient';
import type { ScreenProps } from '../../navigation/routes';
import { CodeSentNote } from './CodeSentNote';
import { CodeField, EmailField, NewPasswordField } from './fields';
import { SendAgain } from './SendAgain';
import { useGoHomeWhen } from './useGoHomeWhen';

function AskForCode({ email, onSent }: { email: string; onSent(to: string): void }): ReactElement {
  const { auth } = useClient().platform;
  const form = useForm({ email });
  const send = useSubmit(form, emailSchema, async (valid) => {
    await auth.sendResetLink(valid.email);
    onSent(valid.email);
  });
  return (
    <>
      <Text>We will e-mail you a code, with which you can choose a new password.</Text>
      <EmailField {...form.field('email')} onSubmitEditing={send.onPress} testID="reset.email" />
      <ErrorNotice error={form.error} testID="reset.error" />
      <Button kind="primary" label="Send code" {...send} testID="reset.send" />
    </>
  );
}

function ChoosePassword({ email, code }: { email: string; code: string }): ReactElement {
  const { session, platform } = useClient();
  const [isDone, setIsDone] = useState(false);
  useGoHomeWhen(isDone);
  const form = useForm({ email, code, password: '' });
  const save = useSubmit(form, resetSchema, async (valid) => {
    await session.resetPassword(valid);
    setIsDone(true);
  });
  const lead = code ? 'Choose a password for' : 'If it has an account, we sent a code to';
  return (
    <Stack role="form" gap="lg">
      <CodeSentNote lead={lead} email={email} />
      <CodeField {...form.field('code')} testID="reset.code" />
      <NewPasswordField
        {...form.field('password')}
        onSubmitEditing={save.onPress}
        testID="reset.password"
      />
      <ErrorNotice error={form.error} testID="reset.error" />
      <Button kind="primary" label="Save and sign in" {...save} testID="reset.save" />
      <SendAgain send={() => platform.auth.sendResetLink(email)} />
    </Stack>
  );
}

export default function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { email = '', code = '' } = route.params ?? {};
  const [sentTo, setSentTo] = useState<string | null>(null);
  const codeHolder = code && emailSchema.isValidSync({ email }) ? email : sentTo;
  return (
    <Screen narrow title="Reset your password" testID="reset">
      {codeHolder ? (
        <ChoosePassword key={code} email={codeHolder} code={code} />
      ) : (
        <AskForCode email={email} onSent={setSentTo} />
      )}
    </Screen>
  );
}
