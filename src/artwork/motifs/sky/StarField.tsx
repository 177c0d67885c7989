import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { Rect } from "../../../types/geometry";
import { repeatPath } from "../../paths/repeatPath";
import { scatterPlacements } from "../../paths/scatter";
import { buildCirclePath, SPARKLE_PATH } from "../../paths/shapes";

type StarFieldProps = {
  area: Rect;
  excludedRects?: readonly Rect[];
  dotColor: string;
  sparkleColor: string;
};

/** Distant dots and upright sparkles, scattered over `area`. */
export function StarField({
  area,
  excludedRects,
  dotColor,
  sparkleColor
}: StarFieldProps): ReactNode {
  const dots = scatterPlacements({ area, excludedRects, spacing: 60, seed: 5 });
  const sparkles = scatterPlacements({ area, excludedRects, spacing: 112, seed: 12 }).map(
    (placement) => ({ ...placement, rotation: 0 })
  );
  return (
    <>
      <Path d={repeatPath(buildCirclePath(0, 0, 2), dots)} fill={dotColor} />
      <Path d={repeatPath(SPARKLE_PATH, sparkles)} fill={sparkleColor} />
    </>
  );
}
