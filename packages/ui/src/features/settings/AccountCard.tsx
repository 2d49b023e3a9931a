import type { Profile } from '@pace/core/account/types';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ConfirmEmailDialog, NameDialog, PasswordDialog } from './ProfileDialogs';

const dialogs = { name: NameDialog, email: ConfirmEmailDialog, password: PasswordDialog };

export function AccountCard({ profile }: { profile: Profile }): ReactElement {
  const [opened, setOpened] = useState<keyof typeof dialogs | null>(null);
  const OpenDialog = opened && dialogs[opened];
  return (
    <Card flush title="Account">
      <ListRow
        icon="user"
        title="Display name"
        detail={profile.display_name || 'Choose the name that followers see'}
        onPress={() => setOpened('name')}
        testID="settings.name"
      />
      {profile.email_confirmed ? (
        <ListRow
          icon="mail"
          title="Confirmed e-mail"
          detail={profile.email}
          testID="settings.email"
        />
      ) : (
        <ListRow
          icon="mail"
          tone="caution"
          title="Confirm your e-mail"
          detail={profile.email}
          onPress={() => setOpened('email')}
          testID="settings.confirmEmail"
        />
      )}
      <ListRow
        icon="lock"
        title={profile.has_password ? 'Change password' : 'Set a password'}
        detail={profile.has_password ? undefined : 'You sign in with e-mailed links'}
        onPress={() => setOpened('password')}
        testID="settings.password"
      />
      {OpenDialog && <OpenDialog profile={profile} onClose={() => setOpened(null)} />}
    </Card>
  );
}
