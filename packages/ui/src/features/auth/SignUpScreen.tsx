import { signUpSchema } from '@pace/core/account/schemas';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { useClient } from '../../hooks/useClient';
import { useAppNavigation } from '../../navigation/routes';
import { EmailField, NewPasswordField } from './fields';
import { useForm, useSubmit } from './useForm';
import { useGoHomeWhen } from './useGoHomeWhen';
import { useSession } from './useSession';
import { WelcomeFrame } from './WelcomeFrame';

export default function SignUpScreen(): ReactElement {
  const navigation = useAppNavigation();
  const session = useSession();
  useGoHomeWhen(session.state === 'signedIn' && !session.expired);

  const passwordInput = useRef<TextInput>(null);
  const form = useForm({ email: '', password: '' });
  const signUp = useSubmit(form, signUpSchema, useClient().session.signUp);
  const openSignIn = () => navigation.popTo('SignIn');

  return (
    <WelcomeFrame
      title="Sign up"
      otherWay={{ label: 'I have an account', onPress: openSignIn, testID: 'signUp.signIn' }}
      testID="signUp"
    >
      <EmailField
        {...form.field('email')}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
        testID="signUp.email"
      />
      <NewPasswordField
        {...form.field('password')}
        label="Password"
        ref={passwordInput}
        onSubmitEditing={signUp.onPress}
        testID="signUp.password"
      />
      <ErrorNotice error={form.error} testID="signUp.error" />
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
