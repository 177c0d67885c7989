import type { ReactNode } from "react";

import type { PhotoOverlayProps } from "../../../types/artwork";
import { PhotoOutline } from "../../motifs/PhotoOutline";

export function GoldRimPhotoOverlay({ colors, photoSlot }: PhotoOverlayProps): ReactNode {
  return (
    <>
      <PhotoOutline slot={photoSlot} outset={2} stroke={colors.gold.dark} strokeWidth={11} />
      <PhotoOutline slot={photoSlot} outset={2} stroke={colors.gold.pale} strokeWidth={3} />
    </>
  );
}
