import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { CornerLemonBranches } from "./CornerLemonBranches";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { buildPhotoOutlinePath } from "../../paths/shapes";

/** A gold rim around the photo, and the branches that overlap its corner. */
export function LemonBranchesPhotoOverlay({
  colors,
  layout,
  photoSlot
}: PhotoOverlayProps): ReactNode {
  return (
    <>
      <Path
        d={buildPhotoOutlinePath(photoSlot)}
        fill="none"
        stroke={colors.gold.base}
        strokeWidth={4}
      />
      <CornerLemonBranches colors={colors} layout={layout} />
    </>
  );
}
