import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { Leaves } from "../../motifs/botanical/Leaves";
import { Peony } from "../../motifs/botanical/Peony";

const LEAF_PLACEMENTS = [
  { x: -20, y: 26, scale: 0.92, rotation: -138 },
  { x: 22, y: 26, scale: 0.9, rotation: 128 },
  { x: 24, y: -24, scale: 0.88, rotation: 42 }
];

export function PeonySticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Leaves placements={LEAF_PLACEMENTS} ramp={colors.foliage} />
      <Peony
        placement={{ x: 0, y: -4, scale: 0.8, rotation: -8 }}
        ramp={colors.petal}
        colors={colors}
      />
    </>
  );
}
