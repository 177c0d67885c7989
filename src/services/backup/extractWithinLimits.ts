import type { BackupAdapters } from "./backupContext";
import { BYTES_PER_MEGABYTE, InvalidBackupError } from "./backupFormat";
import type { ArchiveEntry } from "../../types/adapters";
import type { FilePath } from "../../types/files";
import { sumNumbers } from "../geometry/numbers";

export type EntryOutput = { entry: ArchiveEntry; outputPath: FilePath };

type SizeLimit = {
  maxBytes: number;
  /** The subject of the sentence that users see for a larger entry. */
  label: string;
};

const DAMAGED_REASON = "Part of the file is damaged.";

/** Checks the declared sizes and the free space, extracts, then checks the real sizes. */
export async function extractWithinLimits(
  archivePath: FilePath,
  outputs: readonly EntryOutput[],
  { maxBytes, label }: SizeLimit,
  { archiver, fileStore }: BackupAdapters
): Promise<void> {
  const sizes = outputs.map(({ entry }) => entry.uncompressedSize);
  if (sizes.some((size) => size > maxBytes)) {
    throw new InvalidBackupError(`${label} is larger than ${maxBytes / BYTES_PER_MEGABYTE} MB.`);
  }
  const requiredBytes = sumNumbers(sizes);
  const availableBytes = await fileStore.getAvailableBytes();
  if (requiredBytes > availableBytes) {
    throw new Error(`Extraction needs ${requiredBytes} bytes, ${availableBytes} are available`);
  }

  await archiver
    .extractEntries(
      archivePath,
      outputs.map(({ entry, outputPath }) => ({ entryName: entry.name, outputPath }))
    )
    .catch((error: unknown) => {
      // The library has one error code for corruption and a full disk; the space is checked above.
      throw new InvalidBackupError(DAMAGED_REASON, error);
    });
  for (const { entry, outputPath } of outputs) {
    if ((await fileStore.getFileSize(outputPath)) !== entry.uncompressedSize) {
      throw new InvalidBackupError(DAMAGED_REASON);
    }
  }
}
