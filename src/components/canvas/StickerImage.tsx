import { memo, type ReactNode } from "react";
import { Svg } from "react-native-svg";

import { getArtColors } from "../../artwork/artColors";
import { stickerArtById } from "../../artwork/stickers";
import type { Palette } from "../../types/catalog";

type StickerImageProps = { stickerId: string; palette: Palette };

/** Fills its parent, which must be square. */
export const StickerImage = memo(function StickerImage({
  stickerId,
  palette
}: StickerImageProps): ReactNode {
  const StickerArt = stickerArtById[stickerId];
  return (
    StickerArt && (
      <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
        <StickerArt colors={getArtColors(palette)} />
      </Svg>
    )
  );
});
