// Android's encoders resolve with a truncated file when the disk is full, so every generated file
// is checked for its end marker.
import { imageDimensionsFromData } from "image-dimensions";

import type { CaptureOptions, FileStore } from "../../types/adapters";
import type { FilePath } from "../../types/files";

const END_MARKERS = { png: /IEND\xae\x42\x60\x82$/, jpeg: /\xff\xd9$/, pdf: /%%EOF\s*$/ };
const TRAILER_LENGTH = 16;
/** Covers a JPEG's color profile, which precedes its dimensions. */
const HEADER_LENGTH = 65_536;

export async function verifyEndMarker(
  fileStore: FileStore,
  path: FilePath,
  format: keyof typeof END_MARKERS
): Promise<void> {
  const fileSize = (await fileStore.getFileSize(path)) ?? 0;
  const trailer = await fileStore.readBytes(path, {
    offset: Math.max(0, fileSize - TRAILER_LENGTH),
    length: TRAILER_LENGTH
  });
  if (!END_MARKERS[format].test(String.fromCharCode(...trailer))) {
    throw new Error(`${path} lacks the ${format} end marker after ${fileSize} bytes`);
  }
}

export async function verifyCapture(
  fileStore: FileStore,
  { outputPath, format, pixelSize }: CaptureOptions
): Promise<void> {
  await verifyEndMarker(fileStore, outputPath, format);
  const size = imageDimensionsFromData(
    await fileStore.readBytes(outputPath, { offset: 0, length: HEADER_LENGTH })
  );
  if (size?.width !== pixelSize.width || size.height !== pixelSize.height) {
    throw new Error(
      `Expected ${outputPath} to be ${pixelSize.width}x${pixelSize.height} px, found ${size?.width}x${size?.height}`
    );
  }
}
