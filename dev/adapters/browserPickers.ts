import { readBlob, writeBlob } from "./browserFileStore";
import { getTemporaryPath } from "../../src/services/files/storagePaths";
import type { DirectoryPicker, DocumentPicker, PhotoPicker } from "../../src/types/adapters";

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept });
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseFile("image/*");
    if (file === undefined) {
      return null;
    }
    const path = getTemporaryPath(crypto.randomUUID());
    await writeBlob(path, file);
    return { path, mimeType: file.type };
  },
  getPendingPhoto: async () => null
};

export const documentPicker: DocumentPicker = {
  async pickDocument(outputPath) {
    const file = await chooseFile("");
    if (file === undefined) {
      return "cancelled";
    }
    await writeBlob(outputPath, file);
    return "picked";
  }
};

export const directoryPicker: DirectoryPicker = {
  async pickDirectory() {
    const handle = await window.showDirectoryPicker({ mode: "readwrite" }).catch(() => null);
    return (
      handle && {
        listFileNames: () => Array.fromAsync(handle.keys()),
        async createFile(fileName, source) {
          const fileHandle = await handle.getFileHandle(fileName, { create: true });
          await readBlob(source.path)
            .stream()
            .pipeTo(await fileHandle.createWritable());
        }
      }
    );
  }
};
