import type { Database as SqlJsDatabase } from "sql.js";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

import type { Database, SqlValue } from "../../src/types/adapters";

export async function loadSqlJsDatabase(bytes?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(bytes);
}

/** Adapts SQLite compiled to WebAssembly, for the browser preview and the tests. */
export function wrapSqlJsDatabase(connection: SqlJsDatabase): Database {
  return {
    executeScript: async (sql) => void connection.exec(sql),
    runStatement: async (sql, parameters) => void connection.run(sql, parameters),
    async queryRows<Row>(sql: string, parameters: SqlValue[]) {
      const statement = connection.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => connection.close()
  };
}
