import type { BackupContext } from "./backupContext";
import type { StagedBackup } from "./stageBackup";
import type { Card, PhotoAsset } from "../../types/card";
import { assignNewIds } from "../cards/copyCard";
import { discardPaths } from "../files/discardPaths";
import { getPhotoPath } from "../files/storagePaths";
import { createPhotoAsset } from "../photos/createPhotoAsset";

/** Adds the backup's cards and photos as new copies: all of them, or none. */
export async function importBackup(
  backup: StagedBackup,
  { repository, adapters, now, onProgress }: BackupContext
): Promise<void> {
  const { fileStore, createId } = adapters;
  const photosByBackupId = new Map<string | null, PhotoAsset>();

  const createImportedCard = (card: Card): Card => ({
    ...assignNewIds(card, createId),
    photoId: photosByBackupId.get(card.photoId)?.id ?? null,
    // Lists are sorted on the invariant that only trashed cards have `trashedAt`.
    trashedAt: card.status === "trashed" ? (card.trashedAt ?? card.updatedAt) : null
  });

  try {
    for (const stagedPhoto of backup.photos) {
      const photo = createPhotoAsset(createId(), stagedPhoto, now);
      photosByBackupId.set(stagedPhoto.id, photo);
      await fileStore.moveFile(stagedPhoto.path, getPhotoPath(photo));
      onProgress?.({ completedCount: photosByBackupId.size, totalCount: backup.photos.length });
    }
    await repository.saveCards(backup.cards.map(createImportedCard), [
      ...photosByBackupId.values()
    ]);
  } catch (error) {
    await discardPaths(fileStore, [...photosByBackupId.values()].map(getPhotoPath));
    throw error;
  } finally {
    await discardPaths(fileStore, [backup.directory]);
  }
}
