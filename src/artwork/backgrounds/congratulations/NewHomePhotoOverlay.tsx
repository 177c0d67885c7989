import type { ReactNode } from "react";

import type { PhotoOverlayProps } from "../../../types/artwork";
import { WindowBoxes } from "../../motifs/home/WindowBoxes";
import { RoundStroke } from "../../motifs/RoundStroke";
import { buildPhotoOutlinePath } from "../../paths/shapes";

const BOX_COUNT = 6;
/** Less than a box's width, so that the boxes merge into one. */
const BOX_SPACING = 41;

export function NewHomePhotoOverlay({ colors, photoSlot }: PhotoOverlayProps): ReactNode {
  const { x, y, width, height } = photoSlot.rect;
  const boxes = Array.from({ length: BOX_COUNT }, (_, index) => ({
    x: x + (width * (index + 0.5)) / BOX_COUNT,
    y: y + height - 10,
    scale: width / (BOX_COUNT * BOX_SPACING)
  }));
  return (
    <>
      <RoundStroke d={buildPhotoOutlinePath(photoSlot)} stroke={colors.white} strokeWidth={13} />
      <WindowBoxes
        placements={boxes}
        boxColor={colors.white}
        flowerColor={colors.petal.pale}
        colors={colors}
      />
    </>
  );
}
