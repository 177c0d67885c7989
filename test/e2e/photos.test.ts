import { expect, test } from "@playwright/test";
import { decode as decodeJpeg } from "jpeg-js";
import piexif from "piexifjs";
import { PNG } from "pngjs";

import { createPhotoFile, createSolidJpeg, findDrawnArea, getPixel } from "./support/images";
import { addPhoto, chooseOutput, exportBytes, openNewCard } from "./support/steps";
import { readStoredFiles } from "./support/storage";

/** Stored as 400 × 300 px, with an orientation that shows it as 300 × 400 px. */
function createRotatedJpegWithLocation() {
  const exif = piexif.dump({
    "0th": { [piexif.ImageIFD.Orientation]: 6 },
    GPS: { [piexif.GPSIFD.GPSLatitudeRef]: "N" }
  });
  return createPhotoFile(
    Buffer.from(piexif.insert(exif, createSolidJpeg(400, 300).toString("binary")), "binary")
  );
}

async function importPrivateCopy(page, file) {
  await addPhoto(page, file);
  const [bytes] = await readStoredFiles(page, "documents/photos");
  return bytes;
}

test.beforeEach(({ page }) => openNewCard(page, /^Blank/));

test("a photo with an EXIF rotation is stored upright", async ({ page }) => {
  const { width, height } = decodeJpeg(
    await importPrivateCopy(page, createRotatedJpegWithLocation())
  );
  expect([width, height]).toEqual([300, 400]);
});

test("the private copy has no EXIF data", async ({ page }) => {
  expect((await importPrivateCopy(page, createRotatedJpegWithLocation())).includes("Exif")).toBe(
    false
  );
});

test("a transparent PNG is flattened on white", async ({ page }) => {
  const file = {
    name: "clear.png",
    mimeType: "image/png",
    buffer: PNG.sync.write(new PNG({ width: 200, height: 150 }))
  };
  expect(getPixel(decodeJpeg(await importPrivateCopy(page, file)), 100, 75)).toEqual([
    255, 255, 255
  ]);
});

test("a panorama covers exactly its slot in the exported file", async ({ page }) => {
  await addPhoto(page, createPhotoFile(createSolidJpeg(6000, 300)));
  await chooseOutput(page, "PNG", "Square");
  expect(findDrawnArea(PNG.sync.read(await exportBytes(page)))).toEqual({
    x: 108,
    y: 108,
    width: 863,
    height: 431
  });
});
