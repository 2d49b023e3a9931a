import { useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';
import { useAccount, useClient } from '../hooks/useClient';

/** Tells which race, if any, was live when the app opened, and tags crash reports while one is. */
export function LiveRaceWatcher({ onOpened }: { onOpened(liveId: string | null): void }): null {
  const { monitoring } = useClient().platform;
  const liveId = useAtomValue(useAccount().plans.liveIdAtom);
  const isLive = Boolean(liveId);
  useEffect(() => {
    monitoring.setPlanStatus(isLive ? 'live' : null);
    return () => monitoring.setPlanStatus(null);
  }, [monitoring, isLive]);

  const hasLooked = useRef(false);
  useEffect(() => {
    if (liveId === undefined || hasLooked.current) return;
    hasLooked.current = true;
    onOpened(liveId);
  }, [liveId, onOpened]);
  return null;
}
