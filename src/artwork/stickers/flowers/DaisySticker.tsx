import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { createLightRamp } from "../../derivedRamps";
import { Daisy } from "../../motifs/botanical/Daisy";
import { Leaves } from "../../motifs/botanical/Leaves";
import { RoundStroke } from "../../motifs/RoundStroke";

const STEM_PATH = "M-2-20Q12 40 8 93";

const LEAF_PLACEMENTS = [
  { x: 8, y: 82, scale: 0.8, rotation: 62 },
  { x: 8, y: 86, scale: 0.72, rotation: -72 }
];

export function DaisySticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <RoundStroke d={STEM_PATH} stroke={colors.foliage.dark} strokeWidth={6} />
      <Leaves placements={LEAF_PLACEMENTS} ramp={colors.foliage} />
      <Daisy
        placement={{ x: -2, y: -25, scale: 0.66 }}
        ramp={createLightRamp(colors.petal)}
        colors={colors}
      />
    </>
  );
}
