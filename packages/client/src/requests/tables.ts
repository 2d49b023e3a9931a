import type { RequestStatus } from '@pace/core/requests/raceRequest';
import type { Generated } from 'kysely';
import type { Migration } from '../storage/deviceDatabase';

/** `queued` and `refused` requests exist only on this device. */
export type LocalRequestStatus = RequestStatus | 'queued' | 'refused';

export interface LocalRequest {
  id: string;
  race_name: string;
  year: number;
  distance_label: string;
  source_note: string;
  status: LocalRequestStatus;
  /** Why the server would not take it. */
  refusal: string | null;
}

export interface RequestTables {
  race_requests: LocalRequest & { position: Generated<number> };
}

export const requestMigration: Migration = [
  `CREATE TABLE race_requests (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    race_name TEXT NOT NULL,
    year INTEGER NOT NULL,
    distance_label TEXT NOT NULL,
    source_note TEXT NOT NULL,
    status TEXT NOT NULL,
    refusal TEXT
  )`,
];
