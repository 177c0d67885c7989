import type { Adapters, FileStore } from "../../types/adapters";
import { createCardRepository, type CardRepository } from "../database/cardRepository";
import { createConnection } from "../database/connection";
import { discardFilesExcept, discardPaths } from "../files/discardPaths";
import { getPhotoPath, PHOTO_DIRECTORY, TEMPORARY_DIRECTORY } from "../files/storagePaths";

/** A photo's file is written before its row, so this is safe only while nothing else runs. */
async function discardUnusedPhotoFiles(
  repository: CardRepository,
  fileStore: FileStore
): Promise<void> {
  await repository.deleteOrphanedPhotos();
  const photos = await repository.listPhotos();
  await discardFilesExcept(fileStore, PHOTO_DIRECTORY, photos.map(getPhotoPath));
}

/** Opens the database, and deletes the exports and photos that the previous run left behind. */
export async function openLibrary({
  openDatabase,
  fileStore
}: Pick<Adapters, "openDatabase" | "fileStore">): Promise<CardRepository> {
  const repository = createCardRepository(await createConnection(await openDatabase()));
  await Promise.allSettled([
    discardPaths(fileStore, [TEMPORARY_DIRECTORY]),
    discardUnusedPhotoFiles(repository, fileStore)
  ]);
  return repository;
}
