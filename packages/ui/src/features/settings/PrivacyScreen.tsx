import { USAGE_EVENTS } from '@pace/core/usage/events';
import type { ReactElement } from 'react';
import { Card, Slab } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';

export default function PrivacyScreen(): ReactElement {
  return (
    <Screen narrow title="Privacy" testID="privacy">
      <Slab gap="sm">
        <Text variant="title">No location, no adverts, nothing sold.</Text>
        <Text tone="quiet">The app knows where you are only when you or your crew check in.</Text>
      </Slab>
      <Card title="Your account">
        <Text>
          We keep your e-mail address, display name and settings; your plans, notes and race times;
          the runners you follow; and the races you request. We write to your address only to send
          you codes. Passwords and codes are stored scrambled, so that we cannot read them.
        </Text>
      </Card>
      <Card title="What followers see">
        <Text>
          Whoever holds a link to a plan sees your display name and that one plan, with its notes
          and times, until you revoke the link. When you follow a runner, they see that you joined,
          and your display name if you have one.
        </Text>
      </Card>
      <Card title="Usage data">
        <Text>
          While you are signed in, the app tells our own server when one of these happens. It is
          kept with your account and the day, and nothing else.
        </Text>
        <Stack role="list" gap="xs">
          {Object.values(USAGE_EVENTS).map((description) => (
            <Row key={description} role="listitem" align="flex-start">
              <Text aria-hidden tone="quiet">
                •
              </Text>
              <Text>{description}</Text>
            </Row>
          ))}
        </Stack>
        <Text>Switching it off in Settings also erases what was collected.</Text>
      </Card>
      <Card title="Crash reports">
        <Text>
          A crash or a failure to sync may be reported to Sentry, a monitoring service. Names,
          e-mail addresses and share codes are taken out first.
        </Text>
      </Card>
      <Card title="Deleting">
        <Text>
          A deleted plan is erased after 30 days. Delete account, in Settings, erases everything
          from our server at once, and from the device you do it on. Signing out removes another
          device’s copy, unless it holds changes that were never sent.
        </Text>
      </Card>
    </Screen>
  );
}
