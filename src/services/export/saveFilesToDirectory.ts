import type { ExternalDirectory } from "../../types/adapters";
import type { OutputFile } from "../../types/files";
import { createFileNameAllocator } from "../files/fileNames";
import { getFileName } from "../files/storagePaths";

/** Copies `files` into `directory`, numbering any name that the directory already has. */
export async function saveFilesToDirectory(
  files: readonly OutputFile[],
  directory: ExternalDirectory
): Promise<void> {
  const allocateFileName = createFileNameAllocator(await directory.listFileNames());
  for (const file of files) {
    await directory.createFile(allocateFileName(getFileName(file.path)), file);
  }
}
