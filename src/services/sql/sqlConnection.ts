export type SqlParameter = string | number | null;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  execute(script: string): Promise<void>;
  run(statement: string, parameters?: readonly SqlParameter[]): Promise<void>;
  select<Row>(statement: string, parameters?: readonly SqlParameter[]): Promise<Row[]>;
}

/** A raw SQLite connection: no pragma is set and nothing is migrated. */
export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}
