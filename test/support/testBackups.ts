import { strToU8, zipSync } from "fflate";

import { createFakeJpeg } from "../fakes/fakeImages";

/**
 * A card with only the documented fields, written out so that it does not depend on the app's code.
 */
const DOCUMENTED_CARD = {
  id: "a",
  title: "For Zoë",
  designId: "balloons",
  heading: "Happy Birthday",
  recipient: "Zoë",
  message: "See you soon.",
  sender: "Sam",
  eventDate: "2027-03-14",
  eventTime: "18:30",
  eventLocation: null,
  photoId: "p",
  photoTransform: { x: 0, y: 0, scale: 1 },
  paletteId: "peony",
  typeStyleId: "classic",
  alignment: "center",
  spacing: "normal",
  frameId: null,
  sizeKey: "a5",
  status: "active",
  trashedAt: null,
  createdAt: "2027-01-02T10:00:00Z",
  updatedAt: "2027-01-03T11:00:00+01:00",
  stickers: [
    { id: "s", cardId: "a", stickerId: "heart", x: 0.2, y: 0.8, scale: 1, rotation: -20, z: 3 }
  ]
};

export function createTestManifest({ card = {}, ...overrides } = {}) {
  return {
    formatVersion: 1,
    createdAt: "2027-01-05T09:00:00Z",
    appVersion: "1.0.0",
    cards: [{ ...DOCUMENTED_CARD, ...card }],
    photos: [{ id: "p", fileName: "p.jpg" }],
    ...overrides
  };
}

export const TEST_PHOTO_BYTES = createFakeJpeg({ width: 800, height: 600 });

/** `entryOverrides` adds or replaces entries; `undefined` removes one. */
export function createTestArchive(manifestOverrides = {}, entryOverrides = {}) {
  const entries = {
    "manifest.json": strToU8(JSON.stringify(createTestManifest(manifestOverrides))),
    "photos/p.jpg": TEST_PHOTO_BYTES,
    ...entryOverrides
  };
  return zipSync(Object.fromEntries(Object.entries(entries).filter(([, bytes]) => bytes)), {
    level: 0
  });
}
