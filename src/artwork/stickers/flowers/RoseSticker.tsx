import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { Leaves } from "../../motifs/botanical/Leaves";
import { Rose } from "../../motifs/botanical/Rose";
import { RoundStroke } from "../../motifs/RoundStroke";

const STEM_PATH = "M10-10Q-14 50-42 92";

const LEAF_PLACEMENTS = [
  { x: -26, y: 66, scale: 0.72, rotation: -62 },
  { x: -24, y: 62, scale: 0.84, rotation: 92 }
];

export function RoseSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <RoundStroke d={STEM_PATH} stroke={colors.foliage.dark} strokeWidth={6} />
      <Leaves placements={LEAF_PLACEMENTS} ramp={colors.foliage} />
      <Rose placement={{ x: 18, y: -27, scale: 0.68, rotation: 18 }} ramp={colors.red} />
    </>
  );
}
