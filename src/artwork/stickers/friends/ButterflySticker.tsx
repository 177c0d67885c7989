import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { Butterfly } from "../../motifs/animals/Butterfly";

export function ButterflySticker({ colors }: StickerArtProps): ReactNode {
  return (
    <Butterfly
      placement={{ x: 5, y: 2, scale: 0.92, rotation: -10 }}
      ramp={colors.petal}
      colors={colors}
    />
  );
}
