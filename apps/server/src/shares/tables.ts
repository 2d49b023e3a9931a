import type { Generated } from 'kysely';

interface LinkTable {
  id: Generated<string>;
  plan_id: string;
  code: string;
  revoked: Generated<boolean>;
  created_at: Generated<Date>;
}

export interface ShareTables {
  shares: LinkTable;
  crew_links: LinkTable;
  follows: {
    /** Made by the follower's device, and never shown to the runner or to other followers. */
    id: string;
    share_id: string;
    follower_id: string | null;
    joined_at: Generated<Date>;
  };
}

export const LINK_TABLES = { follow: 'shares', crew: 'crew_links' } as const;
