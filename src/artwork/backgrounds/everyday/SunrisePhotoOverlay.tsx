import type { ReactNode } from "react";

import { SunriseHills } from "./SunriseHills";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { PhotoOutline } from "../../motifs/PhotoOutline";

export function SunrisePhotoOverlay({ colors, layout, photoSlot }: PhotoOverlayProps): ReactNode {
  const { y, height } = photoSlot.rect;
  return (
    <>
      <PhotoOutline slot={photoSlot} stroke={colors.white} strokeWidth={12} />
      <SunriseHills colors={colors} layout={layout} horizonY={y + 0.92 * height} />
    </>
  );
}
