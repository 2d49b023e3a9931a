import type { Plan } from '@pace/core/plan/types';
import { formatShareCode } from '@pace/core/sharing/links';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Slab } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { Heading, Text } from '../../components/Text';
import { CreateLink, useDisplayName } from './CreateLink';
import { LinkActions } from './LinkActions';
import { LinkQr } from './LinkQr';

/** The read-only link and its code, or the offer to make them. */
export function FollowLink({ plan, code }: { plan: Plan; code: string | null }): ReactElement {
  const name = useDisplayName();
  const link = code ? ({ kind: 'follow', token: code } as const) : null;
  return (
    <>
      <Slab>
        {link ? (
          <>
            <Stack gap="none" align="center">
              <Text variant="label" tone="quiet">
                Follow code
              </Text>
              <Text variant="hero" selectable style={styles.code} testID="share.code">
                {formatShareCode(link.token)}
              </Text>
            </Stack>
            <LinkQr link={link} testID="share.url" />
            <LinkActions plan={plan} link={link} testID="share" />
          </>
        ) : (
          <>
            <Heading variant="title">Let your people follow live</Heading>
            <Text tone="quiet">
              Crew, pacers and coaches see where you were last seen and when to expect you. They
              need no account and no app.
            </Text>
            <CreateLink planId={plan.id} kind="follow" testID="share.create" />
          </>
        )}
      </Slab>
      <Card title="What followers see" gap="xs">
        <Text testID="share.seen">
          {name ? `Your display name (${name})` : 'Your display name'}, this plan with its station
          notes, and your times. They never see your e-mail address or your other plans, and can
          change nothing.
        </Text>
      </Card>
    </>
  );
}

// The widest codes must fit the narrowest phone.
const styles = StyleSheet.create({ code: { fontSize: 42 } });
