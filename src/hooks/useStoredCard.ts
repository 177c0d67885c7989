import { useCallback } from "react";

import { useAsyncValue } from "./useAsyncValue";
import { useRepository } from "./useRepository";
import type { CardWithPhoto } from "../types/card";
import type { AsyncValue } from "../types/controls";

/** Loads the card once. Later writes do not reload it. */
export function useStoredCard(cardId: string): AsyncValue<CardWithPhoto> {
  const repository = useRepository();
  return useAsyncValue(useCallback(() => repository.getCard(cardId), [repository, cardId]));
}
