import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";

import { REFERENCE_ARCH_WIDTH } from "./eucalyptusSwagShapes";
import { GarlandedArch } from "./GarlandedArch";
import { insetRect } from "../../../services/geometry/rects";
import type { BackdropProps } from "../../../types/artwork";
import type { Size } from "../../../types/geometry";
import type { ResolvedLayout, ResolvedPhotoSlot } from "../../../types/scene";
import { getTextEdges } from "../../paths/layoutBounds";
import { repeatPath } from "../../paths/repeatPath";
import { scatterPlacements } from "../../paths/scatter";
import { buildCirclePath, buildPhotoOutlinePath } from "../../paths/shapes";

/** How far the photo extends past the tinted area. */
const PHOTO_OVERHANG = 90;

function createTextArch({ width, height }: Size): ResolvedPhotoSlot {
  const x = (width - REFERENCE_ARCH_WIDTH) / 2;
  return {
    shape: "arch",
    rotation: 0,
    rect: { x, y: 0.105 * height, width: REFERENCE_ARCH_WIDTH, height: 0.82 * height }
  };
}

/** The tint starts at the top-left corner. With a photo, it ends before the text. */
function getTintSize(layout: ResolvedLayout): Size {
  const { width, height, photoSlot } = layout;
  if (!photoSlot) {
    return { width, height };
  }
  const photoRight = photoSlot.rect.x + photoSlot.rect.width;
  const photoBottom = photoSlot.rect.y + photoSlot.rect.height;
  return getTextEdges(layout).top > photoBottom
    ? { width, height: photoBottom - PHOTO_OVERHANG }
    : { width: photoRight - PHOTO_OVERHANG, height };
}

/** A tinted, flecked ground and, without a photo, an arched text panel. */
export function EucalyptusArchBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const tintSize = getTintSize(layout);
  const flecks = scatterPlacements({
    area: insetRect({ x: 0, y: 0, ...tintSize }, 6),
    spacing: 80,
    seed: 4
  });
  const textArch = createTextArch(layout);
  return (
    <>
      <Rect {...tintSize} fill={colors.foliage.faint} />
      <Path d={repeatPath(buildCirclePath(0, 0, 2.8), flecks)} fill={colors.gold.base} />
      {!layout.photoSlot && (
        <>
          <Path d={buildPhotoOutlinePath(textArch)} fill={colors.backgroundTint} />
          <GarlandedArch arch={textArch} colors={colors} />
        </>
      )}
    </>
  );
}
