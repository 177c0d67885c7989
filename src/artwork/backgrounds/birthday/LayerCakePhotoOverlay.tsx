import type { ReactNode } from "react";

import { getTableTop } from "./LayerCakeBackdrop";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { getContrastRamp } from "../../derivedRamps";
import { DottedPhotoBorder } from "../../motifs/ornaments/DottedPhotoBorder";
import { Gift } from "../../motifs/party/Gift";
import { TieredCake } from "../../motifs/table/TieredCake";

/** The photo height at which the cake has scale 1. */
const REFERENCE_PHOTO_HEIGHT = 560;
/** A larger cake would hide faces in the photo. */
const MAX_CAKE_SCALE = 0.88;

/** Frames the photo, and sets the cake and a gift on the table in front of it. */
export function LayerCakePhotoOverlay({ colors, layout, photoSlot }: PhotoOverlayProps): ReactNode {
  const { x, width, height } = photoSlot.rect;
  const contrast = getContrastRamp(colors);
  const scale = Math.min(MAX_CAKE_SCALE, height / REFERENCE_PHOTO_HEIGHT);
  const baseY = getTableTop(layout) + 64;
  return (
    <>
      <DottedPhotoBorder photoSlot={photoSlot} ramp={contrast} colors={colors} />
      <Gift
        placement={{ x: x + 14, y: baseY, scale }}
        size={{ width: 140, height: 98 }}
        ramp={colors.foliage}
        ribbonRamp={colors.red}
        pattern="dots"
      />
      <TieredCake placement={{ x: x + width + 232 * scale, y: baseY, scale }} colors={colors} />
    </>
  );
}
