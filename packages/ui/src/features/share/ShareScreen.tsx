import type { Plan } from '@pace/core/plan/types';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { AfterAnswer } from '../../components/AfterAnswer';
import { Columns } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState, NotReady } from '../../components/States';
import { WithPlan } from '../../components/WithPlan';
import { useAccount } from '../../hooks/useClient';
import type { ScreenProps } from '../../navigation/routes';
import { CrewLinkCard } from './CrewLinkCard';
import { FollowerList } from './FollowerList';
import { FollowLink } from './FollowLink';

export default function ShareScreen({ route }: ScreenProps<'Share'>): ReactElement {
  return (
    <WithPlan planId={route.params.planId} title="Share">
      {({ plan }) => (
        <Screen title="Share" subtitle={`${plan.course.race_name} · ${plan.name}`} testID="share">
          <Links plan={plan} />
        </Screen>
      )}
    </WithPlan>
  );
}

function Links({ plan }: { plan: Plan }): ReactElement {
  const links = useAtomValue(useAccount().shares.linksAtom(plan.id));
  if (links.state === 'offline') {
    return (
      <EmptyState
        icon="offline"
        title="Sharing needs a connection"
        message="Links are made on the server. This screen carries on by itself when you have signal."
        testID="share.offline"
      />
    );
  }
  if (links.state !== 'ready') return <NotReady loadable={links} subject="this plan’s links" />;

  const { code, crew_secret: secret, followers } = links.value;
  return (
    <Columns
      firstShare={0.5}
      first={<FollowLink plan={plan} code={code} />}
      second={
        <AfterAnswer>
          {code && <FollowerList followers={followers} />}
          <CrewLinkCard plan={plan} secret={secret} />
        </AfterAnswer>
      }
    />
  );
}
