import type { RaceRequestForm, RequestStatus } from '@pace/core/requests/raceRequest';
import type { Generated } from 'kysely';

export interface RequestTables {
  race_requests: RaceRequestForm & {
    id: string;
    user_id: string;
    status: Generated<RequestStatus>;
    created_at: Generated<Date>;
  };
}
