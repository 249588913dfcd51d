import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import { maskErrors } from '@/lib/core/errors';

import { migrateDatabase } from './migrate';

type SqlParam = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(sql: string, params?: SqlParam[]): Promise<unknown[][]>;
}

export type Orm = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

type Operation<Result> = (orm: Orm) => Promise<Result>;

export interface Database {
  runQuery<Result>(operation: Operation<Result>): Promise<Result>;
  runTransaction<Result>(operation: Operation<Result>): Promise<Result>;
}

async function connectOrm(openConnection: () => Promise<SqlConnection>): Promise<Orm> {
  const connection = await openConnection();
  // Drizzle's own expo-sqlite driver is synchronous and would block the UI.
  const orm = drizzle(async (sql, params: SqlParam[], method) => {
    const rows = await connection.executeStatement(sql, params);
    return { rows: method === 'get' ? (rows[0] ?? []) : rows };
  });
  await migrateDatabase(orm);
  // Deleted readings are overwritten in the file instead of lingering in free pages.
  await connection.executeStatement('PRAGMA secure_delete = ON');
  return orm;
}

/**
 * Opens and migrates on first use. Operations are queued, because transactions on one connection
 * cannot overlap. Driver errors quote their parameters, so they never leave this module.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const queue = new Mutex();
  let connectedOrm: Orm | undefined;

  function runQuery<Result>(operation: Operation<Result>): Promise<Result> {
    return queue.runExclusive(async () => {
      connectedOrm ??= await maskErrors('database-unavailable', 'opening or migrating failed', () =>
        connectOrm(openConnection),
      );
      const orm = connectedOrm;
      return maskErrors('storage', 'database operation failed', () => operation(orm));
    });
  }

  return { runQuery, runTransaction: (operation) => runQuery((orm) => orm.transaction(operation)) };
}
