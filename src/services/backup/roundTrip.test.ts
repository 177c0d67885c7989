import { omit } from "es-toolkit/object";
import * as fc from "fast-check";
import { expect, it, vi } from "vitest";

import {
  createIdArbitrary,
  createTextArbitrary,
  editableFieldArbitraries,
  PROPERTY_SEED,
  stickerTransformArbitraries,
  timestampArbitrary
} from "../../../test/support/arbitraries";
import {
  createTestCard,
  createTestPhoto,
  createTestPlacement
} from "../../../test/support/testCards";
import {
  createBackupBytes,
  createTestLibrary,
  listStoredCards,
  restoreBackupBytes
} from "../../../test/support/testLibrary";
import { designs } from "../../data/designs";
import { stickers } from "../../data/stickers";
import { assignNewIds } from "../cards/copyCard";
import { getPhotoPath } from "../files/storagePaths";

const photos = [100, 200, 300].map((width) => createTestPhoto({ id: `photo-${width}`, width }));

const cardArbitrary = fc
  .record({
    ...editableFieldArbitraries,
    designId: fc.option(createIdArbitrary(designs)),
    photoId: fc.option(createIdArbitrary(photos)),
    additionalRecipients: fc.option(fc.array(createTextArbitrary(40), { minLength: 1 }), {
      nil: undefined
    }),
    stickers: fc.array(
      fc.record({
        ...stickerTransformArbitraries,
        stickerId: createIdArbitrary(stickers),
        z: fc.nat(49)
      })
    ),
    trashedAt: fc.option(timestampArbitrary, { freq: 2 }),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary
  })
  .map((fields) =>
    assignNewIds({ ...fields, status: fields.trashedAt ? "trashed" : "active" }, () =>
      crypto.randomUUID()
    )
  );

/** Returns what a user can observe of the library: everything except ids. */
async function readContents({ repository, disk }) {
  const items = [
    ...(await repository.listCards({ status: "active", limit: 100 })),
    ...(await repository.listCards({ status: "trashed", limit: 100 }))
  ];
  const cards = items.map(({ card, photo }) => ({
    ...omit(card, ["id", "photoId"]),
    stickers: card.stickers.map((placement) => omit(placement, ["id", "cardId"])),
    photo: photo && {
      width: photo.width,
      height: photo.height,
      bytes: disk.files.get(getPhotoPath(photo))
    }
  }));
  return { cards, counts: await repository.getCounts() };
}

function createLibraryWithPhotoCard() {
  return createTestLibrary(
    [createTestCard({ photoId: "photo-1", stickers: [createTestPlacement()] })],
    [createTestPhoto()]
  );
}

it("restores any library unchanged except for ids", async () => {
  const property = fc.asyncProperty(fc.array(cardArbitrary), async (cards) => {
    const source = await createTestLibrary(cards, photos);
    const destination = await createTestLibrary();

    await restoreBackupBytes(destination, await createBackupBytes(source));

    expect(await readContents(destination)).toEqual(await readContents(source));
  });
  await fc.assert(property, { seed: PROPERTY_SEED });
});

it("assigns new ids to every card, sticker and photo", async () => {
  const library = await createLibraryWithPhotoCard();

  await restoreBackupBytes(library, await createBackupBytes(library));

  const ids = (await listStoredCards(library)).flatMap((card) => [
    card.id,
    card.photoId,
    card.stickers[0].id
  ]);
  expect(new Set(ids).size).toBe(6);
});

it("reads no photo's bytes into JavaScript", async () => {
  const library = await createLibraryWithPhotoCard();
  const readBytes = vi.fn(library.disk.fileStore.readBytes);
  library.adapters.fileStore = { ...library.disk.fileStore, readBytes };

  await restoreBackupBytes(library, await createBackupBytes(library));

  expect(readBytes.mock.calls).toEqual([[expect.stringMatching(/manifest\.json$/)]]);
});
