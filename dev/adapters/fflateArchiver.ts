import { unzipSync, zipSync } from "fflate";

import type { ArchiveEntry, Archiver, FileStore } from "../../src/types/adapters";
import type { FilePath } from "../../src/types/files";

/** Reads and writes real zip files in a memory file store whose contents are `files`. */
export function createFflateArchiver(
  fileStore: FileStore,
  files: ReadonlyMap<FilePath, Uint8Array>
): Archiver {
  return {
    async zipDirectory(directory, outputPath) {
      const prefix = `${directory}/`;
      const entries = [...files]
        .filter(([path]) => path.startsWith(prefix))
        .map(([path, bytes]) => [path.slice(prefix.length), bytes] as const);
      await fileStore.writeBytes(outputPath, zipSync(Object.fromEntries(entries), { level: 1 }));
    },

    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await fileStore.readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({ name, uncompressedSize: originalSize, isDirectory: name.endsWith("/") });
          return false;
        }
      });
      return entries;
    },

    async extractEntries(archivePath, extractions) {
      const entryNames = new Set(extractions.map(({ entryName }) => entryName));
      const contents = unzipSync(await fileStore.readBytes(archivePath), {
        filter: ({ name }) => entryNames.has(name)
      });
      for (const { entryName, outputPath } of extractions) {
        await fileStore.writeBytes(outputPath, contents[entryName] ?? new Uint8Array());
      }
    }
  };
}
