import { passwordChangeSchema } from '@pace/core/account/schemas';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { useForm, useSubmit } from '../../fields/useForm';
import { useClient } from '../../hooks/useClient';
import { NewPasswordField, PasswordField } from './fields';

interface PasswordFormProps {
  hasPassword: boolean;
  onSaved(): void;
}

/** Sets or changes the signed-in account's password. */
export function PasswordForm({ hasPassword, onSaved }: PasswordFormProps): ReactElement {
  const { session } = useClient();
  const form = useForm({ current_password: '', password: '' });
  const save = useSubmit(form, passwordChangeSchema, (passwords) =>
    session.changePassword(passwords).then(onSaved),
  );
  const current = form.field('current_password');
  return (
    <Stack role="form" gap="lg">
      {/* Another device may have set one that this one has not heard of yet. */}
      {(hasPassword || current.error !== undefined || current.value !== '') && (
        <PasswordField
          {...current}
          label="Current password"
          enterKeyHint="done"
          testID="password.current"
        />
      )}
      <NewPasswordField
        {...form.field('password')}
        onSubmitEditing={save.onPress}
        testID="password.new"
      />
      <ErrorNotice error={form.error} testID="password.error" />
      <Button kind="primary" label="Save password" {...save} testID="password.save" />
    </Stack>
  );
}
