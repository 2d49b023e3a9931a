import { diffPlans, type PlanPatch } from '@pace/core/sharing/planPatch';
import type { PlanVersion } from '@pace/core/sync/protocol';
import { sql, type RawBuilder } from 'kysely';
import type { Notifications } from '../database/notifications';
import { standingLinkIds } from '../shares/standingLinks';
import type { StoredPlan } from './loadPlan';

const CHANNEL = 'plan_changed';
/** PostgreSQL refuses a notification of 8,000 bytes, and the rest of ours is under 300. */
const MAX_PATCH_BYTES = 7500;

export interface ChangedPlan extends PlanVersion {
  owner_id: string;
  /** Spares the listener a load, where the change is small enough. */
  patch: PlanPatch | null;
  /** The links that stood when the change was made. No other may be told of it. */
  link_ids: string[];
}

function smallPatch(before: StoredPlan | null, after: StoredPlan): PlanPatch | null {
  if (!before || after.deleted) return null;
  const patch = diffPlans(before.tag, before.plan, after.plan);
  return Buffer.byteLength(JSON.stringify(patch)) <= MAX_PATCH_BYTES ? patch : null;
}

/** An expression that tells every server process of the change, once its transaction commits. */
export function announcementOf(before: StoredPlan | null, after: StoredPlan): RawBuilder<void> {
  const { plan, ownerId, tag, deleted } = after;
  return sql`pg_notify(${CHANNEL}, json_build_object(
    'id', ${plan.id}::text,
    'owner_id', ${ownerId}::text,
    'tag', ${deleted ? null : tag}::text,
    'patch', ${JSON.stringify(smallPatch(before, after))}::json,
    'link_ids', ${standingLinkIds(plan.id)}
  )::text)`;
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
