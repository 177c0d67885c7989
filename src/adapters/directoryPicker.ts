import { Directory } from "expo-file-system";

import { resolveFile } from "./deviceFiles";
import { hasErrorCode } from "./hasErrorCode";
import type { DirectoryPicker, ExternalDirectory } from "../types/adapters";

function createExternalDirectory(directory: Directory): ExternalDirectory {
  return {
    async listFileNames() {
      return directory.list().map((entry) => entry.name);
    },
    // Neither platform overwrites here: iOS throws, and Android chooses another name.
    async createFile(fileName, source) {
      const bytes = await resolveFile(source.path).bytes();
      directory.createFile(fileName, source.mimeType).write(bytes);
    }
  };
}

export const directoryPicker: DirectoryPicker = {
  async pickDirectory() {
    try {
      return createExternalDirectory(await Directory.pickDirectoryAsync());
    } catch (error) {
      if (hasErrorCode(error, "ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED")) {
        return null;
      }
      throw error;
    }
  }
};
