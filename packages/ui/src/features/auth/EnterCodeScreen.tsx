import type { SignInOutcome } from '@pace/client/session/authClient';
import { redeemSchema } from '@pace/core/account/schemas';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useForm, useSubmit } from '../../fields/useForm';
import { useClient } from '../../hooks/useClient';
import type { ScreenProps } from '../../navigation/routes';
import { CodeSentNote } from './CodeSentNote';
import { CodeField, EmailField } from './fields';
import { PasswordForm } from './PasswordForm';
import { SendAgain } from './SendAgain';
import { useGoHomeWhen } from './useGoHomeWhen';

interface CodeFormProps {
  email?: string;
  code?: string;
  onRedeemed(outcome: SignInOutcome): void;
}

/** A link fills the code in but waits for a tap, since mail scanners open links and run scripts. */
function CodeForm({ email = '', code = '', onRedeemed }: CodeFormProps): ReactElement {
  const { session, platform } = useClient();
  const form = useForm({ email, code });
  const redeem = useSubmit(form, redeemSchema, (valid) =>
    session.redeemCode(valid).then(onRedeemed),
  );
  const address = form.field('email');
  const isLinkWhole = email !== '' && address.value === email && !address.error;
  return (
    <Screen narrow title={code ? 'One more tap' : 'Check your e-mail'} testID="code">
      {isLinkWhole ? (
        <CodeSentNote lead={code ? 'Continue as' : 'We sent a link and a code to'} email={email} />
      ) : (
        <EmailField {...address} testID="code.email" />
      )}
      <CodeField {...form.field('code')} onSubmitEditing={redeem.onPress} testID="code.input" />
      <ErrorNotice error={form.error} testID="code.error" />
      <Button kind="primary" label="Continue" {...redeem} testID="code.submit" />
      <SendAgain send={() => platform.auth.sendMagicLink(address.value)} />
    </Screen>
  );
}

export default function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>): ReactElement {
  const [isAskingForPassword, setIsAskingForPassword] = useState(false);
  const [isDone, setIsDone] = useState(false);
  const finish = () => setIsDone(true);
  useGoHomeWhen(isDone);

  if (!isAskingForPassword) {
    const next = ({ needsNewPassword }: SignInOutcome) =>
      needsNewPassword ? setIsAskingForPassword(true) : finish();
    return <CodeForm key={route.params?.code} {...route.params} onRedeemed={next} />;
  }
  return (
    <Screen narrow title="Choose a new password" testID="newPassword">
      <Text>
        Your address is confirmed. Its password was chosen on another device before that, so to be
        safe we have ended that password and signed the other device out.
      </Text>
      <PasswordForm hasPassword={false} onSaved={finish} />
      <Button kind="quiet" label="Use sign-in links instead" onPress={finish} />
    </Screen>
  );
}
