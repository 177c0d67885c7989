import type { ReactNode } from "react";

import { ShelteredBirds } from "./ShelteredBirds";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { PhotoOutline } from "../../motifs/PhotoOutline";
import { Rainbow } from "../../motifs/sky/Rainbow";

/** Frames the arched photo with a rainbow and draws the birds beside it. */
export function SharedUmbrellaPhotoOverlay({
  colors,
  layout,
  photoSlot
}: PhotoOverlayProps): ReactNode {
  const { x, y, width } = photoSlot.rect;
  const radius = width / 2;
  const scale = radius / 100;
  return (
    <>
      <Rainbow
        placement={{ x: x + radius, y: y + radius, scale }}
        colors={colors}
        legLength={(layout.height - y - radius) / scale}
      />
      <PhotoOutline slot={photoSlot} stroke={colors.white} strokeWidth={7} />

      <ShelteredBirds colors={colors} layout={layout} />
    </>
  );
}
