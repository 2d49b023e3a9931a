import type { StationAccess } from '@pace/core/catalog/types';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';

export const STATION_MARKS = [
  { field: 'crew', label: 'Crew', icon: 'crew' },
  { field: 'pacer', label: 'Pacer', icon: 'pacer' },
  { field: 'drop_bag', label: 'Drop bag', icon: 'dropBag' },
] as const;

/** Badges for a wrapping `Row`. */
export function StationMarks({ split }: { split: StationAccess }): ReactElement[] {
  return STATION_MARKS.filter(({ field }) => split[field]).map(({ label, icon }) => (
    <Badge key={label} label={label} icon={icon} />
  ));
}
