import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { createWhiteRamp } from "../../derivedRamps";
import type { Placement } from "../../paths/placement";
import { buildRadialPath, repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

type CitrusBlossomsProps = { placements: readonly Placement[]; colors: ArtColors };

const PETAL_PATH = "M0 0C-34-24-36-72 4-100C36-70 32-26 0 0Z";
const PETAL_SHADE_PATH = "M0 0C16-30 18-66 4-100C36-70 32-26 0 0Z";
const STAMEN_PATH = "M-1.6 0V-32C-9-35-6-46 0-46C6-46 9-35 1.6-32V0Z";

/** One white citrus blossom of radius 100 centered on each placement. */
export function CitrusBlossoms({ placements, colors }: CitrusBlossomsProps): ReactNode {
  const repeatRing = (pathData: string, count: number): string =>
    repeatPath(buildRadialPath(pathData, count), placements);
  return (
    <>
      <Path d={repeatRing(PETAL_PATH, 5)} fill={colors.white} />
      <Path d={repeatRing(PETAL_SHADE_PATH, 5)} fill={createWhiteRamp(colors).dark} />
      <Path d={repeatRing(STAMEN_PATH, 10)} fill={colors.yellow.dark} />
      <Path d={repeatPath(buildCirclePath(0, 0, 12), placements)} fill={colors.foliage.base} />
    </>
  );
}
