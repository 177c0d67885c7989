import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { Leaves } from "../../motifs/botanical/Leaves";
import { buildRadialPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

const PETAL_PATH = "M0-30C-18-46-16-70 0-90C16-70 18-46 0-30Z";
const PETAL_HIGHLIGHT_PATH = "M0-30C-18-46-16-70 0-90Q-5-60 0-30Z";

const LEAF_PLACEMENTS = [
  { x: -26, y: 26, scale: 0.92, rotation: -138 },
  { x: 26, y: 26, scale: 0.92, rotation: 132 }
];

export function SunflowerSticker({ colors }: StickerArtProps): ReactNode {
  const outerSeedPath = buildCirclePath(0, -32, 2.4);
  const innerSeedsPath = buildCirclePath(0, -15, 2) + buildCirclePath(3, -6, 1.5);
  return (
    <>
      <Leaves placements={LEAF_PLACEMENTS} ramp={colors.foliage} />
      <G transform="translate(0 -6)">
        <Path d={buildRadialPath(PETAL_PATH, 12, 15)} fill={colors.yellow.dark} />
        <Path d={buildRadialPath(PETAL_PATH, 12)} fill={colors.yellow.base} />
        <Path d={buildRadialPath(PETAL_HIGHLIGHT_PATH, 12)} fill={colors.yellow.light} />
        <Circle r={40} fill={mixColors(colors.black, colors.yellow.deep, 0.4)} />
        <Circle r={23} fill={colors.black} />
        <Path d={buildRadialPath(outerSeedPath, 18)} fill={colors.yellow.light} />
        <Path d={buildRadialPath(innerSeedsPath, 8)} fill={colors.yellow.dark} />
      </G>
    </>
  );
}
