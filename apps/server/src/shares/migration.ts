import { sql, type Migration } from 'kysely';

export const sharesMigration: Migration = {
  async up(db) {
    await sql`
      CREATE TABLE shares (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        plan_id uuid NOT NULL REFERENCES plans ON DELETE CASCADE,
        code text NOT NULL UNIQUE CHECK (length(code) = 8),
        revoked boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON shares (plan_id);
      CREATE UNIQUE INDEX one_standing_share ON shares (plan_id) WHERE NOT revoked;

      -- The code is not hashed, because the runner is shown it again on each of their devices.
      CREATE TABLE crew_links (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        plan_id uuid NOT NULL REFERENCES plans ON DELETE CASCADE,
        code text NOT NULL UNIQUE CHECK (length(code) = 32),
        revoked boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON crew_links (plan_id);
      CREATE UNIQUE INDEX one_standing_crew_link ON crew_links (plan_id) WHERE NOT revoked;

      CREATE TABLE follows (
        id uuid PRIMARY KEY,
        share_id uuid NOT NULL REFERENCES shares ON DELETE CASCADE,
        follower_id uuid REFERENCES profiles ON DELETE CASCADE,
        joined_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON follows (share_id);
      CREATE INDEX ON follows (follower_id);
    `.execute(db);
  },
};
