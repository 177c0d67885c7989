import type { ReactNode } from "react";

import { EucalyptusSwag } from "./EucalyptusSwag";
import { BOTTOM_SWAG, REFERENCE_ARCH_WIDTH, TOP_SWAG } from "./eucalyptusSwagShapes";
import type { ArtColors } from "../../../types/artwork";
import type { ResolvedPhotoSlot } from "../../../types/scene";
import { PhotoOutline } from "../../motifs/PhotoOutline";

type GarlandedArchProps = { arch: ResolvedPhotoSlot; colors: ArtColors };

/** A gold outline of `arch`, with swags on its top-left curve and bottom-right corner. */
export function GarlandedArch({ arch, colors }: GarlandedArchProps): ReactNode {
  const { x, y, width, height } = arch.rect;
  const scale = width / REFERENCE_ARCH_WIDTH;
  return (
    <>
      <PhotoOutline slot={arch} outset={6} stroke={colors.backgroundTint} strokeWidth={14} />
      <PhotoOutline slot={arch} stroke={colors.gold.base} strokeWidth={2.5} />
      <PhotoOutline slot={arch} outset={14} stroke={colors.gold.base} strokeWidth={5} />
      <EucalyptusSwag
        placement={{ x: x + width / 2, y: y + width / 2, scale }}
        shape={TOP_SWAG}
        colors={colors}
      />
      <EucalyptusSwag
        placement={{ x: x + width, y: y + height, scale }}
        shape={BOTTOM_SWAG}
        colors={colors}
      />
    </>
  );
}
