import { Paths } from "expo-file-system";

import { fileStore } from "../../../src/adapters/fileStore";

const BYTES = new Uint8Array([1, 2, 3, 4]);

it("resolves a stored path against the current document directory", () => {
  expect(fileStore.getUri("documents/photos/a.jpg")).toBe(`${Paths.document.uri}photos/a.jpg`);
});

it("reads a byte range of a written file", async () => {
  await fileStore.writeBytes("cache/range/Zoë & Jo.png", BYTES);
  expect([
    ...(await fileStore.readBytes("cache/range/Zoë & Jo.png", { offset: 2, length: 16 }))
  ]).toEqual([3, 4]);
});

it("moves a file into a directory that does not exist yet", async () => {
  await fileStore.writeBytes("cache/source.jpg", BYTES);
  await fileStore.moveFile("cache/source.jpg", "documents/moved/a.jpg");
  expect(await fileStore.listFileNames("documents/moved")).toEqual(["a.jpg"]);
});

it.each(["cache/deleted", "cache/deleted/a.png"])("deletes %s", async (path) => {
  await fileStore.writeBytes("cache/deleted/a.png", BYTES);
  await fileStore.deletePath(path);
  expect(await fileStore.getFileSize("cache/deleted/a.png")).toBeNull();
});

it("ignores the deletion of a missing path", async () => {
  await expect(fileStore.deletePath("cache/missing")).resolves.toBeUndefined();
});
