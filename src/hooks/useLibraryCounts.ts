import { useLibraryQuery } from "./useLibraryQuery";
import { useRepository } from "./useRepository";
import type { LibraryCounts } from "../services/database/cardRepository";
import type { AsyncValue } from "../types/controls";

export function useLibraryCounts(): AsyncValue<LibraryCounts> {
  return useLibraryQuery(useRepository().getCounts);
}
