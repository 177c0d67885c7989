import pLimit from "p-limit";

import type { Card } from "../../types/card";

const AUTOSAVE_DEBOUNCE_MS = 1000;

export type SaveStatus = "saved" | "saving" | "failed";

type Autosaver = {
  scheduleSave: (card: Card) => void;
  /** Saves any unsaved change now. Resolves to whether the latest card is stored. */
  flush: () => Promise<boolean>;
};

type AutosaverOptions = {
  storedCard: Card;
  saveCard: (card: Card) => Promise<void>;
  onStatusChange: (status: SaveStatus) => void;
};

/**
 * Debounces and serializes saves. After a failure the card stays unsaved until a flush succeeds.
 */
export function createAutosaver({
  storedCard,
  saveCard,
  onStatusChange
}: AutosaverOptions): Autosaver {
  const enqueueSave = pLimit(1);
  let savedCard = storedCard;
  let latestCard = storedCard;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function saveLatestCard(): Promise<boolean> {
    try {
      // An edit can arrive while a write is in progress.
      while (savedCard !== latestCard) {
        const card = latestCard;
        onStatusChange("saving");
        await saveCard(card);
        savedCard = card;
      }
      onStatusChange("saved");
      return true;
    } catch {
      onStatusChange("failed");
      return false;
    }
  }

  function flush(): Promise<boolean> {
    clearTimeout(timer);
    return enqueueSave(saveLatestCard);
  }

  function scheduleSave(card: Card): void {
    if (card === latestCard) {
      return;
    }
    latestCard = card;
    onStatusChange("saving");
    clearTimeout(timer);
    timer = setTimeout(() => void flush(), AUTOSAVE_DEBOUNCE_MS);
  }

  return { scheduleSave, flush };
}
