import type { ReactNode } from "react";

import { MeadowFlowers } from "./MeadowFlowers";
import { createOverlayPlants } from "./meadowPlants";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { PhotoOutline } from "../../motifs/PhotoOutline";

/** A white rim around the photo, and flowers that grow in front of it. */
export function WildflowersPhotoOverlay({
  colors,
  layout,
  photoSlot
}: PhotoOverlayProps): ReactNode {
  return (
    <>
      <PhotoOutline slot={photoSlot} outset={4} stroke={colors.white} strokeWidth={14} />
      <MeadowFlowers plants={createOverlayPlants(layout)} groundY={layout.height} colors={colors} />
    </>
  );
}
