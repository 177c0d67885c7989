import type { ReactNode } from "react";

import { CornerLemonBranches } from "./CornerLemonBranches";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { PhotoOutline } from "../../motifs/PhotoOutline";

/** A gold rim around the photo, and the branches that overlap its corner. */
export function LemonBranchesPhotoOverlay({
  colors,
  layout,
  photoSlot
}: PhotoOverlayProps): ReactNode {
  return (
    <>
      <PhotoOutline slot={photoSlot} stroke={colors.gold.base} strokeWidth={4} />
      <CornerLemonBranches colors={colors} layout={layout} />
    </>
  );
}
