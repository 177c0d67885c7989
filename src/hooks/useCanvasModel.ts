import { useMemo } from "react";

import { fitCardToStage } from "../services/editor/fitCardToStage";
import type { CanvasModel } from "../services/editor/hitTesting";
import { getCardSize } from "../services/layout/cardDimensions";
import { resolveDesignLayout } from "../services/layout/resolveLayout";
import { sortBackToFront } from "../services/layout/stickerGeometry";
import type { CardWithPhoto } from "../types/card";
import type { Selection } from "../types/editor";
import type { Size } from "../types/geometry";

/** The model does not depend on the card's text, so typing leaves its identity unchanged. */
export function useCanvasModel(
  { card, photo }: CardWithPhoto,
  selection: Selection | null,
  stageSize: Size
): CanvasModel {
  const { designId, sizeKey, stickers, photoTransform } = card;
  const selectedId = selection?.kind === "sticker" ? selection.placementId : null;
  return useMemo(() => {
    const cardSize = getCardSize(sizeKey);
    const cardRect = fitCardToStage(cardSize, stageSize);
    const { photoSlot } = resolveDesignLayout(designId, sizeKey, true);
    return {
      cardSize,
      cardRect,
      unitSize: cardRect.width / cardSize.width,
      stickers: sortBackToFront(stickers),
      selectedSticker: stickers.find(({ id }) => id === selectedId) ?? null,
      photo: photo && photoSlot && { asset: photo, slot: photoSlot, transform: photoTransform }
    };
  }, [designId, sizeKey, stickers, photoTransform, photo, selectedId, stageSize]);
}
