import { openDatabase } from "./browserDatabase";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { files, fileStore, loadPersistedFiles } from "./browserFileStore";
import { imageEncoder, viewCapture } from "./browserImages";
import { pdfRenderer } from "./browserPdfRenderer";
import { directoryPicker, documentPicker, photoPicker } from "./browserPickers";
import { shareSheet } from "./browserShareSheet";
import { createFflateArchiver } from "./fflateArchiver";
import { hasFault } from "./injectFault";
import type { Adapters } from "../../src/types/adapters";
import type { DeviceLocale } from "../../src/types/scene";

function getDeviceLocale(): DeviceLocale {
  // Components call this while they render, so a failure here reaches the error boundary.
  if (hasFault("fail", "render")) {
    throw new Error('Injected failure at "render"');
  }
  return {
    languageTag: navigator.language,
    regionCode: new Intl.Locale(navigator.language).region ?? null,
    uses24HourClock: null
  };
}

export async function createBrowserAdapters(): Promise<Adapters> {
  await loadPersistedFiles();
  return {
    openDatabase,
    fileStore,
    shareSheet,
    directoryPicker,
    photoPicker,
    imageEncoder,
    documentPicker,
    archiver: createFflateArchiver(fileStore, files),
    viewCapture,
    pdfRenderer,
    settingsStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value)
    },
    DateTimePicker: BrowserDateTimePicker,
    createId: () => crypto.randomUUID(),
    getDeviceLocale,
    keepScreenAwake: () => () => undefined,
    playHaptic: () => undefined,
    hideSplashScreen: () => undefined
  };
}
