import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { TeaSet } from "./TeaSet";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { buildPhotoOutlinePath } from "../../paths/shapes";

/** A beaded picture frame that stands on the table, behind the tea set. */
export function TeapotPhotoOverlay({ colors, layout, photoSlot }: PhotoOverlayProps): ReactNode {
  const framePath = buildPhotoOutlinePath(photoSlot, 18);
  return (
    <>
      <Path
        d={buildPhotoOutlinePath(photoSlot, 3)}
        fill="none"
        stroke={colors.white}
        strokeWidth={14}
      />
      <Path d={framePath} fill="none" stroke={colors.secondary.dark} strokeWidth={20} />
      <RoundStroke
        d={framePath}
        stroke={colors.secondary.pale}
        strokeWidth={7}
        strokeDasharray="0.1 16"
      />
      <TeaSet colors={colors} layout={layout} />
    </>
  );
}
