import { sql, type Migration } from 'kysely';

export const plansMigration: Migration = {
  async up(db) {
    await sql`
      -- A plan keeps its own copy of its course, so nothing here refers to the catalog.
      CREATE TABLE plans (
        id uuid PRIMARY KEY,
        owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        course_id uuid NOT NULL,
        course json NOT NULL,
        name text NOT NULL,
        mode text NOT NULL CHECK (mode IN ('time', 'percentile')),
        target_finish_min numeric NOT NULL,
        target_percentile integer,
        race_date date NOT NULL,
        start_time_local time NOT NULL,
        wave_delay_min integer NOT NULL,
        reference_count integer NOT NULL,
        used_all_finishers boolean NOT NULL,
        status text NOT NULL CHECK (status IN ('draft', 'live', 'completed')),
        version integer NOT NULL,
        edit_id uuid NOT NULL,
        gun_at timestamptz,
        started_at timestamptz,
        started_by jsonb,
        finished_at timestamptz,
        outcome text CHECK (outcome IN ('finished', 'dnf')),
        dnf_station_id uuid,
        removed_record_ids uuid[] NOT NULL,
        tag bigint NOT NULL,
        updated_at timestamptz NOT NULL,
        deleted boolean NOT NULL
      );
      CREATE INDEX ON plans (owner_id);
      CREATE UNIQUE INDEX one_live_plan ON plans (owner_id) WHERE status = 'live';

      CREATE TABLE plan_splits (
        plan_id uuid NOT NULL REFERENCES plans ON DELETE CASCADE,
        station_id uuid NOT NULL,
        planned_elapsed_min numeric NOT NULL,
        edited boolean NOT NULL,
        added_min integer NOT NULL,
        carried_min integer NOT NULL,
        estimated boolean NOT NULL,
        note text NOT NULL,
        stop_min integer,
        drive_min integer,
        crew boolean,
        pacer boolean,
        drop_bag boolean,
        PRIMARY KEY (plan_id, station_id)
      );

      CREATE TABLE check_ins (
        id uuid NOT NULL,
        plan_id uuid NOT NULL REFERENCES plans ON DELETE CASCADE,
        station_id uuid NOT NULL,
        arrived_at timestamptz NOT NULL,
        source text NOT NULL CHECK (source IN ('tap', 'manual')),
        created_offline boolean NOT NULL,
        recorded_at timestamptz NOT NULL,
        recorded_by jsonb NOT NULL,
        PRIMARY KEY (plan_id, id)
      );

      CREATE TABLE departures (
        id uuid NOT NULL,
        plan_id uuid NOT NULL REFERENCES plans ON DELETE CASCADE,
        station_id uuid NOT NULL,
        left_at timestamptz NOT NULL,
        source text NOT NULL CHECK (source IN ('tap', 'manual')),
        created_offline boolean NOT NULL,
        recorded_at timestamptz NOT NULL,
        recorded_by jsonb NOT NULL,
        PRIMARY KEY (plan_id, id)
      );

      -- A receipt outlives its plan, or a very late retry would undo the purge.
      CREATE TABLE command_receipts (
        owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        plan_id uuid NOT NULL,
        command_id uuid NOT NULL,
        verdict jsonb NOT NULL,
        PRIMARY KEY (owner_id, plan_id, command_id)
      );

      CREATE TABLE stream_tickets (
        ticket_hash text PRIMARY KEY,
        session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON stream_tickets (session_id);
    `.execute(db);
  },
};
