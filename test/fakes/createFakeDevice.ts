import { imageDimensionsFromData } from "image-dimensions";
import { randomUUID } from "node:crypto";

import { FakeDisk } from "./FakeDisk";
import { createFakeImage } from "./fakeImages";
import { createFflateArchiver } from "../../dev/adapters/fflateArchiver";
import { TEST_LOCALE } from "../support/testCards";

function createFakeImageEncoder(fileStore) {
  async function readImageSize(path) {
    const size = imageDimensionsFromData(await fileStore.readBytes(path));
    if (size === undefined) {
      throw new Error(`${path} is not an image`);
    }
    return { width: size.width, height: size.height };
  }

  async function encodeImage({ sourcePath, outputPath, format, maxLongEdge }) {
    const { width, height } = await readImageSize(sourcePath);
    const scale = Math.min(1, maxLongEdge / Math.max(width, height));
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
    await fileStore.writeBytes(outputPath, createFakeImage(format, size));
    return size;
  }

  return { readImageSize, encodeImage };
}

/**
 * Returns fake `adapters`, their `disk`, a `calls` log of system actions, and `choices`, where a
 * test sets what the user picks next. A `null` choice cancels the picker.
 */
export function createFakeDevice() {
  const disk = new FakeDisk();
  const { fileStore } = disk;
  const settings = new Map();
  const calls = [];
  const choices = { photo: null, pendingPhoto: null, document: null };

  const createRecorder = (action, result) => async (argument) => {
    calls.push({ action, argument });
    return result;
  };

  async function copyPickedPhoto(choice) {
    if (choice === null) {
      return null;
    }
    const path = `cache/temporary/${randomUUID()}`;
    await fileStore.writeBytes(path, choice.bytes);
    return { path, mimeType: choice.mimeType };
  }

  async function pickDocument(outputPath) {
    if (choices.document === null) {
      return "cancelled";
    }
    await fileStore.writeBytes(outputPath, choices.document);
    return "picked";
  }

  const adapters = {
    openDatabase: disk.openDatabase,
    fileStore,
    shareSheet: {
      saveCopy: createRecorder("saveCopy", "saved"),
      openFile: createRecorder("openFile"),
      shareFile: createRecorder("shareFile")
    },
    directoryPicker: { pickDirectory: async () => null },
    photoPicker: {
      pickPhoto: () => copyPickedPhoto(choices.photo),
      getPendingPhoto: () => copyPickedPhoto(choices.pendingPhoto)
    },
    imageEncoder: createFakeImageEncoder(fileStore),
    documentPicker: { pickDocument },
    archiver: createFflateArchiver(fileStore, disk.files),
    viewCapture: {
      captureView: (_view, { outputPath, format, pixelSize }) =>
        fileStore.writeBytes(outputPath, createFakeImage(format, pixelSize))
    },
    pdfRenderer: {
      renderPdf: (_page, outputPath) =>
        fileStore.writeBytes(outputPath, Buffer.from("%PDF-1.4\n%%EOF\n")),
      printPdf: createRecorder("printPdf")
    },
    settingsStore: {
      getItem: async (key) => settings.get(key) ?? null,
      setItem: async (key, value) => void settings.set(key, value)
    },
    DateTimePicker: () => null,
    createId: randomUUID,
    getDeviceLocale: () => TEST_LOCALE,
    keepScreenAwake: () => () => undefined,
    playHaptic: createRecorder("playHaptic"),
    hideSplashScreen: () => undefined
  };
  return { adapters, disk, calls, choices };
}
