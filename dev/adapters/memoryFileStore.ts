import type { FileStore } from "../../src/types/adapters";
import type { FilePath } from "../../src/types/files";

export type FileBytes = Uint8Array<ArrayBuffer>;

type MemoryFileStoreOptions = {
  files: Map<FilePath, FileBytes>;
  getUri: (path: FilePath) => string;
  /**
   * Called before each change; `bytes` is `null` for a deletion. A rejection prevents the change.
   */
  persistFile: (path: FilePath, bytes: FileBytes | null) => Promise<void>;
};

/** A `FileStore` over a map of paths to bytes, shared by the browser preview and the tests. */
export function createMemoryFileStore({
  files,
  getUri,
  persistFile
}: MemoryFileStoreOptions): FileStore {
  function getBytes(path: FilePath): FileBytes {
    const bytes = files.get(path);
    if (bytes === undefined) {
      throw new Error(`No file exists at ${path}`);
    }
    return bytes;
  }

  function listDescendants(directory: FilePath): FilePath[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async function setFile(path: FilePath, bytes: FileBytes): Promise<void> {
    await persistFile(path, bytes);
    files.set(path, bytes);
  }

  async function deleteFile(path: FilePath): Promise<void> {
    await persistFile(path, null);
    files.delete(path);
  }

  return {
    getUri,
    getFileSize: async (path) => files.get(path)?.length ?? null,
    getAvailableBytes: async () => Number.MAX_SAFE_INTEGER,
    listFileNames: async (directory) =>
      listDescendants(directory).map((path) => path.slice(directory.length + 1)),
    readBytes: async (path, range) =>
      getBytes(path).slice(range?.offset, range && range.offset + range.length),
    writeBytes: (path, bytes) => setFile(path, new Uint8Array(bytes)),
    copyFile: async (sourcePath, destinationPath) => setFile(destinationPath, getBytes(sourcePath)),
    async moveFile(sourcePath, destinationPath) {
      await setFile(destinationPath, getBytes(sourcePath));
      await deleteFile(sourcePath);
    },
    async deletePath(path) {
      await Promise.all((files.has(path) ? [path] : listDescendants(path)).map(deleteFile));
    }
  };
}
