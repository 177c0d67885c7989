import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import type { Size } from "../../../types/geometry";
import { repeatPath } from "../../paths/repeatPath";
import { scatterPlacements } from "../../paths/scatter";

/** `width` and `height` describe the rectangle below the gable. */
type HouseWallProps = Size & { outlinePath: string; ramp: ColorRamp };

const BRICKS_PATH = "M-13-5h12v4.5h-12ZM1-5h12v4.5h-12ZM-6 1.5h12v4.5h-12Z";
const SHADE_WIDTH = 9;
const PLINTH_HEIGHT = 14;

/** A brick facade with a shaded right edge and a plinth, standing centered on the origin. */
export function HouseWall({ outlinePath, width, height, ramp }: HouseWallProps): ReactNode {
  const right = width / 2;
  const bricks = scatterPlacements({
    area: { x: 8 - right, y: -height, width: width - 16, height: height - PLINTH_HEIGHT },
    spacing: 46,
    seed: 3
  }).map(({ x, y }) => ({ x, y }));
  return (
    <>
      <Path d={outlinePath} fill={ramp.base} />
      <Path
        d={`${repeatPath(BRICKS_PATH, bricks)}M${right} 0h${-SHADE_WIDTH}V${-height}H${right}Z`}
        fill={ramp.dark}
      />
      <Path d={`M${-right} 0V${-PLINTH_HEIGHT}H${right}V0Z`} fill={ramp.deep} />
    </>
  );
}
