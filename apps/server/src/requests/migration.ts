import { sql, type Migration } from 'kysely';

export const requestsMigration: Migration = {
  async up(db) {
    await sql`
      CREATE TABLE race_requests (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        race_name text NOT NULL,
        year integer NOT NULL,
        distance_label text NOT NULL,
        source_note text NOT NULL,
        splits_confirmed boolean NOT NULL,
        status text NOT NULL DEFAULT 'new' CHECK (status IN ('new', 'accepted', 'rejected')),
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON race_requests (user_id);
    `.execute(db);
  },
};
