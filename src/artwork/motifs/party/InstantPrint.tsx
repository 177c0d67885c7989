import type { PropsWithChildren, ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { createWhiteRamp } from "../../derivedRamps";
import { formatTransform, type Placement } from "../../paths/placement";

type InstantPrintProps = PropsWithChildren<{
  placement: Placement;
  pictureColor: string;
  colors: ArtColors;
}>;

/** The side of the square picture. */
export const PICTURE_SIZE = 400;

const PAPER_PATH = "M-216-222H216q6 0 6 6V274q0 6-6 6H-216q-6 0-6-6V-216q0-6 6-6Z";
export const PICTURE_PATH = "M-200-200H200V200H-200Z";

/**
 * An instant print, x in [-222, 222] and y in [-222, 280], whose picture is centered on the
 * origin.
 */
export function InstantPrint({
  placement,
  pictureColor,
  colors,
  children
}: InstantPrintProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path
        d={PAPER_PATH}
        transform="translate(2 6) scale(1.03 1.01)"
        fill={colors.black}
        fillOpacity={colors.isDark ? 0.35 : 0.14}
      />
      <Path
        d={PAPER_PATH}
        fill={colors.white}
        stroke={createWhiteRamp(colors).dark}
        strokeWidth={1.5}
      />
      <Path d={PICTURE_PATH} fill={pictureColor} />
      {children}
    </G>
  );
}
