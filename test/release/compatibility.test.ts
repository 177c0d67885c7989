// The fixtures were written by a released version and use every catalog id that it had. They are
// never regenerated: a new format version adds a directory.
import { omit } from "es-toolkit/object";
import { readFileSync } from "node:fs";
import { expect, it } from "vitest";

import { openLibrary } from "../../src/services/library/openLibrary";
import { createFakeDevice } from "../fakes/createFakeDevice";
import expectedCards from "../fixtures/formatVersion1/cards.json";
import { createTestLibrary, listStoredCards, restoreBackupBytes } from "../support/testLibrary";

function readFixture(fileName) {
  return new Uint8Array(readFileSync(`test/fixtures/formatVersion1/${fileName}`));
}

function removeIds(card) {
  return {
    ...omit(card, ["id", "photoId"]),
    hasPhoto: card.photoId !== null,
    stickers: card.stickers.map((placement) => omit(placement, ["id", "cardId"]))
  };
}

it("opens a database of format version 1", async () => {
  const { adapters, disk } = createFakeDevice();
  disk.initialDatabaseBytes = readFixture("paperwren.db");
  expect(await listStoredCards({ repository: await openLibrary(adapters) })).toEqual(expectedCards);
});

it("restores a backup of format version 1", async () => {
  const library = await createTestLibrary();
  await restoreBackupBytes(library, readFixture("backup.zip"));
  expect((await listStoredCards(library)).map(removeIds)).toEqual(expectedCards.map(removeIds));
});
