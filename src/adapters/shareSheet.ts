import { errorCodes, saveDocuments } from "@react-native-documents/picker";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { resolveFile, resolveUri } from "./deviceFiles";
import { hasErrorCode } from "./hasErrorCode";
import { getFileName } from "../services/files/storagePaths";
import type { SaveResult, ShareSheet } from "../types/adapters";
import type { OutputFile } from "../types/files";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

// An iPad anchors the sheet at the bottom center by default, which is where the buttons are.
function shareFile({ path, mimeType }: OutputFile): Promise<void> {
  return shareAsync(resolveUri(path), { mimeType });
}

async function saveWithShareSheet(file: OutputFile): Promise<SaveResult> {
  await shareFile(file);
  return "unknown";
}

async function saveWithDialog({ path, mimeType }: OutputFile): Promise<SaveResult> {
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [resolveUri(path)],
      fileName: getFileName(path),
      mimeType
    });
    if (error) {
      throw new Error(`saveDocuments failed for ${path}: ${error}`);
    }
    return "saved";
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return "cancelled";
    }
    throw error;
  }
}

async function openWithViewIntent(file: OutputFile): Promise<void> {
  try {
    await startActivityAsync("android.intent.action.VIEW", {
      data: resolveFile(file.path).contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION
    });
  } catch {
    // No installed app views this MIME type.
    await shareFile(file);
  }
}

/** On iOS, "Save to Files" and the list of compatible apps are both in the share sheet. */
export const shareSheet: ShareSheet =
  Platform.OS === "android"
    ? { saveCopy: saveWithDialog, openFile: openWithViewIntent, shareFile }
    : { saveCopy: saveWithShareSheet, openFile: shareFile, shareFile };
