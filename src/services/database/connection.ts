import pLimit from "p-limit";

import { MIGRATIONS } from "./migrations";
import type { Database } from "../../types/adapters";

type Task<Result> = (database: Database) => Promise<Result>;

/** Runs one task at a time, so no statement joins another task's transaction. */
export type Connection = {
  runRead: <Result>(task: Task<Result>) => Promise<Result>;
  runTransaction: <Result>(task: Task<Result>) => Promise<Result>;
  /** Calls `listener` after each committed transaction. Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
};

async function runInTransaction<Result>(database: Database, task: Task<Result>): Promise<Result> {
  await database.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await task(database);
    await database.executeScript("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails, which must not hide `error`.
    await database.executeScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function migrateSchema(database: Database): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>("PRAGMA user_version", []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) {
    throw new RangeError(
      `user_version must be at most ${MIGRATIONS.length}, found ${schemaVersion}`
    );
  }
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index >= schemaVersion) {
      await runInTransaction(database, () =>
        database.executeScript(`${script} PRAGMA user_version = ${index + 1};`)
      );
    }
  }
}

/** Configures and migrates `database`. On failure it is closed and its contents are unchanged. */
export async function createConnection(database: Database): Promise<Connection> {
  try {
    await database.executeScript("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;");
    await migrateSchema(database);
  } catch (error) {
    await database.close();
    throw error;
  }

  const enqueueTask = pLimit(1);
  const listeners = new Set<() => void>();
  return {
    runRead: (task) => enqueueTask(() => task(database)),

    async runTransaction(task) {
      const result = await enqueueTask(() => runInTransaction(database, task));
      listeners.forEach((listener) => listener());
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    }
  };
}
