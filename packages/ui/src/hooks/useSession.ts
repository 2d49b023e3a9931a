import type { Session } from '@pace/client/session/types';
import { useAtomValue } from 'jotai';
import { useClient } from './useClient';

export function useSession(): Session {
  return useAtomValue(useClient().session.sessionAtom);
}
