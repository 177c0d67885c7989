import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { PhotoOverlayProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { buildPhotoOutlinePath } from "../../paths/shapes";

export function MoonMobilePhotoOverlay({ colors, photoSlot }: PhotoOverlayProps): ReactNode {
  const outlinePath = buildPhotoOutlinePath(photoSlot);
  return (
    <>
      <Path d={outlinePath} fill="none" stroke={colors.white} strokeWidth={14} />
      <RoundStroke
        d={outlinePath}

        stroke={colors.gold.base}
        strokeWidth={2.2}
        strokeDasharray="8 8"
      />
    </>
  );
}
