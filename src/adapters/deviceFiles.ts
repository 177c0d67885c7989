import { Directory, File, Paths } from "expo-file-system";

import type { FilePath } from "../types/files";

export function resolveUri(path: FilePath): string {
  const [root, ...segments] = path.split("/");
  return Paths.join(root === "documents" ? Paths.document : Paths.cache, ...segments);
}

export function resolveFile(path: FilePath): File {
  return new File(resolveUri(path));
}

export function resolveDirectory(path: FilePath): Directory {
  return new Directory(resolveUri(path));
}

/** Creates the parent directories of `path` and deletes any file at it. */
export function prepareOutputFile(path: FilePath): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  if (file.exists) {
    file.delete();
  }
  return file;
}

/** Moves a file that a native library wrote at `sourceUri` to `outputPath`. */
export async function moveUriToPath(sourceUri: string, outputPath: FilePath): Promise<void> {
  await new File(sourceUri).move(prepareOutputFile(outputPath));
}

export async function copyUriToPath(sourceUri: string, outputPath: FilePath): Promise<void> {
  await new File(sourceUri).copy(prepareOutputFile(outputPath));
}
