import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { createLightRamp } from "../../derivedRamps";
import { Macaron } from "../../motifs/table/Macaron";

export function MacaronsSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Macaron placement={{ x: 0, y: 63 }} ramp={createLightRamp(colors.foliage)} colors={colors} />
      <Macaron placement={{ x: -8, y: 2, rotation: -3 }} ramp={colors.gold} colors={colors} />
      <Macaron
        placement={{ x: 6, y: -59, rotation: 5 }}
        ramp={createLightRamp(colors.petal)}
        colors={colors}
      />
    </>
  );
}
