import type { ReactNode } from "react";

import { TeaSet } from "./TeaSet";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { DottedPhotoBorder } from "../../motifs/ornaments/DottedPhotoBorder";
import { PhotoOutline } from "../../motifs/PhotoOutline";

/** A beaded picture frame that stands on the table, behind the tea set. */
export function TeapotPhotoOverlay({ colors, layout, photoSlot }: PhotoOverlayProps): ReactNode {
  return (
    <>
      <PhotoOutline slot={photoSlot} outset={3} stroke={colors.white} strokeWidth={14} />
      <DottedPhotoBorder photoSlot={photoSlot} ramp={colors.primary} colors={colors} />
      <TeaSet colors={colors} layout={layout} />
    </>
  );
}
