import { cleanUpLibrary } from "./cleanUpLibrary";
import type { Adapters } from "../../types/adapters";
import { createCardRepository, type CardRepository } from "../database/cardRepository";
import { createConnection } from "../database/connection";
import { discardFilesExcept, discardPaths } from "../files/discardPaths";
import { getPhotoPath, PHOTO_DIRECTORY, TEMPORARY_DIRECTORY } from "../files/storagePaths";

/** A photo's file is written before its row, so this is safe only while nothing else runs. */
async function discardPhotoFilesWithoutRows(
  repository: CardRepository,
  { fileStore }: Adapters
): Promise<void> {
  const photos = await repository.listPhotos();
  await discardFilesExcept(fileStore, PHOTO_DIRECTORY, photos.map(getPhotoPath));
}

/** Opens the database and deletes the files that the previous run left behind. */
export async function openLibrary(adapters: Adapters): Promise<CardRepository> {
  const repository = createCardRepository(await createConnection(await adapters.openDatabase()));
  await Promise.allSettled([
    discardPaths(adapters.fileStore, [TEMPORARY_DIRECTORY]),
    discardPhotoFilesWithoutRows(repository, adapters),
    cleanUpLibrary(repository, adapters)
  ]);
  return repository;
}
