import { emailSchema, signInSchema } from '@pace/core/account/schemas';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useForm, useSubmit } from '../../fields/useForm';
import { useClient } from '../../hooks/useClient';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { useGoBack } from '../../navigation/useGoBack';
import { CredentialFields } from './CredentialFields';
import { useGoHomeWhen } from './useGoHomeWhen';
import { WelcomeFrame } from './WelcomeFrame';

export default function SignInScreen(): ReactElement {
  const client = useClient();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const session = useSession();
  const isSignedIn = session.state === 'signedIn';
  const isExpired = isSignedIn && session.expired;
  useGoHomeWhen(isSignedIn && !isExpired);

  const form = useForm({ email: isSignedIn ? session.profile.email : '', password: '' });
  const signIn = useSubmit(form, signInSchema, client.session.signIn);
  const sendLink = useSubmit(form, emailSchema, async ({ email }) => {
    await client.platform.auth.sendMagicLink(email);
    navigation.navigate('EnterCode', { email });
  });

  const openSignUp = () => navigation.navigate('SignUp');
  const otherWay = isExpired
    ? { label: 'Not now', onPress: goBack, testID: 'signIn.later' }
    : { label: 'Create an account', onPress: openSignUp, testID: 'signIn.signUp' };

  return (
    <WelcomeFrame title="Sign in" otherWay={otherWay} testID="signIn">
      {isExpired && (
        <Notice message="Your session has ended. Your plans and times are safe on this device, and are sent once you sign in." />
      )}
      <CredentialFields form={form} onSubmit={signIn.onPress} testID="signIn" />
      <Button kind="primary" label="Sign in" {...signIn} testID="signIn.submit" />
      <Button
        icon="mail"
        label="E-mail me a sign-in link"
        {...sendLink}
        testID="signIn.magicLink"
      />
      <Button
        kind="quiet"
        label="Forgot your password?"
        onPress={() => navigation.navigate('ResetPassword', { email: form.values.email })}
        testID="signIn.forgot"
      />
    </WelcomeFrame>
  );
}
