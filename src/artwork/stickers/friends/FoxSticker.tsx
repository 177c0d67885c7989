import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { FoxHead } from "../../motifs/animals/FoxHead";
import { Leaves } from "../../motifs/botanical/Leaves";

const LEAF_PLACEMENTS = [
  { x: -14, y: 68, scale: 0.72, rotation: -104 },
  { x: 14, y: 68, scale: 0.72, rotation: 104 }
];

export function FoxSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Leaves placements={LEAF_PLACEMENTS} ramp={colors.foliage} />
      <FoxHead placement={{ x: 0, y: 14, scale: 0.7 }} colors={colors} />
    </>
  );
}
