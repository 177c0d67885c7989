import type { ReactNode } from "react";

import type { PhotoOverlayProps } from "../../../types/artwork";
import { PhotoOutline } from "../../motifs/PhotoOutline";

export function MoonMobilePhotoOverlay({ colors, photoSlot }: PhotoOverlayProps): ReactNode {
  return (
    <>
      <PhotoOutline slot={photoSlot} stroke={colors.white} strokeWidth={14} />
      <PhotoOutline
        slot={photoSlot}

        stroke={colors.amber.base}
        strokeWidth={2.2}
        strokeDasharray="8 8"
      />
    </>
  );
}
