import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { CitrusBlossoms } from "../../motifs/botanical/CitrusBlossoms";
import { Leaves } from "../../motifs/botanical/Leaves";
import { Lemon } from "../../motifs/botanical/Lemon";

const LEAF_PLACEMENTS = [
  { x: 30, y: -52, scale: 0.92, rotation: -72 },
  { x: 30, y: -52, scale: 0.84, rotation: 132 }
];
const BLOSSOM_PLACEMENTS = [{ x: 54, y: -58, scale: 0.36, rotation: 10 }];

export function LemonSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Leaves placements={LEAF_PLACEMENTS} ramp={colors.foliage} />
      <Lemon placement={{ x: 30, y: -54, scale: 0.76, rotation: 36 }} colors={colors} />
      <CitrusBlossoms placements={BLOSSOM_PLACEMENTS} colors={colors} />
    </>
  );
}
