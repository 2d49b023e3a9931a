import { summarizePlan } from '@pace/core/plan/summary';
import type { PlanSummary, Recorder } from '@pace/core/plan/types';
import { Mutex } from 'async-mutex';
import { atom, type Atom, type PrimitiveAtom } from 'jotai/vanilla';
import type { Siblings } from '../platform/device';
import type { Store } from '../store';
import { readBacklog, type Backlog } from './backlog';
import { readPlanStates, readSummaries, storeSummary, type PlanState } from './localPlans';
import type { PlanDatabase } from './tables';

export interface ReplicaOptions {
  db: Promise<PlanDatabase>;
  /** The database's name, under which browser tabs tell each other of changes. */
  name: string;
  recorder: Recorder;
  siblings: Siblings;
  store: Store;
  onSiblingChange(): void;
}

/** Names a plan that a transaction has changed. Giving its new state spares reading it back. */
type Touch = (planId: string, state?: PlanState) => void;

/** The plans in one database, and the atoms that mirror them in every tab. */
export interface Replica {
  recorder: Recorder;
  /** `null` until loaded, here and in `stateAtom`. */
  summariesAtom: Atom<ReadonlyMap<string, PlanSummary> | null>;
  stateAtom(planId: string): Atom<PlanState | null>;
  backlogAtom: Atom<Backlog>;
  /** Why the database could not be read. */
  faultAtom: Atom<string | null>;
  read<Result>(work: (db: PlanDatabase) => Promise<Result>): Promise<Result>;
  /** Resolves once the transaction has committed and the atoms show it. */
  write<Result>(work: (trx: PlanDatabase, touch: Touch) => Promise<Result>): Promise<Result>;
  /** Brings the summaries and the backlog up to date without waiting to hear from another tab. */
  rereadLists(): Promise<void>;
  /** Lets the writes in hand finish. */
  close(): Promise<void>;
}

export function createReplica(options: ReplicaOptions): Replica {
  const { recorder, siblings, store } = options;
  const topic = `plans:${options.name}`;
  const summariesAtom = atom<ReadonlyMap<string, PlanSummary> | null>(null);
  const backlogAtom = atom<Backlog>({ queues: [], refused: [] });
  const faultAtom = atom<string | null>(null);
  const stateAtoms = new Map<string, PrimitiveAtom<PlanState | null>>();
  // Atoms are set inside the turn that read their values, so an older read never lands last.
  const turns = new Mutex();
  const inTurn = <Result>(work: (db: PlanDatabase) => Promise<Result>) =>
    turns.runExclusive(async () => work(await options.db));
  const read: Replica['read'] = (work) => inTurn((db) => db.connection().execute(work));

  const showAtom = atom(null, (get, set, states: PlanState[], backlog: Backlog) => {
    const summaries = new Map(get(summariesAtom));
    for (const state of states) {
      const stateAtom = stateAtoms.get(state.id);
      if (stateAtom) set(stateAtom, state);
      if (state.plan) summaries.set(state.id, summarizePlan(state.plan));
      else summaries.delete(state.id);
    }
    if (get(summariesAtom)) set(summariesAtom, summaries);
    set(backlogAtom, backlog);
  });

  function load(work: (db: PlanDatabase) => Promise<void>): void {
    read(work).catch((error: Error) => store.set(faultAtom, error.message));
  }

  /** Plans that are asked for together are read together. */
  async function readWantedPlans(db: PlanDatabase): Promise<void> {
    const wantedIds = [...stateAtoms].flatMap(([id, held]) => (store.get(held) ? [] : id));
    for (const state of await readPlanStates(db, wantedIds, recorder)) {
      store.set(stateAtoms.get(state.id)!, state);
    }
  }

  function stateAtom(planId: string): Atom<PlanState | null> {
    const known = stateAtoms.get(planId);
    if (known) return known;
    const created = atom<PlanState | null>(null);
    stateAtoms.set(planId, created);
    load(readWantedPlans);
    return created;
  }

  const write: Replica['write'] = (work) =>
    inTurn(async (db) => {
      const known: PlanState[] = [];
      const unreadIds: string[] = [];
      const touch: Touch = (planId, state) => (state ? known.push(state) : unreadIds.push(planId));
      const { result, states, backlog } = await db.transaction().execute(async (trx) => {
        const result = await work(trx, touch);
        const states = [...known, ...(await readPlanStates(trx, unreadIds, recorder))];
        for (const state of states) await storeSummary(trx, state);
        return { result, states, backlog: await readBacklog(trx) };
      });
      store.set(showAtom, states, backlog);
      siblings.announce(topic, JSON.stringify(states.map(({ id }) => id)));
      return result;
    });

  const stopListening = siblings.listen(topic, (detail) => {
    load(async (db) => {
      const states = await readPlanStates(db, JSON.parse(detail) as string[], recorder);
      store.set(showAtom, states, await readBacklog(db));
    });
    options.onSiblingChange();
  });

  async function readLists(db: PlanDatabase): Promise<void> {
    store.set(backlogAtom, await readBacklog(db));
    const summaries = await readSummaries(db);
    store.set(summariesAtom, new Map(summaries.map((summary) => [summary.id, summary])));
  }

  load(readLists);

  return {
    recorder,
    summariesAtom,
    stateAtom,
    backlogAtom,
    faultAtom,
    read,
    write,
    rereadLists: () => read(readLists),
    close() {
      stopListening();
      return turns.waitForUnlock();
    },
  };
}
