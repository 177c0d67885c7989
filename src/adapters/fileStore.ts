import type { File } from "expo-file-system";
import { FileMode, Paths } from "expo-file-system";

import {
  copyUriToPath,
  moveUriToPath,
  prepareOutputFile,
  resolveDirectory,
  resolveFile,
  resolveUri
} from "./deviceFiles";
import type { ByteRange, FileStore } from "../types/adapters";

function readByteRange(file: File, { offset, length }: ByteRange): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const fileStore: FileStore = {
  getUri: resolveUri,

  async getFileSize(path) {
    const file = resolveFile(path);
    return file.exists ? file.size : null;
  },

  async getAvailableBytes() {
    return Paths.availableDiskSpace;
  },

  async listFileNames(path) {
    const directory = resolveDirectory(path);
    // `list` would construct a native object for every file.
    return directory.exists ? (directory.info().files ?? []) : [];
  },

  async readBytes(path, range) {
    return range ? readByteRange(resolveFile(path), range) : resolveFile(path).bytes();
  },

  async writeBytes(path, bytes) {
    const file = prepareOutputFile(path);
    file.create();
    file.write(bytes);
    // iOS does not report every failed write on a full disk.
    if (file.size !== bytes.length) {
      throw new Error(`Expected ${bytes.length} bytes in ${path}, found ${file.size}`);
    }
  },

  copyFile: (sourcePath, destinationPath) => copyUriToPath(resolveUri(sourcePath), destinationPath),

  moveFile: (sourcePath, destinationPath) => moveUriToPath(resolveUri(sourcePath), destinationPath),

  async deletePath(path) {
    // `exists` is true only for the kind of entry that is really at the path.
    [resolveDirectory(path), resolveFile(path)].find((entry) => entry.exists)?.delete();
  }
};
