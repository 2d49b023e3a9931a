export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs one statement. A commit is on disk before it resolves. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  release(): void;
}

export interface SqlDatabase {
  /** Waits for sole use of the database, across browser tabs too. */
  acquire(): Promise<SqlConnection>;
  close(): Promise<void>;
}

export interface SqlStorage {
  open(name: string): Promise<SqlDatabase>;
  /** Erases a closed database. */
  erase(name: string): Promise<void>;
}
