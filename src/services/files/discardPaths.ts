import type { FileStore } from "../../types/adapters";
import type { FilePath } from "../../types/files";

/** Deletes files that nothing refers to. A failure is ignored because the next launch retries. */
export async function discardPaths(
  fileStore: FileStore,
  paths: readonly FilePath[]
): Promise<void> {
  await Promise.allSettled(paths.map((path) => fileStore.deletePath(path)));
}

/** Deletes every file directly inside `directory` that is not in `keptPaths`. */
export async function discardFilesExcept(
  fileStore: FileStore,
  directory: FilePath,
  keptPaths: readonly FilePath[]
): Promise<void> {
  const keptPathSet = new Set(keptPaths);
  const paths = (await fileStore.listFileNames(directory)).map(
    (name): FilePath => `${directory}/${name}`
  );
  await discardPaths(
    fileStore,
    paths.filter((path) => !keptPathSet.has(path))
  );
}
