import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { MeadowFlowers } from "./MeadowFlowers";
import { createOverlayPlants } from "./meadowPlants";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { buildPhotoOutlinePath } from "../../paths/shapes";

/** A white rim around the photo, and flowers that grow in front of it. */
export function WildflowersPhotoOverlay({
  colors,
  layout,
  photoSlot
}: PhotoOverlayProps): ReactNode {
  return (
    <>
      <Path
        d={buildPhotoOutlinePath(photoSlot, 4)}
        fill="none"
        stroke={colors.white}
        strokeWidth={14}
      />
      <MeadowFlowers plants={createOverlayPlants(layout)} groundY={layout.height} colors={colors} />
    </>
  );
}
