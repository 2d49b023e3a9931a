import type { PlanVersion } from '@pace/core/sync/protocol';
import type { Database } from '../database/database';
import { notify, type Notifications } from '../database/notifications';
import type { StoredPlan } from './loadPlan';

const CHANNEL = 'plan_changed';

export interface ChangedPlan extends PlanVersion {
  owner_id: string;
}

export function announcePlanChange(trx: Database, stored: StoredPlan): Promise<void> {
  const tag = stored.deleted ? null : stored.tag;
  const changed: ChangedPlan = { id: stored.plan.id, owner_id: stored.ownerId, tag };
  return notify(trx, CHANNEL, JSON.stringify(changed));
}

/** Hears the changes that any server process commits. Some may be missed before `onReconnect`. */
export function listenForPlanChanges(
  notifications: Notifications,
  { onChange, onReconnect }: { onChange(changed: ChangedPlan): void; onReconnect(): void },
): Promise<void> {
  return notifications.listen(CHANNEL, {
    onMessage: (payload) => onChange(JSON.parse(payload) as ChangedPlan),
    onReconnect,
  });
}
