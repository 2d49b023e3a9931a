import type { PlanStatus } from '@pace/core/plan/types';
import type { Command } from '@pace/core/sync/commands';
import type { PlanTag } from '@pace/core/sync/protocol';
import type { Generated, Kysely } from 'kysely';
import type { Migration } from '../storage/deviceDatabase';

type Json = string;

export interface PlanTables {
  /** Each plan as the server last sent it. */
  confirmed_plans: { id: string; tag: PlanTag; status: PlanStatus; plan: Json };
  /** Derived, with the outbox replayed, so that the list opens without reading any plan. */
  plan_summaries: { id: string; status: PlanStatus; summary: Json };
  outbox: {
    seq: Generated<number>;
    id: string;
    plan_id: string;
    type: Command['type'];
    /** A refused command is no longer sent or replayed. It waits for the user. */
    state: 'queued' | 'held' | 'refused';
    refusal: Json | null;
    command: Json;
    seen_plan: Json;
  };
}

export type PlanDatabase = Kysely<PlanTables>;

export const planMigration: Migration = [
  `CREATE TABLE confirmed_plans (
    id TEXT PRIMARY KEY, tag TEXT NOT NULL, status TEXT NOT NULL, plan TEXT NOT NULL
  )`,
  'CREATE INDEX confirmed_tags ON confirmed_plans (status, id, tag)',
  'CREATE TABLE plan_summaries (id TEXT PRIMARY KEY, status TEXT NOT NULL, summary TEXT NOT NULL)',
  `CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, plan_id TEXT NOT NULL, type TEXT NOT NULL,
    state TEXT NOT NULL, refusal TEXT, command TEXT NOT NULL, seen_plan TEXT NOT NULL
  )`,
  'CREATE INDEX outbox_plans ON outbox (plan_id, state)',
];
