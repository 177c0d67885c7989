import { randomUUID } from "expo-crypto";
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult
} from "expo-image-picker";

import { moveUriToPath } from "./deviceFiles";
import { getTemporaryPath } from "../services/files/storagePaths";
import type { PhotoPicker, PickedPhoto } from "../types/adapters";

async function getPickedPhoto(result: ImagePickerResult): Promise<PickedPhoto | null> {
  const asset = result.assets?.[0];
  if (asset === undefined) {
    return null;
  }
  // `asset.uri` is the picker's own copy in the cache directory, never the gallery's file.
  const path = getTemporaryPath(randomUUID());
  await moveUriToPath(asset.uri, path);
  return { path, mimeType: asset.mimeType ?? null };
}

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    // Quality 1 copies the bytes without decoding them.
    return getPickedPhoto(await launchImageLibraryAsync({ mediaTypes: ["images"], quality: 1 }));
  },

  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    return result !== null && "canceled" in result ? getPickedPhoto(result) : null;
  }
};
