import type { SqlRow, SqlValue } from '@pace/client/platform/sql';
import { takeLead } from './leadership';
import { loadPoolOpener, type OpenPool } from './pool';

/**
 * The lead passes between tabs, and only between turns. So a transaction always runs in its own
 * tab's worker, and no other tab's closing can cut it short or leave its outcome unknown.
 */
export interface Turns {
  begin(): void;
  execute(name: string, sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  erase(name: string): Promise<void>;
  end(): void;
  /** A hidden tab may be frozen without warning, so it keeps the lead no longer than it must. */
  setHidden(isHidden: boolean): void;
  watch(onTrouble: (trouble: Trouble | null) => void): void;
}

export type Trouble = 'blocked' | 'unavailable';

interface Lead {
  pool: OpenPool;
  stepDown(): void;
}

export function createTurns(): Turns {
  const poolOpener = loadPoolOpener();
  let lead: Promise<Lead> | null = null;
  let turnCount = 0;
  let isAsked = false;
  let isHidden = false;
  let onTrouble: (trouble: Trouble | null) => void = () => {};

  async function becomeLeader(): Promise<Lead> {
    const openPool = await poolOpener;
    const stepDown = await takeLead({
      onAsked() {
        isAsked = lead !== null;
        stepDownIfDue();
      },
      onBlocked: (isBlocked) => onTrouble(isBlocked ? 'blocked' : null),
    });
    return { pool: await openPool(), stepDown };
  }

  async function getPool(): Promise<OpenPool> {
    lead ??= becomeLeader();
    try {
      return (await lead).pool;
    } catch (error) {
      onTrouble('unavailable');
      throw error;
    }
  }

  function stepDownIfDue(): void {
    if (turnCount > 0 || !(isAsked || isHidden)) return;
    void lead?.then(({ pool, stepDown }) => {
      pool.close();
      stepDown();
    });
    lead = null;
    isAsked = false;
  }

  return {
    begin() {
      turnCount++;
    },
    execute: async (name, sql, parameters) => (await getPool()).execute(name, sql, parameters),
    erase: async (name) => (await getPool()).erase(name),
    end() {
      turnCount--;
      stepDownIfDue();
    },
    setHidden(isNowHidden) {
      isHidden = isNowHidden;
      stepDownIfDue();
    },
    watch(listener) {
      onTrouble = listener;
    },
  };
}
