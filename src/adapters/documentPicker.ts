import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

import { copyUriToPath, moveUriToPath } from "./deviceFiles";
import type { DocumentPicker } from "../types/adapters";

export const documentPicker: DocumentPicker = {
  async pickDocument(outputPath) {
    // Android makes the picker's copy on the UI thread, which a large file would freeze.
    const copyToCacheDirectory = Platform.OS === "ios";
    // Providers disagree on the MIME type of a zip file, so no type is filtered out.
    const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory });
    const asset = result.assets?.[0];
    if (asset === undefined) {
      return "cancelled";
    }
    const transferFile = copyToCacheDirectory ? moveUriToPath : copyUriToPath;
    await transferFile(asset.uri, outputPath);
    return "picked";
  }
};
