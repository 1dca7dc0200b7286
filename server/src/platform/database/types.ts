import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

interface Rows<Row> {
  rows: Row[];
}

interface RawResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** Either engine, or a transaction on one. Raw `int8` differs between them: cast counts to `int`. */
export type Db = PgDatabase<RawResult>;

export interface Listener {
  onMessage(payload: string): void;
  /** Messages may have been missed. */
  onGap(): void;
}

export interface Database {
  db: Db;
  /** Keeps listening across restarts of the database, until `close`. */
  listen(channel: string, listener: Listener): Promise<void>;
  close(): Promise<void>;
}
