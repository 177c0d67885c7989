import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import type { ResolvedPhotoSlot } from "../../../types/scene";
import { buildPhotoOutlinePath } from "../../paths/shapes";

type PhotoRimProps = { photoSlot: ResolvedPhotoSlot; ramp: ColorRamp; colors: ArtColors };

/** A dotted band that covers the edge of an unrotated photo and extends 22 beyond it. */
export function PhotoRim({ photoSlot, ramp, colors }: PhotoRimProps): ReactNode {
  const bandPath = buildPhotoOutlinePath(photoSlot, 12);
  return (
    <G fill="none">
      <Path d={bandPath} stroke={ramp.base} strokeWidth={20} />
      <Path
        d={bandPath}
        stroke={colors.white}
        strokeWidth={6}
        strokeDasharray="0.1 20"
        strokeLinecap="round"
      />
      <Path d={buildPhotoOutlinePath(photoSlot, -1)} stroke={colors.white} strokeWidth={8} />
    </G>
  );
}
