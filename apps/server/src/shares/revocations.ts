import type { Database } from '../database/database';
import { notify, type Notifications } from '../database/notifications';

const CHANNEL = 'link_revoked';

export function announceRevocation(db: Database, planId: string): Promise<void> {
  return notify(db, CHANNEL, planId);
}

/** A revocation can go unheard, so the listener must also check for itself now and then. */
export function listenForRevocations(
  notifications: Notifications,
  onRevoked: (planId: string) => void,
): Promise<void> {
  return notifications.listen(CHANNEL, { onMessage: onRevoked, onReconnect() {} });
}
