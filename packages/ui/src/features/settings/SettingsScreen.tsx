import type { ReactElement } from 'react';
import { AfterAnswer } from '../../components/AfterAnswer';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { AccountCard } from './AccountCard';
import { LeavingCard } from './LeavingCard';
import { PrivacyCard, UnitsCard } from './PreferenceCards';

export default function SettingsScreen(): ReactElement | null {
  const navigation = useAppNavigation();
  const session = useSession();
  if (session.state !== 'signedIn') return null;
  const { profile, expired } = session;
  return (
    <Screen title="Settings" section="Settings" testID="settings">
      {expired && (
        <Notice
          tone="caution"
          message="Your session has ended. Everything still works on this device, but nothing is sent until you sign in again."
        >
          <Button
            label="Sign in again"
            onPress={() => navigation.navigate('SignIn')}
            testID="settings.signIn"
          />
        </Notice>
      )}
      <Columns
        firstShare={0.5}
        first={
          <>
            <UnitsCard profile={profile} />
            <AccountCard profile={profile} />
          </>
        }
        second={
          <AfterAnswer>
            <PrivacyCard profile={profile} />
            <LeavingCard />
          </AfterAnswer>
        }
      />
    </Screen>
  );
}
