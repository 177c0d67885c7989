import type { ReactNode } from "react";

import type { PhotoOverlayProps } from "../../../types/artwork";
import { PhotoOutline } from "../../motifs/PhotoOutline";

/** A gilded rim around the photo. */
export function DecoToastPhotoOverlay({ colors, photoSlot }: PhotoOverlayProps): ReactNode {
  return (
    <>
      <PhotoOutline slot={photoSlot} outset={2} stroke={colors.amber.dark} strokeWidth={11} />
      <PhotoOutline slot={photoSlot} outset={2} stroke={colors.amber.pale} strokeWidth={3} />
    </>
  );
}
