import { uniqWith } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { expect, it } from "vitest";

import { emptyTrash } from "./cleanUpLibrary";
import { openLibrary } from "./openLibrary";
import { createTestArchive } from "../../../test/support/testBackups";
import {
  createTestCard,
  createTestPhoto,
  createTestPlacement,
  createTrashedCard
} from "../../../test/support/testCards";
import { createTestLibrary, restoreBackupBytes } from "../../../test/support/testLibrary";
import { getPhotoPath } from "../files/storagePaths";

const STATE_BEFORE = { cardCount: 2, stickerCount: 1, loadablePhotoCount: 2, fileCount: 2 };

async function readStateAfterRelaunch({ adapters, disk }) {
  disk.failAfterWrites(Infinity);
  const items = await (await openLibrary(adapters)).listAllCards();
  return {
    cardCount: items.length,
    stickerCount: items.flatMap(({ card }) => card.stickers).length,
    loadablePhotoCount: items.filter(({ photo }) => disk.files.has(getPhotoPath(photo))).length,
    fileCount: disk.files.size
  };
}

/**
 * Interrupts `operation` at each of its writes in turn, and returns the distinct resulting states.
 */
async function listReachableStates(operation) {
  const states = [];
  let library;
  do {
    library = await createTestLibrary(
      [
        createTestCard({ id: "active", photoId: "a" }),
        createTrashedCard({ photoId: "b", stickers: [createTestPlacement()] })
      ],
      [createTestPhoto({ id: "a" }), createTestPhoto({ id: "b" })]
    );
    library.disk.failAfterWrites(states.length);
    await operation(library).catch(() => undefined);
    states.push(await readStateAfterRelaunch(library));
  } while (library.disk.hasInjectedFailure);
  return uniqWith(states, isEqual);
}

it("leaves the library before or after a restore, wherever it is interrupted", async () => {
  const states = await listReachableStates((library) =>
    restoreBackupBytes(library, createTestArchive())
  );
  expect(states).toEqual([
    STATE_BEFORE,
    { cardCount: 3, stickerCount: 2, loadablePhotoCount: 3, fileCount: 3 }
  ]);
});

it("leaves the library before or after Empty Trash, wherever it is interrupted", async () => {
  const states = await listReachableStates(({ repository, adapters }) =>
    emptyTrash(repository, adapters)
  );
  expect(states).toEqual([
    STATE_BEFORE,
    { cardCount: 1, stickerCount: 0, loadablePhotoCount: 1, fileCount: 1 }
  ]);
});
