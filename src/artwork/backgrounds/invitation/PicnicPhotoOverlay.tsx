import type { ReactNode } from "react";

import type { PhotoOverlayProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { buildPhotoOutlinePath } from "../../paths/shapes";

export function PicnicPhotoOverlay({ colors, photoSlot }: PhotoOverlayProps): ReactNode {
  return <RoundStroke d={buildPhotoOutlinePath(photoSlot)} stroke={colors.white} strokeWidth={8} />;
}
