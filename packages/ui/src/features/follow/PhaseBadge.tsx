import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import type { WatchedRace } from './useWatchedRace';
import { describePhase } from './wording';

const LOOKS = {
  running: { tone: 'accent', icon: 'live' },
  finished: { tone: 'good', icon: 'finish' },
} as const;

export function PhaseBadge({ race, testID }: { race: WatchedRace; testID: string }): ReactElement {
  const { plan, next } = race.progress;
  const isPlain = plan.status === 'draft' || plan.outcome === 'dnf';
  const look = isPlain ? {} : LOOKS[next ? 'running' : 'finished'];
  return <Badge label={describePhase(race.progress, race.now)} {...look} testID={testID} />;
}
