import type { Plan } from '@pace/core/plan/types';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { CreateLink } from './CreateLink';
import { LinkActions } from './LinkActions';
import { LinkQr } from './LinkQr';

/** The link stays covered, since this screen is held out for others to scan the read-only one. */
export function CrewLinkCard({
  plan,
  secret,
}: {
  plan: Plan;
  secret: string | null;
}): ReactElement {
  const [isShown, setIsShown] = useState(secret === null);
  const link = secret ? ({ kind: 'crew', token: secret } as const) : null;
  return (
    <Card title="Crew link">
      <Text>
        For when you have no signal or a dead phone. Whoever holds this secret link can also start
        the race, record your arrivals and departures, and correct their own entries.
      </Text>
      {link ? (
        <>
          {isShown && <LinkQr link={link} testID="share.crew.url" />}
          <Button
            kind="quiet"
            icon={isShown ? 'hide' : 'show'}
            label={isShown ? 'Hide the link' : 'Show the link and its QR code'}
            onPress={() => setIsShown(!isShown)}
            testID="share.crew.show"
          />
          <LinkActions plan={plan} link={link} testID="share.crew" />
        </>
      ) : (
        <CreateLink planId={plan.id} kind="crew" testID="share.crew.create" />
      )}
    </Card>
  );
}
