import { TEST_NOW } from "./testCards";
import { createBackup } from "../../src/services/backup/createBackup";
import { importBackup } from "../../src/services/backup/importBackup";
import { stageBackup } from "../../src/services/backup/stageBackup";
import { getPhotoPath } from "../../src/services/files/storagePaths";
import { openLibrary } from "../../src/services/library/openLibrary";
import { createFakeDevice } from "../fakes/createFakeDevice";
import { createFakeJpeg } from "../fakes/fakeImages";

/** Returns a fake device whose open library holds `cards` and `photos`. */
export async function createTestLibrary(cards = [], photos = []) {
  const device = createFakeDevice();
  const repository = await openLibrary(device.adapters);
  for (const photo of photos) {
    device.disk.files.set(getPhotoPath(photo), createFakeJpeg(photo));
  }
  await repository.saveCards(cards, photos);
  return { ...device, repository, now: TEST_NOW };
}

export async function listStoredCards({ repository }) {
  return (await repository.listAllCards()).map(({ card }) => card);
}

export async function createBackupBytes(library) {
  const { file } = await createBackup(library);
  return library.disk.files.get(file.path);
}

export function stageBackupBytes(library, bytes) {
  library.disk.files.set("cache/temporary/picked.zip", bytes);
  return stageBackup("cache/temporary/picked.zip", library.adapters);
}

export async function restoreBackupBytes(library, bytes) {
  await importBackup(await stageBackupBytes(library, bytes), library);
}
