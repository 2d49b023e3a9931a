import { v5 as uuidFromName } from 'uuid';
import type { Recorder } from '../plan/types';
import { cleanLine } from '../text/clean';
import type { CrewMember } from './types';

export const MAX_CREW_NAME_LENGTH = 40;

const CREW_NAMESPACE = '6f0c2b1e-8d54-4c7a-9b3e-52a7d1e4c908';

export function cleanCrewName(name: string): string {
  return cleanLine(name, MAX_CREW_NAME_LENGTH);
}

/** Every follower sees the id. It is a hash of the key, so seeing it gives no right to correct. */
export function crewRecorder({ key, name }: CrewMember): Extract<Recorder, { role: 'crew' }> {
  return {
    role: 'crew',
    id: uuidFromName(key, CREW_NAMESPACE),
    name: cleanCrewName(name) || 'Crew',
  };
}
