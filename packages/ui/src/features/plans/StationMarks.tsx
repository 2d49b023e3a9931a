import type { PlanSplit } from '@pace/core/plan/types';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';

const ICON_SIZE = 14;

export const STATION_MARKS = [
  { field: 'crew', label: 'Crew', icon: 'crew' },
  { field: 'pacer', label: 'Pacer', icon: 'pacer' },
  { field: 'drop_bag', label: 'Drop bag', icon: 'dropBag' },
] as const;

export function MarkIcons({ split }: { split: PlanSplit }): ReactElement {
  return (
    <Row gap="xs">
      {marksOf(split).map(({ label, icon }) => (
        <Icon key={label} name={icon} label={label} tone="quiet" size={ICON_SIZE} />
      ))}
      {split.note !== '' && <Icon name="note" label="Has a note" tone="quiet" size={ICON_SIZE} />}
    </Row>
  );
}

export function MarkWords({ split }: { split: PlanSplit }): ReactElement | null {
  const labels = marksOf(split).map(({ label }) => label);
  if (labels.length === 0) return null;
  return (
    <Text variant="small" tone="quiet">
      {labels.join(' · ')}
    </Text>
  );
}

function marksOf(split: PlanSplit): (typeof STATION_MARKS)[number][] {
  return STATION_MARKS.filter(({ field }) => split[field]);
}
