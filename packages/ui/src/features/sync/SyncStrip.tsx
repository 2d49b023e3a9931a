import type { Sync } from '@pace/client/sync/types';
import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactElement } from 'react';
import { useClient } from '../../hooks/useClient';
import { Strip } from './Strip';
import { describeQueue, type QueueWording } from './wording';

/** An online write is usually confirmed well inside this, and then nothing is shown at all. */
const PATIENCE_MS = 3000;

interface SyncStripProps {
  sync: Sync;
  /** Counts only this plan's queue. */
  planId?: string;
  /** Without one of these, a press tries again at once. */
  remedies?: Partial<Record<QueueWording['remedy'], () => void>>;
}

function useHasLasted(condition: boolean): boolean {
  const { clock } = useClient().platform;
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const cancel = clock.after(PATIENCE_MS, () => setHasLasted(true));
    return () => {
      cancel();
      setHasLasted(false);
    };
  }, [clock, condition]);
  return condition && hasLasted;
}

/** What is queued and why. */
export function SyncStrip({ sync, planId, remedies }: SyncStripProps): ReactElement | null {
  const { reach, queues: allQueues } = useAtomValue(sync.statusAtom);
  const queues = allQueues.filter((queue) => planId === undefined || queue.planId === planId);
  const isSlow = useHasLasted(queues.length > 0);
  const wording = describeQueue({ reach, queues });
  if (!wording) return null;

  const needsUser = wording.remedy !== 'retry';
  if (reach === 'online' && !needsUser && !isSlow) return null;
  const remedy = remedies?.[wording.remedy];
  return (
    <Strip
      headline={wording.headline}
      detail={wording.detail}
      tone={needsUser ? 'caution' : 'quiet'}
      icon={reach === 'offline' ? 'offline' : needsUser ? 'alert' : 'clock'}
      actionIcon={remedy ? 'forward' : 'retry'}
      onPress={remedy ?? sync.wake}
      testID="sync.banner"
    />
  );
}
