import { lightFormat } from "date-fns/lightFormat";
import { uniqBy } from "es-toolkit/array";

import type { BackupContext } from "./backupContext";
import {
  FORMAT_VERSION,
  MANIFEST_FILE_NAME,
  MAX_MANIFEST_BYTES,
  type BackupManifest
} from "./backupFormat";
import { countContents } from "./describeContents";
import { APP_VERSION } from "../../data/appVersion";
import type { Card, PhotoAsset } from "../../types/card";
import type { FilePath, OutputFile } from "../../types/files";
import type { LibraryCounts } from "../database/cardRepository";
import { discardPaths } from "../files/discardPaths";
import { getPhotoPath, getTemporaryPath } from "../files/storagePaths";

export type CreatedBackup = {
  file: OutputFile;
  counts: LibraryCounts;
  /** Titles of the cards that are included without their photo, because its file is missing. */
  titlesWithMissingPhoto: string[];
};

/** The manifest would exceed the size that a restore accepts. */
export class LibraryTooLargeError extends RangeError {}

/** Copies the photo files that exist into `directory`, and returns their ids. */
async function copyPhotos(
  photos: PhotoAsset[],
  directory: FilePath,
  { adapters: { fileStore }, onProgress }: BackupContext
): Promise<Set<string>> {
  const copiedIds = new Set<string>();
  for (const [index, photo] of photos.entries()) {
    if (await fileStore.getFileSize(getPhotoPath(photo))) {
      await fileStore.copyFile(getPhotoPath(photo), `${directory}/photos/${photo.id}.jpg`);
      copiedIds.add(photo.id);
    }
    onProgress?.({ completedCount: index + 1, totalCount: photos.length });
  }
  return copiedIds;
}

function encodeManifest(cards: Card[], photoIds: Set<string>, now: Date): Uint8Array {
  const manifest: BackupManifest = {
    formatVersion: FORMAT_VERSION,
    createdAt: now.toISOString(),
    appVersion: APP_VERSION,
    cards,
    photos: Array.from(photoIds, (id) => ({ id, fileName: `${id}.jpg` }))
  };
  const bytes = new TextEncoder().encode(JSON.stringify(manifest));
  if (bytes.length > MAX_MANIFEST_BYTES) {
    throw new LibraryTooLargeError(
      `The manifest must be at most ${MAX_MANIFEST_BYTES} bytes, found ${bytes.length}`
    );
  }
  return bytes;
}

/** Writes every card, trashed ones included, to a zip file in the temporary directory. */
export async function createBackup(context: BackupContext): Promise<CreatedBackup> {
  const { repository, now } = context;
  const { fileStore, archiver, createId } = context.adapters;
  const stagingDirectory = getTemporaryPath(createId());
  const path = getTemporaryPath(
    `${createId()}/Paperwren backup ${lightFormat(now, "yyyy-MM-dd")}.zip`
  );
  try {
    const items = await repository.listAllCards();
    const photos = uniqBy(
      items.flatMap(({ photo }) => photo ?? []),
      ({ id }) => id
    );
    const photoIds = await copyPhotos(photos, stagingDirectory, context);

    const isPhotoMissing = (card: Card): boolean =>
      card.photoId !== null && !photoIds.has(card.photoId);
    const cards = items.map(({ card }) => card);
    const includedCards = cards.map((card) =>
      isPhotoMissing(card) ? { ...card, photoId: null } : card
    );
    await fileStore.writeBytes(
      `${stagingDirectory}/${MANIFEST_FILE_NAME}`,
      encodeManifest(includedCards, photoIds, now)
    );

    await archiver.zipDirectory(stagingDirectory, path);
    // The entry list is at the end of a zip file, so reading it detects a truncated write.
    const fileCount = (await archiver.listEntries(path)).filter(
      (entry) => !entry.isDirectory
    ).length;
    if (fileCount !== photoIds.size + 1) {
      throw new Error(`Expected ${photoIds.size + 1} files in ${path}, found ${fileCount}`);
    }
    return {
      file: { path, mimeType: "application/zip" },
      counts: countContents(includedCards),
      titlesWithMissingPhoto: cards.filter(isPhotoMissing).map((card) => card.title)
    };
  } catch (error) {
    await discardPaths(fileStore, [path]);
    throw error;
  } finally {
    await discardPaths(fileStore, [stagingDirectory]);
  }
}
