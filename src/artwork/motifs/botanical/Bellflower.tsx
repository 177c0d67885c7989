import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

type BellflowerProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const STALKS_PATH =
  "M0 0C0-60-10-130 6-180C12-198 26-200 30-188M0-20C4-50 20-64 28-52M-2-62C-8-92-22-104-30-92M-3-104C2-128 18-138 25-126M-2-140C-6-162-16-174-23-165";
const BELL_PATH =
  "M0-2C-14-2-18 10-18 24C-18 34-21 41-29 46C-21 49-14 46-10 41C-7 47-4 51 0 53C4 51 7 47 10 41C14 46 21 49 29 46C21 41 18 34 18 24C18 10 14-2 0-2Z";
const BELL_INTERIOR_PATH = "M-22 40L-15 54L0 48L15 54L22 40Z";
const BELL_STREAKS_PATH = "M-5 5C-15 12-10 30-17 41C-7 32-10 16-5 5ZM0 9Q-4 28 0 45Q3 28 0 9Z";
const CALYX_PATH = "M0-5C-8-5-13 1-14 9L-5 4L0 12L5 4L14 9C13 1 8-5 0-5Z";
const BELLS: Placement[] = [
  { x: 28, y: -52, rotation: -20 },
  { x: -30, y: -92, rotation: 22, scale: 0.94 },
  { x: 25, y: -126, rotation: -26, scale: 0.84 },
  { x: -23, y: -165, rotation: 30, scale: 0.7 },
  { x: 30, y: -188, rotation: -26, scale: 0.58 }
];

/** Five nodding bells on a stalk, 140 wide and 200 tall. The origin is the base of the stalk. */
export function Bellflower({ placement, ramp, colors }: BellflowerProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <RoundStroke d={STALKS_PATH} stroke={colors.foliage.dark} strokeWidth={4} />
      <Path d={repeatPath(BELL_INTERIOR_PATH, BELLS)} fill={ramp.deep} />
      <Path d={repeatPath(BELL_PATH, BELLS)} fill={ramp.base} />
      <Path d={repeatPath(BELL_STREAKS_PATH, BELLS)} fill={ramp.light} />
      <Path d={repeatPath(CALYX_PATH, BELLS)} fill={colors.foliage.dark} />
    </G>
  );
}
