import type { ReactNode } from "react";

import type { PhotoOverlayProps } from "../../../types/artwork";
import { Bow } from "../../motifs/ornaments/Bow";
import { DottedPhotoBorder } from "../../motifs/ornaments/DottedPhotoBorder";

/** The photo diameter at which the bow has scale 1. */
const REFERENCE_DIAMETER = 540;

export function BalloonsPhotoOverlay({ colors, photoSlot }: PhotoOverlayProps): ReactNode {
  const { x, y, width, height } = photoSlot.rect;
  return (
    <>
      <DottedPhotoBorder photoSlot={photoSlot} ramp={colors.gold} colors={colors} />
      <Bow
        placement={{ x: x + width / 2, y: y + height + 12, scale: width / REFERENCE_DIAMETER }}
        ramp={colors.petal}
      />
    </>
  );
}
