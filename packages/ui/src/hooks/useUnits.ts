import type { Units } from '@pace/core/plan/types';
import { useAtomValue } from 'jotai';
import { useClient } from './useClient';

export function useUnits(): Units {
  return useAtomValue(useClient().session.unitsAtom);
}
