import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { PhotoOverlayProps } from "../../../types/artwork";
import { buildPhotoOutlinePath } from "../../paths/shapes";

export function GoldRimPhotoOverlay({ colors, photoSlot }: PhotoOverlayProps): ReactNode {
  const outlinePath = buildPhotoOutlinePath(photoSlot, 2);
  return (
    <>
      <Path d={outlinePath} fill="none" stroke={colors.gold.dark} strokeWidth={11} />
      <Path d={outlinePath} fill="none" stroke={colors.gold.pale} strokeWidth={3} />
    </>
  );
}
