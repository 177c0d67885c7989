import { strToU8, zipSync } from "fflate";
import { describe, expect, it, vi } from "vitest";

import { InvalidBackupError, MAX_MANIFEST_BYTES, MAX_PHOTO_BYTES } from "./backupFormat";
import { createFakeJpeg } from "../../../test/fakes/fakeImages";
import {
  createTestArchive,
  createTestManifest,
  TEST_PHOTO_BYTES
} from "../../../test/support/testBackups";
import { createTestLibrary, stageBackupBytes } from "../../../test/support/testLibrary";

const manifestText = JSON.stringify(createTestManifest(), null, 2);

async function stageArchive(bytes) {
  return stageBackupBytes(await createTestLibrary(), bytes);
}

describe("a valid backup", () => {
  it("is accepted with only the documented fields", async () => {
    expect(await stageArchive(createTestArchive())).toMatchObject({
      cards: [
        {
          title: "For Zoë",
          updatedAt: "2027-01-03T10:00:00.000Z",
          stickers: [{ stickerId: "heart" }]
        }
      ],
      photos: [{ id: "p", width: 800, height: 600 }]
    });
  });

  it.each([
    [
      "on macOS",
      {
        "__MACOSX/My backup/._manifest.json": strToU8("x"),
        "My backup/.DS_Store": strToU8("x"),
        "My backup/manifest.json": strToU8(manifestText),
        "My backup/photos/p.jpg": TEST_PHOTO_BYTES
      }
    ],
    [
      "with backslashes",
      { "backup\\manifest.json": strToU8(manifestText), "backup\\photos\\p.jpg": TEST_PHOTO_BYTES }
    ],
    [
      "with a BOM and CRLF",
      {
        "manifest.json": strToU8(`\ufeff${manifestText.replaceAll("\n", "\r\n")}`),
        "photos/p.jpg": TEST_PHOTO_BYTES
      }
    ]
  ])("has the same cards when zipped again %s", async (_name, entries) => {
    const expectedBackup = await stageArchive(createTestArchive());
    expect((await stageArchive(zipSync(entries))).cards).toEqual(expectedBackup.cards);
  });

  it.each([{ id: "p" }, { id: "p", fileName: "photos/p.jpg" }])(
    "may list its photo as %j",
    async (photo) => {
      expect((await stageArchive(createTestArchive({ photos: [photo] }))).photos).toHaveLength(1);
    }
  );

  it("has an oversized photo reduced to 4000 px", async () => {
    const backup = await stageArchive(
      createTestArchive({}, { "photos/p.jpg": createFakeJpeg({ width: 8000, height: 6000 }) })
    );
    expect(backup.photos).toMatchObject([{ width: 4000, height: 3000 }]);
  });
});

describe.each([
  ["a text file", () => strToU8("Dear diary"), "isn’t a zip file"],
  ["a truncated archive", () => createTestArchive().slice(0, -30), "incomplete"],
  [
    "an archive without a manifest",
    () => zipSync({ "notes.txt": strToU8("x") }),
    "no Paperwren cards"
  ],
  [
    "another app's manifest",
    () => zipSync({ "manifest.json": strToU8('{"name":"x"}') }),
    "wasn’t made by Paperwren"
  ],
  ["malformed JSON", () => zipSync({ "manifest.json": strToU8("{") }), "damaged"],
  [
    "a Windows-1252 manifest",
    () => createTestArchive({}, { "manifest.json": Buffer.from(manifestText, "latin1") }),
    "UTF-8"
  ],
  ["a newer format", () => createTestArchive({ formatVersion: 2 }), "newer version"],
  [
    "a missing field",
    () => createTestArchive({ card: { title: undefined } }),
    "Card 1 has a missing or invalid “title”"
  ],
  [
    "an impossible date",
    () => createTestArchive({ card: { eventDate: "2027-02-30" } }),
    "“eventDate”"
  ],
  [
    "an overlong message",
    () => createTestArchive({ card: { message: "a".repeat(601) } }),
    "“message”"
  ],
  [
    "an unknown design",
    () => createTestArchive({ card: { designId: "dragons" } }),
    "uses a design"
  ],
  [
    "a missing photo",
    () => createTestArchive({}, { "photos/p.jpg": undefined }),
    "“For Zoë” is missing"
  ],
  [
    "an undecodable photo",
    () => createTestArchive({}, { "photos/p.jpg": strToU8("text") }),
    "“For Zoë” couldn’t be opened"
  ],
  [
    "a parent directory entry",
    () => createTestArchive({}, { "../x": strToU8("x") }),
    "outside the backup"
  ],
  ["an absolute entry", () => createTestArchive({}, { "/x": strToU8("x") }), "outside the backup"],
  [
    "a manifest over the limit",
    () => createTestArchive({}, { "manifest.json": new Uint8Array(MAX_MANIFEST_BYTES + 1) }),
    "larger than 64 MB"
  ],
  [
    "a photo over the limit",
    () => createTestArchive({}, { "photos/p.jpg": new Uint8Array(MAX_PHOTO_BYTES + 1) }),
    "larger than 50 MB"
  ]
])("%s", (_name, createBytes, expectedReason) => {
  it("is rejected with its cause", async () => {
    await expect(stageArchive(createBytes())).rejects.toMatchObject({
      reason: expect.stringContaining(expectedReason)
    });
  });

  it("leaves no file behind", async () => {
    const library = await createTestLibrary();
    await stageBackupBytes(library, createBytes()).catch(() => undefined);
    expect(library.disk.listPaths()).toEqual([]);
  });
});

it("rejects with a storage error when free space is insufficient", async () => {
  const library = await createTestLibrary();
  vi.spyOn(library.adapters.fileStore, "getAvailableBytes").mockResolvedValue(10);
  await expect(stageBackupBytes(library, createTestArchive())).rejects.not.toBeInstanceOf(
    InvalidBackupError
  );
});
