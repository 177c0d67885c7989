import type { Card } from "../../types/card";

export const FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = "manifest.json";

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_MANIFEST_BYTES = 64 * BYTES_PER_MEGABYTE;
export const MAX_PHOTO_BYTES = 50 * BYTES_PER_MEGABYTE;

export type BackupManifest = {
  formatVersion: typeof FORMAT_VERSION;
  createdAt: string;
  appVersion: string;
  cards: Card[];
  /** `fileName` is relative to photos/ and defaults to `<id>.jpg`. */
  photos: { id: string; fileName?: string }[];
};

export class InvalidBackupError extends Error {
  /** One sentence that names the cause in the user's words. */
  readonly reason: string;

  constructor(reason: string, cause?: unknown) {
    super(`Invalid backup: ${reason}`, { cause });
    this.reason = reason;
  }
}
