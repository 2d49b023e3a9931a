import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { LoadingState } from '../components/States';
import { useAccount } from '../hooks/useClient';
import { liveRaceScreen } from './screens';

interface BehindLiveRaceProps {
  /** The app has yet to decide whether it opens on a live race. */
  isOpening: boolean;
  children: ReactNode;
}

/** On race day the app opens on Live Race, so home is neither loaded nor drawn until it is seen. */
export function BehindLiveRace({ isOpening, children }: BehindLiveRaceProps): ReactNode {
  const wasRacing = useAtomValue(useAccount().wasRacingAtom);
  useEffect(() => {
    if (wasRacing) void liveRaceScreen.preload();
  }, [wasRacing]);

  const isSeen = useIsFocused() && (!isOpening || wasRacing === false);
  const [wasSeen, setWasSeen] = useState(isSeen);
  if (isSeen && !wasSeen) setWasSeen(true);
  return wasSeen ? children : <LoadingState />;
}
