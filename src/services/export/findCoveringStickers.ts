import type { StickerPlacement } from "../../types/card";
import type { Scene } from "../../types/scene";
import { getOverlapArea, insetRect } from "../geometry/rects";
import { getStickerRect } from "../layout/stickerGeometry";

/** The edge of a sticker's square is mostly empty, so this fraction of it is ignored. */
const EMPTY_EDGE_RATIO = 0.15;

/** Returns the stickers that cover part of a text line. */
export function findCoveringStickers(scene: Scene): StickerPlacement[] {
  return scene.stickers.filter((placement) => {
    const stickerRect = getStickerRect(placement, scene);
    const drawnRect = insetRect(stickerRect, EMPTY_EDGE_RATIO * stickerRect.width);
    return scene.textBlocks.some(({ lines }) =>
      lines.some((line) => getOverlapArea(line.rect, drawnRect) > 0)
    );
  });
}
