import type { Adapters } from "../../types/adapters";
import type { Progress } from "../../types/export";
import type { CardRepository } from "../database/cardRepository";

export type BackupContext = {
  repository: CardRepository;
  adapters: Adapters;
  now: Date;
  /** Counts photos, which take nearly all of the time. */
  onProgress?: (progress: Progress) => void;
};
