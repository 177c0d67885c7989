import { expect, it } from "vitest";

import { cleanUpLibrary, emptyTrash } from "./cleanUpLibrary";
import {
  createTestCard,
  createTestPhoto,
  createTestPlacement,
  createTrashedCard,
  TEST_LOCALE
} from "../../../test/support/testCards";
import { createTestLibrary, listStoredCards } from "../../../test/support/testLibrary";
import { getThumbnailPath } from "../thumbnails/thumbnailFiles";

const activeCard = createTestCard({ id: "active", photoId: "shared" });
const trashedCards = [
  createTrashedCard({ photoId: "own", stickers: [createTestPlacement()] }),
  createTrashedCard({ id: "card-2", photoId: "shared" })
];

async function createLibraryWithTrash() {
  const cards = [activeCard, ...trashedCards];
  const library = await createTestLibrary(cards, [
    createTestPhoto({ id: "shared" }),
    createTestPhoto({ id: "own" })
  ]);
  for (const card of cards) {
    library.disk.files.set(getThumbnailPath(card, TEST_LOCALE), new Uint8Array(1));
  }
  return library;
}

async function createEmptiedLibrary() {
  const library = await createLibraryWithTrash();
  await emptyTrash(library.repository, library.adapters);
  return library;
}

it("keeps a photo that only a trashed card refers to", async () => {
  const { repository, adapters, disk } = await createLibraryWithTrash();
  await cleanUpLibrary(repository, adapters);
  expect(disk.listPaths("documents")).toContain("documents/photos/own.jpg");
});

it("deletes only trashed cards when Trash is emptied", async () => {
  expect(await listStoredCards(await createEmptiedLibrary())).toEqual([activeCard]);
});

it("deletes the stickers of emptied cards", async () => {
  const database = await (await createEmptiedLibrary()).disk.openDatabase();
  expect(await database.queryRows("SELECT * FROM stickerPlacements", [])).toEqual([]);
});

it("deletes only the photos that emptying orphans", async () => {
  const { disk } = await createEmptiedLibrary();
  expect(disk.listPaths("documents")).toEqual(["documents/photos/shared.jpg"]);
});

it("deletes only the thumbnails of emptied cards", async () => {
  const { disk } = await createEmptiedLibrary();
  expect(disk.listPaths("cache")).toEqual([getThumbnailPath(activeCard, TEST_LOCALE)]);
});
