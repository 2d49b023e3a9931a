import type { Migration } from '../storage/deviceDatabase';

export interface ShareTables {
  /** Each plan's `PlanLinks` as JSON, as the server last sent them. */
  plan_links: { plan_id: string; links: string };
}

export const shareMigration: Migration = [
  'CREATE TABLE plan_links (plan_id TEXT PRIMARY KEY, links TEXT NOT NULL)',
];
