import { get, set } from "idb-keyval";

import { injectFault } from "./injectFault";
import { loadSqlJsDatabase, wrapSqlJsDatabase } from "./sqlJsDatabase";
import type { Database, SqlValue } from "../../src/types/adapters";

const STORAGE_KEY = "paperwren.db";

export async function openDatabase(): Promise<Database> {
  await injectFault("open");
  const connection = await loadSqlJsDatabase(await get<Uint8Array>(STORAGE_KEY));
  const database = wrapSqlJsDatabase(connection);
  return {
    ...database,
    async executeScript(sql) {
      await database.executeScript(sql);
      if (sql === "COMMIT") {
        await set(STORAGE_KEY, connection.export());
        // `export` reopens the connection, which resets its pragmas.
        connection.exec("PRAGMA foreign_keys = ON");
      }
    },
    async runStatement(sql, parameters) {
      await injectFault("write");
      await database.runStatement(sql, parameters);
    },
    async queryRows<Row>(sql: string, parameters: SqlValue[]) {
      await injectFault("read");
      return database.queryRows<Row>(sql, parameters);
    }
  };
}
