import { readBlob } from "./browserFileStore";
import { injectFault } from "./injectFault";
import { getFileName } from "../../src/services/files/storagePaths";
import type { ShareSheet } from "../../src/types/adapters";
import type { OutputFile } from "../../src/types/files";

function createFileUrl({ path, mimeType }: OutputFile): string {
  return URL.createObjectURL(readBlob(path, mimeType));
}

function downloadFile(file: OutputFile): void {
  Object.assign(document.createElement("a"), {
    href: createFileUrl(file),
    download: getFileName(file.path)
  }).click();
}

export const shareSheet: ShareSheet = {
  async saveCopy(file) {
    downloadFile(file);
    return "saved";
  },
  async openFile(file) {
    await injectFault("share");
    window.open(createFileUrl(file));
  },
  async shareFile(file) {
    await injectFault("share");
    downloadFile(file);
  }
};
