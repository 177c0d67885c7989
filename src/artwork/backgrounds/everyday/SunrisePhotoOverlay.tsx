import type { ReactNode } from "react";

import { SunriseHills } from "./SunriseHills";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { buildPhotoOutlinePath } from "../../paths/shapes";

export function SunrisePhotoOverlay({ colors, layout, photoSlot }: PhotoOverlayProps): ReactNode {
  const { y, height } = photoSlot.rect;
  return (
    <>
      <RoundStroke d={buildPhotoOutlinePath(photoSlot)} stroke={colors.white} strokeWidth={12} />
      <SunriseHills colors={colors} layout={layout} horizonY={y + 0.92 * height} />
    </>
  );
}
