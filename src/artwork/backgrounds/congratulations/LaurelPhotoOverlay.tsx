import type { ReactNode } from "react";

import { getWreathGeometry } from "./laurelGeometry";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { LaurelWreath } from "../../motifs/botanical/LaurelWreath";
import { PhotoOutline } from "../../motifs/PhotoOutline";

/** The wreath, whose inner leaves overlap the photo's edge. */
export function LaurelPhotoOverlay({ colors, layout, photoSlot }: PhotoOverlayProps): ReactNode {
  const { center, scale, ...radii } = getWreathGeometry(layout);
  return (
    <>
      <PhotoOutline slot={photoSlot} stroke={colors.amber.deep} strokeWidth={6} />
      <LaurelWreath placement={{ ...center, scale }} {...radii} colors={colors} />
    </>
  );
}
