import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import type { Placement } from "../../paths/placement";
import { buildRadialPath, repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

type WindowBoxesProps = {
  placements: readonly Placement[];
  boxColor: string;
  flowerColor: string;
  colors: ArtColors;
};

const BOX_PATH = "M-24 0H24L21 12H-21Z";
const LEAVES_PATH =
  "M-22 2Q-31 1-30-6Q-26-7-23-5Q-25-13-19-14Q-15-12-14-9Q-11-17-5-16Q-2-14-2-10Q2-17 8-16Q11-13 10-9Q16-15 21-13Q23-9 22-5Q26-8 30-6Q31 1 23 2Q24 9 18 11Q14 7 15 3Q8 6 4 2Q-2 7-9 3Q-9 11-15 14Q-20 9-18 3Z";
const FLOWERS: readonly Placement[] = [
  { x: -18, y: -4, scale: 0.9 },
  { x: -7, y: -8, rotation: 30 },
  { x: 5, y: -4, rotation: 10 },
  { x: 17, y: -6, rotation: 40, scale: 0.9 }
];

/** Flowering boxes 60 wide, each with the center of its rim on its placement. */
export function WindowBoxes({
  placements,
  boxColor,
  flowerColor,
  colors
}: WindowBoxesProps): ReactNode {
  const petalsPath = buildRadialPath("M0 0C-6-7 6-7 0 0Z", 5);
  const centersPath = repeatPath(buildCirclePath(0, 0, 1.5), FLOWERS);
  return (
    <>
      <Path d={repeatPath(BOX_PATH, placements)} fill={boxColor} />
      <Path d={repeatPath(LEAVES_PATH, placements)} fill={colors.foliage.deep} />
      <Path
        d={repeatPath(repeatPath(petalsPath, FLOWERS), placements)}
        fill={flowerColor}
        stroke={flowerColor}
      />
      <Path d={repeatPath(centersPath, placements)} fill={colors.gold.base} />
    </>
  );
}
