import type { ReactNode } from "react";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import type { ResolvedPhotoSlot } from "../../../types/scene";
import { PhotoOutline } from "../PhotoOutline";

type DottedPhotoBorderProps = { photoSlot: ResolvedPhotoSlot; ramp: ColorRamp; colors: ArtColors };

/** A dotted band that covers the edge of an unrotated photo and extends 22 beyond it. */
export function DottedPhotoBorder({ photoSlot, ramp, colors }: DottedPhotoBorderProps): ReactNode {
  return (
    <>
      <PhotoOutline slot={photoSlot} outset={12} stroke={ramp.base} strokeWidth={20} />
      <PhotoOutline
        slot={photoSlot}
        outset={12}
        stroke={colors.white}
        strokeWidth={6}
        strokeDasharray="0.1 20"
      />
      <PhotoOutline slot={photoSlot} outset={-1} stroke={colors.white} strokeWidth={8} />
    </>
  );
}
