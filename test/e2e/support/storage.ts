import { loadSqlJsDatabase, wrapSqlJsDatabase } from "../../../dev/adapters/sqlJsDatabase";

/** Returns the values of an IndexedDB object store whose keys start with `keyPrefix`. */
function readObjectStore(page, query) {
  return page.evaluate(async ({ databaseName, storeName, keyPrefix }) => {
    const waitForRequest = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await waitForRequest(indexedDB.open(databaseName));
    const store = database.transaction(storeName).objectStore(storeName);
    return waitForRequest(store.getAll(IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`)));
  }, query);
}

export async function readStoredFiles(page, directory) {
  const contents = await readObjectStore(page, {
    databaseName: "paperwren-files",
    storeName: "files",
    keyPrefix: directory
  });
  return contents.map((bytes) => Buffer.from(bytes));
}

export async function readStoredCards(page) {
  const [bytes] = await readObjectStore(page, {
    databaseName: "keyval-store",
    storeName: "keyval",
    keyPrefix: "paperwren.db"
  });
  return wrapSqlJsDatabase(await loadSqlJsDatabase(bytes)).queryRows(
    "SELECT * FROM cards ORDER BY rowid",
    []
  );
}
