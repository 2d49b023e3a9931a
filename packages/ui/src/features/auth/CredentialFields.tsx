import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { ErrorNotice } from '../../components/Notice';
import type { Form } from '../../fields/useForm';
import { EmailField, NewPasswordField, PasswordField } from './fields';

interface CredentialFieldsProps {
  form: Form<'email' | 'password'>;
  isNewAccount?: boolean;
  onSubmit(): void;
  testID: string;
}

export function CredentialFields(props: CredentialFieldsProps): ReactElement {
  const { form, isNewAccount, onSubmit, testID } = props;
  const passwordInput = useRef<TextInput>(null);
  const Password = isNewAccount ? NewPasswordField : PasswordField;
  return (
    <>
      <EmailField
        {...form.field('email')}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
        testID={`${testID}.email`}
      />
      <Password
        {...form.field('password')}
        label="Password"
        ref={passwordInput}
        onSubmitEditing={onSubmit}
        testID={`${testID}.password`}
      />
      <ErrorNotice error={form.error} testID={`${testID}.error`} />
    </>
  );
}
