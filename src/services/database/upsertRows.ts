import { chunk } from "es-toolkit/array";

import type { Database, SqlValue } from "../../types/adapters";

/** Keeps a statement well below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 100;

/** Inserts `rows`, or updates those whose id exists. All rows must have the same keys. */
export async function upsertRows(
  database: Database,
  table: "cards" | "photos" | "stickerPlacements",
  rows: readonly Record<string, SqlValue>[]
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const rowPlaceholders = `(${columns.map(() => "?").join()})`;
  const assignments = columns
    .filter((column) => column !== "id")
    .map((column) => `${column} = excluded.${column}`);
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await database.runStatement(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => rowPlaceholders).join()}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null))
    );
  }
}
