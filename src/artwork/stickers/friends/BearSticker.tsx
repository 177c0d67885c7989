import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { BearHead } from "../../motifs/animals/BearHead";
import { Bow } from "../../motifs/ornaments/Bow";

export function BearSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <BearHead placement={{ x: 0, y: -6, scale: 0.72, rotation: -5 }} colors={colors} />
      <Bow placement={{ x: 6, y: 72, scale: 0.42, rotation: -5 }} ramp={colors.foliage} />
    </>
  );
}
