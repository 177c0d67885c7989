import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { Platform } from "react-native";

import { AndroidDateTimePicker } from "./AndroidDateTimePicker";
import { archiver } from "./archiver";
import { openDatabase } from "./database";
import { directoryPicker } from "./directoryPicker";
import { documentPicker } from "./documentPicker";
import { fileStore } from "./fileStore";
import { imageEncoder } from "./imageEncoder";
import { IosDateTimePicker } from "./IosDateTimePicker";
import { keepScreenAwake } from "./keepScreenAwake";
import { pdfRenderer } from "./pdfRenderer";
import { photoPicker } from "./photoPicker";
import { shareSheet } from "./shareSheet";
import { viewCapture } from "./viewCapture";
import type { Adapters } from "../types/adapters";
import type { DeviceLocale } from "../types/scene";

function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return { languageTag, regionCode, uses24HourClock: uses24hourClock };
}

export function createDeviceAdapters(): Adapters {
  return {
    openDatabase,
    fileStore,
    shareSheet,
    directoryPicker,
    photoPicker,
    imageEncoder,
    documentPicker,
    archiver,
    viewCapture,
    pdfRenderer,
    settingsStore: AsyncStorage,
    DateTimePicker: Platform.OS === "android" ? AndroidDateTimePicker : IosDateTimePicker,
    createId: randomUUID,
    getDeviceLocale,
    keepScreenAwake,
    playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
    hideSplashScreen
  };
}
