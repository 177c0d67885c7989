import type { Adapters } from "../../types/adapters";
import type { Progress } from "../../types/export";
import type { CardRepository } from "../database/cardRepository";

export type BackupAdapters = Pick<Adapters, "archiver" | "createId" | "fileStore" | "imageEncoder">;

export type BackupContext = {
  repository: CardRepository;
  adapters: BackupAdapters;
  now: Date;
  /** Counts photos, which take nearly all of the time. */
  onProgress?: (progress: Progress) => void;
};
