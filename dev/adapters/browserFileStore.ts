import { createStore, del, entries, set } from "idb-keyval";

import { injectFault } from "./injectFault";
import { createMemoryFileStore, type FileBytes } from "./memoryFileStore";
import type { FileStore } from "../../src/types/adapters";
import type { FilePath } from "../../src/types/files";

const indexedDbStore = createStore("paperwren-files", "files");
const objectUrlsByBytes = new WeakMap<FileBytes, string>();

export const files = new Map<FilePath, FileBytes>();

export async function loadPersistedFiles(): Promise<void> {
  for (const [path, bytes] of await entries<FilePath, FileBytes>(indexedDbStore)) {
    files.set(path, bytes);
  }
}

export function readBlob(path: FilePath, type?: string): Blob {
  return new Blob([files.get(path) ?? ""], { type });
}

function getUri(path: FilePath): string {
  const bytes = files.get(path);
  if (bytes === undefined) {
    return "data:,";
  }
  const objectUrl =
    objectUrlsByBytes.get(bytes) ??
    URL.createObjectURL(readBlob(path, path.endsWith(".png") ? "image/png" : "image/jpeg"));
  objectUrlsByBytes.set(bytes, objectUrl);
  return objectUrl;
}

async function persistFile(path: FilePath, bytes: FileBytes | null): Promise<void> {
  if (bytes === null) {
    await del(path, indexedDbStore);
  } else {
    await injectFault("write");
    await set(path, bytes, indexedDbStore);
  }
}

export const fileStore: FileStore = createMemoryFileStore({ files, getUri, persistFile });

export async function writeBlob(path: FilePath, blob: Blob): Promise<void> {
  await fileStore.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
}
