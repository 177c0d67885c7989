import type { ReactNode } from "react";

import { SupperSetting } from "./SupperSetting";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { buildPhotoOutlinePath } from "../../paths/shapes";

export function GardenSupperPhotoOverlay({
  colors,
  layout,
  photoSlot
}: PhotoOverlayProps): ReactNode {
  return (
    <>
      <RoundStroke d={buildPhotoOutlinePath(photoSlot)} stroke={colors.gold.base} strokeWidth={7} />
      <RoundStroke
        d={buildPhotoOutlinePath(photoSlot, 15)}
        stroke={colors.gold.base}
        strokeWidth={6}
        strokeDasharray="0.1 16"
      />
      <SupperSetting colors={colors} layout={layout} />
    </>
  );
}
