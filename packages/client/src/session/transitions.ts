import { MAX_DISPLAY_NAME_LENGTH } from '@pace/core/account/limits';
import type { Profile, ProfileChange } from '@pace/core/account/types';
import { cleanLine } from '@pace/core/text/clean';
import type { CachedSession, Farewell } from './sessionCache';

export function afterSignOut(
  cached: CachedSession,
  userId: string,
  eraseCopy: boolean,
): CachedSession {
  const steps: Farewell['step'][] = eraseCopy ? ['erase_copy', 'end_session'] : ['end_session'];
  const { [userId]: unsent, ...unsentOfOthers } = cached.unsent;
  const leaver = cached.account?.profile.id === userId ? cached.account.profile : null;
  return {
    account: leaver ? null : cached.account,
    unsent: eraseCopy ? unsentOfOthers : cached.unsent,
    device_units: unsent?.units ?? leaver?.units ?? cached.device_units,
    farewells: [...cached.farewells, ...steps.map((step) => ({ user_id: userId, step }))],
  };
}

/** An account that was still signed in gives way, and keeps its copy on the device. */
export function afterSignIn(cached: CachedSession, profile: Profile): CachedSession {
  const vacated = cached.account ? afterSignOut(cached, cached.account.profile.id, false) : cached;
  return {
    ...vacated,
    account: { profile, expired: false },
    farewells: vacated.farewells.filter(({ user_id }) => user_id !== profile.id),
  };
}

export function afterProfileChange(cached: CachedSession, change: ProfileChange): CachedSession {
  if (!cached.account) return { ...cached, device_units: change.units ?? cached.device_units };
  const { id } = cached.account.profile;
  const unsent = { ...cached.unsent[id], ...change };
  unsent.display_name &&= cleanLine(unsent.display_name, MAX_DISPLAY_NAME_LENGTH);
  return { ...cached, unsent: { ...cached.unsent, [id]: unsent } };
}

/** A change made while the request was under way stays, and goes with the next one. */
export function afterProfileSent(
  cached: CachedSession,
  userId: string,
  sent: ProfileChange,
): CachedSession {
  const { [userId]: unsent, ...unsentOfOthers } = cached.unsent;
  const isAllSent = JSON.stringify(unsent) === JSON.stringify(sent);
  return isAllSent ? { ...cached, unsent: unsentOfOthers } : cached;
}
