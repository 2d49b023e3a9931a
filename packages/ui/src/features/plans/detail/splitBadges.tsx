import { leavesAfterCutoff } from '@pace/core/plan/describe';
import {
  formatCutoffMargin,
  formatPlanClock,
  type PlanRow,
  type PlanTable,
} from '@pace/core/plan/table';
import { formatDuration } from '@pace/core/time/format';
import type { ComponentProps, ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';

/** What goes under a station's figures, if anything. A phone leaves the long parts a tap away. */
export function splitBadges(row: PlanRow, table: PlanTable, isFull: boolean): ReactElement | null {
  const { split, cutoff, leaveBy } = row;
  const badges: ComponentProps<typeof Badge>[] = [];
  if (!isFull && cutoff && cutoff.marginMin < 0) {
    badges.push({ label: formatCutoffMargin(cutoff.marginMin), icon: 'alert', tone: 'danger' });
  }
  if (leavesAfterCutoff(row)) {
    badges.push({ label: 'Stop runs past cutoff', icon: 'alert', tone: 'caution' });
  }
  if (isFull && leaveBy !== null) {
    badges.push({ label: `Leave by ${formatPlanClock(leaveBy, table)}`, icon: 'leave' });
  }
  if (isFull && split.drive_min !== null) {
    badges.push({ label: `${formatDuration(split.drive_min)} drive`, icon: 'car' });
  }
  if (split.estimated) badges.push({ label: 'Estimated', tone: 'caution' });
  if (split.edited) badges.push({ label: 'Edited', icon: 'edit' });
  if (split.carried_min > 0) {
    badges.push({ label: `Includes ${formatDuration(split.carried_min)} lost earlier` });
  }

  const showsNote = isFull && split.note !== '';
  if (badges.length === 0 && !showsNote) return null;
  return (
    <>
      {badges.length > 0 && (
        <Row wrap gap="xs">
          {badges.map(({ label, icon, tone }) => (
            <Badge key={label} label={label} icon={icon} tone={tone} />
          ))}
        </Row>
      )}
      {showsNote && <Text variant="small">{split.note}</Text>}
    </>
  );
}
