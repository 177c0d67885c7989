import { createMemoryFileStore } from "../../dev/adapters/memoryFileStore";
import { loadSqlJsDatabase, wrapSqlJsDatabase } from "../../dev/adapters/sqlJsDatabase";

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|CREATE|COMMIT)/;

/**
 * A map of paths to bytes and a real in-memory SQLite database, whose writes can be made to fail.
 */
export class FakeDisk {
  files = new Map();
  statements = [];
  /** The contents of the database file before it is first opened. */
  initialDatabaseBytes = undefined;
  /** Fails every write except a file deletion, as a full disk does. */
  isFull = false;
  hasInjectedFailure = false;
  #remainingWriteCount = Infinity;
  #connection;

  fileStore = createMemoryFileStore({
    files: this.files,
    getUri: (path) => `file:///${path}`,
    persistFile: async (_path, bytes) => this.#recordWrite({ needsSpace: bytes !== null })
  });

  /**
   * Lets `writeCount` more writes succeed, then fails all others, as if the app had been killed.
   */
  failAfterWrites(writeCount) {
    this.#remainingWriteCount = writeCount;
  }

  #recordWrite({ needsSpace }) {
    this.#remainingWriteCount -= 1;
    if (this.#remainingWriteCount < 0 || (this.isFull && needsSpace)) {
      this.hasInjectedFailure = true;
      throw new Error("database or disk is full");
    }
  }

  /** Every call reaches the same data, as a relaunched app does. */
  openDatabase = async () => {
    this.#connection ??= await loadSqlJsDatabase(this.initialDatabaseBytes);
    const database = wrapSqlJsDatabase(this.#connection);
    const recordCalls = (method) => async (sql, parameters) => {
      this.statements.push(sql);
      if (WRITE_STATEMENT.test(sql)) {
        this.#recordWrite({ needsSpace: true });
      }
      return method(sql, parameters);
    };
    return {
      executeScript: recordCalls(database.executeScript),
      runStatement: recordCalls(database.runStatement),
      queryRows: recordCalls(database.queryRows),
      close: async () => undefined
    };
  };

  listPaths(prefix = "") {
    return [...this.files.keys()].filter((path) => path.startsWith(prefix)).sort();
  }
}
