import { createSampleCards } from "./sampleCards";
import { SAMPLE_PHOTO, SAMPLE_PHOTO_URI } from "./samplePhoto";
import { getPhotoPath } from "../../src/services/files/storagePaths";
import { openLibrary } from "../../src/services/library/openLibrary";
import type { Adapters } from "../../src/types/adapters";
import { writeImage } from "../adapters/browserImages";

/** Adds `count` sample cards, unless the library already has cards. */
export async function seedSampleCards(adapters: Adapters, count: number): Promise<void> {
  const repository = await openLibrary(adapters);
  if ((await repository.listCardVersions()).length > 0) {
    return;
  }
  const image = Object.assign(new Image(), { src: SAMPLE_PHOTO_URI });
  await image.decode();
  await writeImage(image, SAMPLE_PHOTO, "jpeg", getPhotoPath(SAMPLE_PHOTO));
  await repository.saveCards(createSampleCards(count, new Date(), adapters.getDeviceLocale()), [
    SAMPLE_PHOTO
  ]);
}
