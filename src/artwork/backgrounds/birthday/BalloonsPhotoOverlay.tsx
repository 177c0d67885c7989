import type { ReactNode } from "react";

import { PhotoRim } from "./PhotoRim";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { GiftBow } from "../../motifs/party/GiftBow";

/** The photo diameter at which the bow has scale 1. */
const REFERENCE_DIAMETER = 540;

export function BalloonsPhotoOverlay({ colors, photoSlot }: PhotoOverlayProps): ReactNode {
  const { x, y, width, height } = photoSlot.rect;
  return (
    <>
      <PhotoRim photoSlot={photoSlot} ramp={colors.gold} colors={colors} />
      <GiftBow
        placement={{ x: x + width / 2, y: y + height + 12, scale: width / REFERENCE_DIAMETER }}
        ramp={colors.petal}
      />
    </>
  );
}
