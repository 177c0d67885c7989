import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { createRadialPlacements, formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

type SunRaysProps = { placement: Placement; colors: ArtColors };

const RAY_COUNT = 16;
const FLAME_PATH =
  "M-15-94C-20-110-6-116-7-128C-7-135-4-141 2-146C1-134 13-128 13-116C13-108 12-102 15-94Z";
const FLAME_HIGHLIGHT_PATH =
  "M-15-94C-20-110-6-116-7-128C-7-135-4-141 2-146C-3-134 5-126 2-116C0-108-3-102 0-94Z";
const PETAL_PATH = "M-13-94C-14-110-8-122 0-129C8-122 14-110 13-94Z";

/** A ring of sun rays from radius 95 to radius 146, centered on the origin. */
export function SunRays({ placement, colors }: SunRaysProps): ReactNode {
  const { amber } = colors;
  const flames = createRadialPlacements(RAY_COUNT);
  const petals = createRadialPlacements(RAY_COUNT, 180 / RAY_COUNT);
  return (
    <G transform={formatTransform(placement)}>
      <Path
        d={repeatPath(PETAL_PATH + buildCirclePath(0, -138, 2.8), petals)}
        fill={mixColors(amber.dark, colors.red.base, 0.5)}
      />
      <Path d={repeatPath(FLAME_PATH, flames)} fill={amber.base} />
      <Path
        d={repeatPath(FLAME_HIGHLIGHT_PATH, flames)}
        fill={mixColors(amber.base, amber.light, 0.6)}
      />
    </G>
  );
}
