import type { ReactNode } from "react";

import type { PhotoOverlayProps } from "../../../types/artwork";
import { WindowBoxes } from "../../motifs/home/WindowBoxes";
import { PhotoOutline } from "../../motifs/PhotoOutline";
import { createLinearPlacements } from "../../paths/placement";

const BOX_COUNT = 6;
/** Less than a box's width, so that the boxes merge into one. */
const BOX_SPACING = 41;

export function NewHomePhotoOverlay({ colors, photoSlot }: PhotoOverlayProps): ReactNode {
  const { x, y, width, height } = photoSlot.rect;
  const step = width / BOX_COUNT;
  const firstBox = { x: x + step / 2, y: y + height - 10, scale: step / BOX_SPACING };
  const boxes = createLinearPlacements(BOX_COUNT, firstBox, { x: step, y: 0 });
  return (
    <>
      <PhotoOutline slot={photoSlot} stroke={colors.white} strokeWidth={13} />
      <WindowBoxes
        placements={boxes}
        boxColor={colors.white}
        flowerColor={colors.petal.pale}
        colors={colors}
      />
    </>
  );
}
