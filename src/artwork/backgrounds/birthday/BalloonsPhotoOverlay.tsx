import type { ReactNode } from "react";

import { PhotoRim } from "./PhotoRim";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { RibbonBow } from "../../motifs/party/RibbonBow";

/** The photo diameter at which the bow has scale 1. */
const REFERENCE_DIAMETER = 540;

export function BalloonsPhotoOverlay({ colors, photoSlot }: PhotoOverlayProps): ReactNode {
  const { x, y, width, height } = photoSlot.rect;
  return (
    <>
      <PhotoRim photoSlot={photoSlot} ramp={colors.gold} colors={colors} />
      <RibbonBow
        placement={{ x: x + width / 2, y: y + height + 12, scale: width / REFERENCE_DIAMETER }}
        ramp={colors.petal}
      />
    </>
  );
}
