import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";
import { Bow } from "../ornaments/Bow";
import { RoundStroke } from "../RoundStroke";

type ChampagneFluteProps = { placement: Placement; ribbonRamp: ColorRamp; colors: ArtColors };

const STEM_PATH = "M-5-56H5L3.5-16Q5-7 26-3Q28 2 22 2H-22Q-28 2-26-3Q-5-7-3.5-16Z";
const BOWL_PATH = "M-22-148H22C32-104 28-56 0-52C-28-56-32-104-22-148Z";
const WINE_PATH = "M-21.5-122L20-131C27-94 22-60 0-57C-21-60-26-92-21.5-122Z";
const WINE_SHADE_PATH = "M11-129L20-131C27-94 22-60 0-57C14-72 16-100 11-129Z";
const HIGHLIGHT_PATH = "M-14-138Q-18-120-17-102";

const BUBBLE_PLACEMENTS = [
  { x: 0, y: -114 },
  { x: -6, y: -97, scale: 0.8 },
  { x: 4, y: -87 },
  { x: -4, y: -72, scale: 0.8 }
];

/** A tinted flute with a ribbon on its stem, 56 wide and 150 tall, standing on the origin. */
export function ChampagneFlute({ placement, ribbonRamp, colors }: ChampagneFluteProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={STEM_PATH} fill={colors.foliage.light} />
      <Path
        d={BOWL_PATH}
        fill={colors.foliage.pale}
        stroke={colors.foliage.light}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path d={WINE_PATH} fill={colors.yellow.base} />
      <Path d={WINE_SHADE_PATH} fill={colors.yellow.dark} />
      <RoundStroke d={HIGHLIGHT_PATH} stroke={colors.white} strokeWidth={4} />
      <Path
        d={repeatPath(buildCirclePath(0, 0, 2.8), BUBBLE_PLACEMENTS)}
        fill={colors.yellow.pale}
      />
      <Bow placement={{ x: 0, y: -36, scale: 0.36 }} ramp={ribbonRamp} />
    </G>
  );
}
