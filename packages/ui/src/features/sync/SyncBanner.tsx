import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useClient';
import { useAppNavigation } from '../../navigation/routes';
import { countOf } from '../../wording';
import { Strip } from './Strip';
import { SyncStrip } from './SyncStrip';

/** Shows nothing while all is well. Given a plan, it speaks of that plan alone. */
export function SyncBanner({ planId }: { planId?: string }): ReactElement {
  const { sync } = useAccount();
  const navigation = useAppNavigation();
  const refusedCount = useAtomValue(sync.refusedAtom).filter(
    ({ seenPlan }) => planId === undefined || seenPlan.id === planId,
  ).length;
  const review = () => navigation.navigate('UnsentChanges');
  return (
    <>
      <SyncStrip
        sync={sync}
        planId={planId}
        remedies={{ endRace: review, signIn: () => navigation.navigate('SignIn') }}
      />
      {refusedCount > 0 && (
        <Strip
          headline={`${countOf(refusedCount, 'change')} not saved`}
          detail="Choose what to keep."
          tone="caution"
          icon="alert"
          actionIcon="forward"
          onPress={review}
          testID="sync.attention"
        />
      )}
    </>
  );
}
