import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { createLightRamp } from "../../derivedRamps";
import { Blossoms } from "../../motifs/botanical/Blossoms";
import { Strawberries } from "../../motifs/table/Strawberries";

const BERRY_PLACEMENTS = [{ x: 0, y: 0, rotation: -12 }];
const BLOSSOM_PLACEMENTS = [{ x: 64, y: -56, scale: 0.3 }];

export function StrawberrySticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Strawberries placements={BERRY_PLACEMENTS} colors={colors} />
      <Blossoms
        placements={BLOSSOM_PLACEMENTS}
        ramp={createLightRamp(colors.red)}
        colors={colors}
      />
    </>
  );
}
