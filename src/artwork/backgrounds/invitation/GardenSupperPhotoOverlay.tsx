import type { ReactNode } from "react";

import { SupperSetting } from "./SupperSetting";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { PhotoOutline } from "../../motifs/PhotoOutline";

export function GardenSupperPhotoOverlay({
  colors,
  layout,
  photoSlot
}: PhotoOverlayProps): ReactNode {
  return (
    <>
      <PhotoOutline slot={photoSlot} stroke={colors.gold.base} strokeWidth={7} />
      <PhotoOutline
        slot={photoSlot}
        outset={15}
        stroke={colors.gold.base}
        strokeWidth={6}
        strokeDasharray="0.1 16"
      />
      <SupperSetting colors={colors} layout={layout} />
    </>
  );
}
