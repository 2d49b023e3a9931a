import { signUpSchema } from '@pace/core/account/schemas';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useForm, useSubmit } from '../../fields/useForm';
import { useClient } from '../../hooks/useClient';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { CredentialFields } from './CredentialFields';
import { useGoHomeWhen } from './useGoHomeWhen';
import { WelcomeFrame } from './WelcomeFrame';

export default function SignUpScreen(): ReactElement {
  const navigation = useAppNavigation();
  const session = useSession();
  useGoHomeWhen(session.state === 'signedIn' && !session.expired);

  const form = useForm({ email: '', password: '' });
  const signUp = useSubmit(form, signUpSchema, useClient().session.signUp);
  const openSignIn = () => navigation.popTo('SignIn', undefined, { merge: true });

  return (
    <WelcomeFrame
      title="Sign up"
      otherWay={{ label: 'I have an account', onPress: openSignIn, testID: 'signUp.signIn' }}
      testID="signUp"
    >
      <CredentialFields isNewAccount form={form} onSubmit={signUp.onPress} testID="signUp" />
      <Button kind="primary" label="Create account" {...signUp} testID="signUp.submit" />
      <Button
        kind="quiet"
        label="What we keep about you"
        onPress={() => navigation.navigate('Privacy')}
        testID="signUp.privacy"
      />
    </WelcomeFrame>
  );
}
