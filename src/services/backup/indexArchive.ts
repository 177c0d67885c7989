import { minBy } from "es-toolkit/array";

import { InvalidBackupError, MANIFEST_FILE_NAME } from "./backupFormat";
import type { ArchiveEntry } from "../../types/adapters";
import { getFileName } from "../files/storagePaths";

type ArchiveIndex = {
  manifestEntry: ArchiveEntry;
  findPhotoEntry: (fileName: string) => ArchiveEntry | undefined;
};

/** An absolute path, a drive letter or a ".." segment. */
const PATH_OUTSIDE_ARCHIVE = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** Some Windows tools write entry names with backslashes. */
function getEntryPath(entry: ArchiveEntry): string {
  return entry.name.replaceAll("\\", "/");
}

/** Locates the manifest and the photos, which a re-zipped backup has in a top-level directory. */
export function indexArchive(entries: readonly ArchiveEntry[]): ArchiveIndex {
  if (entries.some((entry) => PATH_OUTSIDE_ARCHIVE.test(getEntryPath(entry)))) {
    throw new InvalidBackupError("It contains a file name that points outside the backup.");
  }
  const fileEntries = entries.filter((entry) => !entry.isDirectory);
  const manifestEntry = minBy(
    fileEntries.filter((entry) => getFileName(getEntryPath(entry)) === MANIFEST_FILE_NAME),
    (entry) => entry.name.length
  );
  if (manifestEntry === undefined) {
    throw new InvalidBackupError("It’s a zip file, but it has no Paperwren cards inside.");
  }
  const rootPrefix = getEntryPath(manifestEntry).slice(0, -MANIFEST_FILE_NAME.length);
  const entriesByPath = new Map(fileEntries.map((entry) => [getEntryPath(entry), entry]));
  return {
    manifestEntry,
    findPhotoEntry: (fileName) => entriesByPath.get(`${rootPrefix}photos/${getFileName(fileName)}`)
  };
}
