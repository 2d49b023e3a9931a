import { sql, type Migration } from 'kysely';

export const catalogMigration: Migration = {
  async up(db) {
    await sql`
      CREATE TABLE races (
        id uuid PRIMARY KEY,
        name text NOT NULL,
        year integer NOT NULL,
        location_region text NOT NULL,
        start_time_local time,
        timezone text NOT NULL,
        active boolean NOT NULL DEFAULT true
      );

      -- json, not jsonb, keeps the order of keys, so that a bundle comes out the same each time.
      CREATE TABLE courses (
        id uuid PRIMARY KEY,
        slug text NOT NULL UNIQUE,
        race_id uuid NOT NULL REFERENCES races,
        location_region text NOT NULL,
        distance_label text NOT NULL,
        distance_km numeric NOT NULL,
        gain_m integer,
        cutoff_minutes integer,
        course_as_of integer NOT NULL,
        finisher_count integer NOT NULL,
        zone json NOT NULL,
        start_time_local time,
        last_known_date date,
        start json NOT NULL,
        result_years integer[] NOT NULL,
        credit json NOT NULL,
        finish_percentiles_min float8[] NOT NULL,
        history json NOT NULL,
        revision text NOT NULL,
        -- The bundle that its composite finishers came from. NULL once real results are imported.
        bundle_revision text
      );

      CREATE TABLE aid_stations (
        id uuid PRIMARY KEY,
        course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
        seq integer NOT NULL,
        name text NOT NULL,
        cum_km numeric NOT NULL,
        seg_gain_m integer,
        seg_loss_m integer,
        is_finish boolean NOT NULL,
        cutoff_elapsed_min integer,
        lat float8,
        lon float8,
        elevation_m integer,
        crew boolean,
        pacer boolean,
        drop_bag boolean,
        UNIQUE (course_id, seq) DEFERRABLE
      );

      CREATE TABLE historical_finishers (
        id uuid PRIMARY KEY,
        course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
        -- NULL for a composite, which blends runners of all years.
        year integer,
        finish_min numeric NOT NULL,
        runner_count integer NOT NULL DEFAULT 1
      );
      CREATE INDEX ON historical_finishers (course_id, finish_min);

      CREATE TABLE historical_splits (
        finisher_id uuid NOT NULL REFERENCES historical_finishers ON DELETE CASCADE,
        station_id uuid NOT NULL REFERENCES aid_stations ON DELETE CASCADE,
        elapsed_min numeric NOT NULL,
        PRIMARY KEY (finisher_id, station_id)
      );

      -- Servers and devices keep a course until its revision changes, so an edit made in the
      -- database console must change it too.
      CREATE FUNCTION revise_courses() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        UPDATE courses SET revision = gen_random_uuid()
        WHERE (to_jsonb(NEW) ->> TG_ARGV[0])::uuid IN (id, race_id);
        RETURN NULL;
      END $$;
      CREATE TRIGGER revise AFTER UPDATE ON races
        FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION revise_courses('id');
      CREATE TRIGGER revise AFTER UPDATE ON courses
        FOR EACH ROW WHEN (OLD.revision = NEW.revision) EXECUTE FUNCTION revise_courses('id');
      CREATE TRIGGER revise AFTER UPDATE ON aid_stations
        FOR EACH ROW EXECUTE FUNCTION revise_courses('course_id');
    `.execute(db);
  },
};
