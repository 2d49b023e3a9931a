import type { PlanStatus } from '@pace/core/plan/types';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';

const BADGES = {
  draft: { label: 'Draft', tone: 'quiet' },
  live: { label: 'Live', tone: 'accent', icon: 'live' },
  completed: { label: 'Completed', tone: 'good', icon: 'check' },
} as const;

interface StatusBadgeProps {
  status: PlanStatus;
  testID: string;
}

export function StatusBadge({ status, testID }: StatusBadgeProps): ReactElement {
  return <Badge {...BADGES[status]} testID={testID} />;
}
