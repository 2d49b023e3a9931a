import { useEffect, useRef } from 'react';
import { useClient } from '../hooks/useClient';
import { useLivePlan } from '../hooks/useLivePlan';

/** Tells of a race that was live when the app opened, and tags crash reports while one is. */
export function LiveRaceWatcher({ onOpenedLive }: { onOpenedLive(planId: string): void }): null {
  const { monitoring } = useClient().platform;
  const live = useLivePlan();
  const isLive = Boolean(live);
  useEffect(() => {
    monitoring.setPlanStatus(isLive ? 'live' : null);
    return () => monitoring.setPlanStatus(null);
  }, [monitoring, isLive]);

  const hasLooked = useRef(false);
  useEffect(() => {
    if (live === undefined || hasLooked.current) return;
    hasLooked.current = true;
    if (live) onOpenedLive(live.id);
  }, [live, onOpenedLive]);
  return null;
}
