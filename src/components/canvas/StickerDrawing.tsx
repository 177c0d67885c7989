import { memo, type ReactNode } from "react";

import { getArtColors } from "../../artwork/artColors";
import { stickerArtById } from "../../artwork/stickers";
import type { Palette } from "../../types/catalog";

export type StickerDrawingProps = { stickerId: string; palette: Palette };

/** Draws inside an `Svg`: a square of `STICKER_BASE_SIZE` units, centered on the origin. */
export const StickerDrawing = memo(function StickerDrawing({
  stickerId,
  palette
}: StickerDrawingProps): ReactNode {
  const StickerArt = stickerArtById[stickerId];
  return StickerArt && <StickerArt colors={getArtColors(palette)} />;
});
