import { expect, it } from "vitest";

import { openLibrary } from "./openLibrary";
import { createTestCard, createTestPhoto } from "../../../test/support/testCards";
import { createTestLibrary } from "../../../test/support/testLibrary";

function createLibraryWithPhoto() {
  return createTestLibrary([createTestCard({ photoId: "photo-1" })], [createTestPhoto()]);
}

it.each([
  ["the previous run's export", "cache/temporary/1/Card.png"],
  ["a photo file without a row", "documents/photos/stray.jpg"]
])("deletes %s", async (_name, path) => {
  const { adapters, disk } = await createLibraryWithPhoto();
  disk.files.set(path, new Uint8Array(1));

  await openLibrary(adapters);

  expect(disk.listPaths()).toEqual(["documents/photos/photo-1.jpg"]);
});

it("deletes no photo after a failed read", async () => {
  const { adapters, disk } = await createLibraryWithPhoto();
  const database = await disk.openDatabase();
  const queryRows = (sql, parameters) =>
    sql.includes("photos")
      ? Promise.reject(new Error("I/O error"))
      : database.queryRows(sql, parameters);

  await openLibrary({ ...adapters, openDatabase: async () => ({ ...database, queryRows }) });

  expect(disk.listPaths()).toEqual(["documents/photos/photo-1.jpg"]);
});

it("opens an existing library on a full disk", async () => {
  const { adapters, disk } = await createLibraryWithPhoto();
  disk.isFull = true;

  const repository = await openLibrary(adapters);

  expect(await repository.listAllCards()).toHaveLength(1);
});
