import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { Gift } from "../../motifs/party/Gift";

export function GiftSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <Gift
      placement={{ x: 0, y: 90 }}
      size={{ width: 156, height: 124 }}
      ramp={colors.foliage}
      ribbonRamp={colors.petal}
      pattern="dots"
    />
  );
}
