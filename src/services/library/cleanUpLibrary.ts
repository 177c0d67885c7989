import type { Adapters } from "../../types/adapters";
import type { CardRepository } from "../database/cardRepository";
import { discardPaths } from "../files/discardPaths";
import { getPhotoPath } from "../files/storagePaths";
import { discardStaleThumbnails } from "../thumbnails/thumbnailFiles";

/**
 * Deletes orphaned photos and stale thumbnails. An open edit session may refer to a photo from its
 * undo stack, so this must not run while the Editor is open. It never rejects: whatever it fails to
 * delete is unreachable, and the next launch retries.
 */
export async function cleanUpLibrary(
  repository: CardRepository,
  adapters: Adapters
): Promise<void> {
  async function discardOrphanedPhotos(): Promise<void> {
    const orphanedPhotos = await repository.deleteOrphanedPhotos();
    await discardPaths(adapters.fileStore, orphanedPhotos.map(getPhotoPath));
  }

  await Promise.allSettled([discardOrphanedPhotos(), discardStaleThumbnails(repository, adapters)]);
}

export async function emptyTrash(repository: CardRepository, adapters: Adapters): Promise<void> {
  await repository.deleteTrashedCards();
  await cleanUpLibrary(repository, adapters);
}
