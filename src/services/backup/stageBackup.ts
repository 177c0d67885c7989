import { uniqBy } from "es-toolkit/array";

import type { BackupAdapters } from "./backupContext";
import {
  InvalidBackupError,
  MANIFEST_FILE_NAME,
  MAX_MANIFEST_BYTES,
  MAX_PHOTO_BYTES,
  type BackupManifest
} from "./backupFormat";
import { extractWithinLimits, type EntryOutput } from "./extractWithinLimits";
import { indexArchive } from "./indexArchive";
import { parseManifest } from "./parseManifest";
import { MAX_PHOTO_LONG_EDGE_PX } from "../../data/cardRules";
import type { ArchiveEntry } from "../../types/adapters";
import type { Card } from "../../types/card";
import type { Progress } from "../../types/export";
import type { FilePath } from "../../types/files";
import type { Size } from "../../types/geometry";
import { discardPaths } from "../files/discardPaths";
import { getTemporaryPath } from "../files/storagePaths";
import { verifyEndMarker } from "../files/verifyFile";

type StagedPhoto = Size & { id: string; path: FilePath };

/** A validated backup whose photos are extracted to `directory`. Nothing is imported yet. */
export type StagedBackup = {
  directory: FilePath;
  createdAt: string;
  cards: Card[];
  photos: StagedPhoto[];
};

type PhotoOutput = EntryOutput & { id: string; cardTitle: string };

const MANIFEST_LIMIT = { maxBytes: MAX_MANIFEST_BYTES, label: "Its list of cards" };
const PHOTO_LIMIT = { maxBytes: MAX_PHOTO_BYTES, label: "One of its photos" };

/** Returns one output per photo that a card refers to. No text from the archive enters a path. */
function planPhotoOutputs(
  manifest: BackupManifest,
  findPhotoEntry: (fileName: string) => ArchiveEntry | undefined,
  directory: FilePath
): PhotoOutput[] {
  const fileNamesById = new Map(manifest.photos.map(({ id, fileName }) => [id, fileName]));
  const references = manifest.cards.flatMap(({ photoId, title }) =>
    photoId === null ? [] : [{ id: photoId, cardTitle: title }]
  );
  return uniqBy(references, ({ id }) => id).map(({ id, cardTitle }, index) => {
    const entry = findPhotoEntry(fileNamesById.get(id) ?? `${id}.jpg`);
    if (entry === undefined) {
      throw new InvalidBackupError(`The photo for “${cardTitle}” is missing.`);
    }
    return { id, cardTitle, entry, outputPath: `${directory}/${index}.jpg` };
  });
}

async function stagePhoto(
  { id, cardTitle, outputPath }: PhotoOutput,
  { imageEncoder, fileStore }: BackupAdapters
): Promise<StagedPhoto> {
  const size = await imageEncoder.readImageSize(outputPath).catch((error: unknown) => {
    throw new InvalidBackupError(`The photo for “${cardTitle}” couldn’t be opened.`, error);
  });
  if (Math.max(size.width, size.height) <= MAX_PHOTO_LONG_EDGE_PX) {
    return { ...size, id, path: outputPath };
  }
  const path: FilePath = `${outputPath}.reduced.jpg`;
  const reducedSize = await imageEncoder.encodeImage({
    sourcePath: outputPath,
    outputPath: path,
    format: "jpeg",
    maxLongEdge: MAX_PHOTO_LONG_EDGE_PX
  });
  await verifyEndMarker(fileStore, path, "jpeg");
  return { ...reducedSize, id, path };
}

/**
 * Validates the archive and extracts its photos. `archivePath` is a temporary copy, which is always
 * deleted. Rejects with `InvalidBackupError` for bad contents; any other error is a storage
 * failure.
 */
export async function stageBackup(
  archivePath: FilePath,
  adapters: BackupAdapters,
  onProgress?: (progress: Progress) => void
): Promise<StagedBackup> {
  const { archiver, fileStore, createId } = adapters;
  const directory = getTemporaryPath(createId());
  try {
    const entries = await archiver.listEntries(archivePath).catch((error: unknown) => {
      throw new InvalidBackupError("It isn’t a zip file, or it’s incomplete.", error);
    });
    const { manifestEntry, findPhotoEntry } = indexArchive(entries);

    const manifestPath: FilePath = `${directory}/${MANIFEST_FILE_NAME}`;
    await extractWithinLimits(
      archivePath,
      [{ entry: manifestEntry, outputPath: manifestPath }],
      MANIFEST_LIMIT,
      adapters
    );
    const manifest = parseManifest(await fileStore.readBytes(manifestPath));

    const photoOutputs = planPhotoOutputs(manifest, findPhotoEntry, directory);
    await extractWithinLimits(archivePath, photoOutputs, PHOTO_LIMIT, adapters);
    const photos: StagedPhoto[] = [];
    for (const photoOutput of photoOutputs) {
      photos.push(await stagePhoto(photoOutput, adapters));
      onProgress?.({ completedCount: photos.length, totalCount: photoOutputs.length });
    }
    return { directory, createdAt: manifest.createdAt, cards: manifest.cards, photos };
  } catch (error) {
    await discardPaths(fileStore, [directory]);
    throw error;
  } finally {
    await discardPaths(fileStore, [archivePath]);
  }
}
