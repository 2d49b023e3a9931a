import { sql, type Migration } from 'kysely';

export const accountsMigration: Migration = {
  async up(db) {
    await sql`
      CREATE TABLE profiles (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text NOT NULL UNIQUE,
        display_name text NOT NULL DEFAULT '',
        units text NOT NULL DEFAULT 'mi' CHECK (units IN ('mi', 'km')),
        share_usage boolean NOT NULL DEFAULT true,
        password_hash text,
        email_confirmed_at timestamptz,
        created_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE sessions (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON sessions (user_id);

      CREATE TABLE session_tokens (
        refresh_hash text PRIMARY KEY,
        parent_hash text,
        access_hash text NOT NULL UNIQUE,
        access_expires_at timestamptz NOT NULL,
        session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
      );
      CREATE INDEX ON session_tokens (session_id);

      -- Keyed by address, since a magic link can come before its account.
      CREATE TABLE mailed_codes (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text NOT NULL,
        purpose text NOT NULL CHECK (purpose IN ('confirm', 'sign_in', 'reset')),
        code_hash text,
        tries integer NOT NULL DEFAULT 0,
        expires_at timestamptz NOT NULL,
        UNIQUE (email, purpose)
      );

      -- The columns and their order are rate-limiter-flexible's.
      CREATE TABLE throttles (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );

      CREATE TABLE usage_events (
        user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        id uuid NOT NULL,
        name text NOT NULL,
        occurred_on date NOT NULL,
        PRIMARY KEY (user_id, id)
      );
    `.execute(db);
  },
};
