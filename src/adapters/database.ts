import { openDatabaseAsync } from "expo-sqlite";

import type { Database } from "../types/adapters";

export async function openDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync("paperwren.db");
  return {
    executeScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, parameters) {
      await connection.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters) => connection.getAllAsync(sql, parameters),
    close: () => connection.closeAsync()
  };
}
