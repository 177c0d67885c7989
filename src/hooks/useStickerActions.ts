import { useAdapters } from "./useAdapters";
import type { CardEditor } from "./useEditSession";
import type { ToastController } from "./useToast";
import { MAX_STICKER_COUNT } from "../data/cardRules";
import { findFreePosition } from "../services/editor/findFreePosition";
import {
  addSticker,
  canAddSticker,
  deleteSticker,
  duplicateSticker,
  reorderSticker
} from "../services/editor/stickerEdits";
import type { Card } from "../types/card";
import type { Scene } from "../types/scene";

export type StickerActions = {
  addSticker: (stickerId: string) => void;
  duplicateSticker: (placementId: string) => void;
  reorderSticker: (placementId: string, offset: 1 | -1) => void;
  deleteSticker: (placementId: string) => void;
};

export function useStickerActions(
  editor: CardEditor,
  scene: Scene,
  toast: ToastController,
  onAdded: (placementId: string) => void
): StickerActions {
  const { createId } = useAdapters();

  function addPlacement(addToCard: (card: Card, placementId: string) => Card): void {
    if (!canAddSticker(editor.card)) {
      toast.showMessage({
        text: `A card holds up to ${MAX_STICKER_COUNT} stickers. Remove one to add another.`
      });
      return;
    }
    const placementId = createId();
    editor.applyEdit((card) => addToCard(card, placementId));
    onAdded(placementId);
  }

  return {
    addSticker: (stickerId) =>
      addPlacement((card, id) => addSticker(card, { ...findFreePosition(scene), id, stickerId })),
    duplicateSticker: (placementId) =>
      addPlacement((card, id) => duplicateSticker(card, placementId, id)),
    reorderSticker: (placementId, offset) =>
      editor.applyEdit((card) => reorderSticker(card, placementId, offset)),
    deleteSticker: (placementId) => editor.applyEdit((card) => deleteSticker(card, placementId))
  };
}
