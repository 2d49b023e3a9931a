import { CODE_LENGTH, MIN_PASSWORD_LENGTH } from '@pace/core/account/limits';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { TextField, type TextFieldProps } from '../../components/TextField';

type FieldProps = Partial<TextFieldProps>;

export function EmailField(props: FieldProps): ReactElement {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props: FieldProps): ReactElement {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      label="Password"
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      secureTextEntry={!isShown}
      trailing={
        <IconButton
          icon={isShown ? 'hide' : 'show'}
          label={isShown ? 'Hide password' : 'Show password'}
          tone="quiet"
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField(props: FieldProps): ReactElement {
  return (
    <PasswordField
      label="New password"
      autoComplete="new-password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few words work well.`}
      {...props}
    />
  );
}

export function CodeField(props: FieldProps): ReactElement {
  return (
    <TextField
      large
      label={`${CODE_LENGTH}-digit code`}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
