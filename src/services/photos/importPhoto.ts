import { createPhotoAsset } from "./createPhotoAsset";
import { MAX_PHOTO_LONG_EDGE_PX } from "../../data/cardRules";
import { STORAGE_ERROR_MESSAGE, UNREADABLE_IMAGE_MESSAGE } from "../../data/userMessages";
import type { Adapters, PickedPhoto } from "../../types/adapters";
import type { PhotoAsset } from "../../types/card";
import type { CaptureImage } from "../../types/export";
import { discardPaths } from "../files/discardPaths";
import { getPhotoPath, getTemporaryPath } from "../files/storagePaths";
import { verifyEndMarker } from "../files/verifyFile";

export type ImportContext = { adapters: Adapters; captureImage: CaptureImage; now: Date };

const OPAQUE_MIME_TYPES = new Set<string | null>(["image/jpeg", "image/heic", "image/heif"]);

export class UnreadableImageError extends Error {}

/** Returns the message that users see when `importPhoto` rejects with `error`. */
export function describeImportError(error: unknown): string {
  return error instanceof UnreadableImageError ? UNREADABLE_IMAGE_MESSAGE : STORAGE_ERROR_MESSAGE;
}

/** Writes the private JPEG copy of `pickedPhoto`. The caller saves the returned asset's row. */
export async function importPhoto(
  pickedPhoto: PickedPhoto,
  { adapters, captureImage, now }: ImportContext
): Promise<PhotoAsset> {
  const { fileStore, imageEncoder, createId } = adapters;
  const format = OPAQUE_MIME_TYPES.has(pickedPhoto.mimeType) ? "jpeg" : "png";
  const encodedPath = getTemporaryPath(`${createId()}.${format}`);
  try {
    await imageEncoder.readImageSize(pickedPhoto.path).catch((cause: unknown) => {
      throw new UnreadableImageError(`Cannot decode ${pickedPhoto.path}`, { cause });
    });
    const pixelSize = await imageEncoder.encodeImage({
      sourcePath: pickedPhoto.path,
      outputPath: encodedPath,
      format,
      maxLongEdge: MAX_PHOTO_LONG_EDGE_PX
    });
    await verifyEndMarker(fileStore, encodedPath, format);

    const photo = createPhotoAsset(createId(), pixelSize, now);
    if (format === "jpeg") {
      await fileStore.moveFile(encodedPath, getPhotoPath(photo));
    } else {
      // Android's JPEG encoder turns transparent pixels black, so the image is captured over white.
      await captureImage(
        { kind: "image", path: encodedPath },
        { pixelSize, format: "jpeg", outputPath: getPhotoPath(photo) }
      );
    }
    return photo;
  } finally {
    await discardPaths(fileStore, [pickedPhoto.path, encodedPath]);
  }
}
