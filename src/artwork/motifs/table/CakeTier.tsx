import type { PropsWithChildren, ReactNode } from "react";
import { Path } from "react-native-svg";

import {
  buildCylinderPath,
  buildCylinderShadePath,
  createRimPlacements,
  type Rim
} from "./cakeGeometry";
import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { createWhiteRamp } from "../../derivedRamps";
import { repeatPath } from "../../paths/repeatPath";

type CakeTierProps = PropsWithChildren<{
  rim: Rim;
  height: number;
  ramp: ColorRamp;
  colors: ArtColors;
}>;

const SHELL_PITCH = 23;
const SHELL_PATH = "M-13 3C-14-7-3-12 6-10C12-8 14-3 13 1C8 2 7 10-3 10C-9 10-12 7-13 3Z";
const SHELL_RIDGES_PATH = "M-8 4Q-5-5 5-5Q-3-3-8 4ZM-1 6Q2 0 8-1Q3 1-1 6Z";

/** A cylinder that extends `height` down from `rim`, with a piped base. `children` decorate it. */
export function CakeTier({ rim, height, ramp, colors, children }: CakeTierProps): ReactNode {
  const baseRim = { y: rim.y + height - 4, radius: rim.radius + 7 };
  const shells = createRimPlacements(baseRim, Math.round((2 * baseRim.radius) / SHELL_PITCH));
  return (
    <>
      <Path d={buildCylinderPath(rim, height)} fill={ramp.base} />
      <Path d={buildCylinderShadePath(rim, height)} fill={ramp.dark} fillOpacity={0.7} />
      <Path d={buildCylinderPath(rim, 0)} fill={ramp.light} />
      {children}
      <Path
        d={repeatPath(SHELL_PATH + SHELL_RIDGES_PATH, shells)}
        fill={colors.white}
        stroke={createWhiteRamp(colors).dark}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </>
  );
}
