import { truncateText } from "../text/truncateText";

/** At 3 UTF-8 bytes per code unit, this leaves room for a suffix within a 255-byte name. */
const MAX_BASE_NAME_LENGTH = 78;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N} '’,&()+!_-]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;
const DEFAULT_BASE_NAME = "Card";

/** Returns a name without extension that every file system accepts. Letters of any script stay. */
export function createBaseName(text: string): string {
  const safeText = text
    .normalize("NFC")
    .replaceAll("\ufe0f", "")
    .replace(UNSAFE_CHARACTERS, " ")
    .replace(/ +/g, " ");
  const baseName = truncateText(safeText, MAX_BASE_NAME_LENGTH).replace(/^[ -]+|[ -]+$/g, "");
  return WINDOWS_DEVICE_NAME.test(baseName) ? `${baseName} card` : baseName || DEFAULT_BASE_NAME;
}

/** Returns a function that appends " (2)", " (3)" and so on to a name that is already in use. */
export function createFileNameAllocator(
  existingNames: readonly string[] = []
): (fileName: string) => string {
  // Phone and desktop file systems ignore case and Unicode normalization.
  const getKey = (name: string): string => name.normalize("NFC").toLowerCase();
  const usedKeys = new Set(existingNames.map(getKey));

  return (fileName) => {
    let uniqueName = fileName;
    for (let number = 2; usedKeys.has(getKey(uniqueName)); number += 1) {
      uniqueName = fileName.replace(/(\.\w+)?$/, ` (${number})$1`);
    }
    usedKeys.add(getKey(uniqueName));
    return uniqueName;
  };
}
