import { xor } from "es-toolkit/array";
import { useState } from "react";

import { useHardwareBack } from "./useHardwareBack";

type CardSelection = {
  /** `null` outside selection mode. */
  selectedIds: string[] | null;
  startSelection: () => void;
  toggleCard: (cardId: string) => void;
  endSelection: () => void;
};

export function useCardSelection(): CardSelection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const endSelection = (): void => setSelectedIds(null);
  useHardwareBack(selectedIds !== null, endSelection);
  return {
    selectedIds,
    startSelection: () => setSelectedIds([]),
    toggleCard: (cardId) => setSelectedIds((ids) => xor(ids ?? [], [cardId])),
    endSelection
  };
}
