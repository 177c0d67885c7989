import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { BEST_SPEED, listContents, unzip, zip } from "react-native-zip-archive";

import { prepareOutputFile, resolveUri } from "./deviceFiles";
import { fileStore } from "./fileStore";
import { getTemporaryPath } from "../services/files/storagePaths";
import type { Archiver } from "../types/adapters";
import type { FilePath } from "../types/files";

/** The library strips "file://" but does not percent-decode. */
function getAbsolutePath(path: FilePath): string {
  return decodeURIComponent(new URL(resolveUri(path)).pathname);
}

/** Android extracts a backslash as a directory separator; iOS keeps it in the file name. */
function getExtractedName(entryName: string): string {
  return Platform.OS === "android" ? entryName.replaceAll("\\", "/") : entryName;
}

export const archiver: Archiver = {
  async zipDirectory(directory, outputPath) {
    prepareOutputFile(outputPath);
    await zip(getAbsolutePath(directory), getAbsolutePath(outputPath), BEST_SPEED);
  },

  async listEntries(archivePath) {
    const entries = await listContents(getAbsolutePath(archivePath));
    return entries.map(({ path, size, isDirectory }) => ({
      name: path,
      uncompressedSize: size,
      isDirectory
    }));
  },

  async extractEntries(archivePath, extractions) {
    // An empty `entries` option does not mean "no entries" to the library.
    if (extractions.length === 0) {
      return;
    }
    const directory = getTemporaryPath(randomUUID());
    try {
      await unzip(getAbsolutePath(archivePath), getAbsolutePath(directory), {
        entries: extractions.map(({ entryName }) => entryName)
      });
      for (const { entryName, outputPath } of extractions) {
        await fileStore.moveFile(`${directory}/${getExtractedName(entryName)}`, outputPath);
      }
    } finally {
      await fileStore.deletePath(directory);
    }
  }
};
