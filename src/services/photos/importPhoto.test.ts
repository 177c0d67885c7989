import { expect, it, vi } from "vitest";

import { describeImportError, importPhoto } from "./importPhoto";
import { createFakeDevice } from "../../../test/fakes/createFakeDevice";
import { createFakeJpeg } from "../../../test/fakes/fakeImages";
import { TEST_NOW } from "../../../test/support/testCards";

function importBytes({ adapters, disk }, bytes) {
  disk.files.set("cache/temporary/picked", bytes);
  return importPhoto(
    { path: "cache/temporary/picked", mimeType: "image/jpeg" },
    { adapters, captureImage: vi.fn(), now: TEST_NOW }
  );
}

it("limits a 200-megapixel photo to a long edge of 4000 px", async () => {
  const photo = await importBytes(
    createFakeDevice(),
    createFakeJpeg({ width: 16320, height: 12240 })
  );
  expect(photo).toMatchObject({ width: 4000, height: 3000 });
});

it("leaves only the private copy, at a path relative to the document directory", async () => {
  const device = createFakeDevice();
  const photo = await importBytes(device, createFakeJpeg({ width: 800, height: 600 }));
  expect(device.disk.listPaths()).toEqual([`documents/${photo.localPath}`]);
});

it("reports a file that is not an image as unreadable", async () => {
  const message = await importBytes(createFakeDevice(), Buffer.from("not an image")).catch(
    describeImportError
  );
  expect(message).toBe("This image couldn't be opened");
});

it("reports a full disk as a storage error", async () => {
  const device = createFakeDevice();
  device.disk.isFull = true;
  const message = await importBytes(device, createFakeJpeg({ width: 800, height: 600 })).catch(
    describeImportError
  );
  expect(message).toBe("Couldn't create the file. Free some space and try again.");
});
