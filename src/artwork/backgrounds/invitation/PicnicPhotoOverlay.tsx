import type { ReactNode } from "react";

import type { PhotoOverlayProps } from "../../../types/artwork";
import { PhotoOutline } from "../../motifs/PhotoOutline";

export function PicnicPhotoOverlay({ colors, photoSlot }: PhotoOverlayProps): ReactNode {
  return <PhotoOutline slot={photoSlot} stroke={colors.white} strokeWidth={8} />;
}
