import { File, Paths } from "expo-file-system";
import { randomUUID } from "node:crypto";

/**
 * Writes a file as a native library would, in Expo's in-memory file system, and returns its URI.
 */
export function writeNativeFile(contents = "bytes") {
  const file = new File(Paths.cache, randomUUID());
  file.write(contents);
  return file.uri;
}
