import { unzipSync } from "fflate";
import { expect, it, vi } from "vitest";

import { createBackup } from "./createBackup";
import {
  createTestCard,
  createTestPhoto,
  createTrashedCard
} from "../../../test/support/testCards";
import {
  createBackupBytes,
  createTestLibrary,
  stageBackupBytes
} from "../../../test/support/testLibrary";

function createLibraryWithSharedPhoto() {
  return createTestLibrary(
    [
      createTestCard({ title: "First", photoId: "photo-1" }),
      createTrashedCard({ id: "card-2", title: "Second", photoId: "photo-1" })
    ],
    [createTestPhoto()]
  );
}

it("stores the manifest and each shared photo once", async () => {
  const bytes = await createBackupBytes(await createLibraryWithSharedPhoto());
  expect(Object.keys(unzipSync(bytes)).sort()).toEqual(["manifest.json", "photos/photo-1.jpg"]);
});

it("names the cards whose photo file is missing", async () => {
  const library = await createLibraryWithSharedPhoto();
  library.disk.files.clear();
  expect((await createBackup(library)).titlesWithMissingPhoto).toEqual(["First", "Second"]);
});

it("stays restorable when a photo file is missing", async () => {
  const library = await createLibraryWithSharedPhoto();
  library.disk.files.clear();
  const backup = await stageBackupBytes(library, await createBackupBytes(library));
  expect(backup.cards.map((card) => card.photoId)).toEqual([null, null]);
});

it("rejects when the archive is written only in part", async () => {
  const library = await createLibraryWithSharedPhoto();
  vi.spyOn(library.adapters.archiver, "zipDirectory").mockImplementation((_directory, path) =>
    library.disk.fileStore.writeBytes(path, Buffer.from("PK"))
  );
  await expect(createBackup(library)).rejects.toThrow();
});
