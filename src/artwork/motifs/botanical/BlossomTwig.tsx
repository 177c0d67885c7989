import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { Blossoms } from "./Blossoms";
import { Leaves } from "./Leaves";
import type { ArtColors } from "../../../types/artwork";
import { createCrustRamp, createDarkRamp } from "../../derivedRamps";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type BlossomTwigProps = { placement: Placement; colors: ArtColors };

const WOOD_PATH =
  "M-7 4C-2-50-18-100 6-190L9-189C-4-130 0-104 3-78C20-90 36-104 48-124L51-122C40-98 22-80 5-64Q8-30 7 4Z";
const BUD_PATH = "M0 0C-13-6-10-24 0-26C10-24 13-6 0 0Z";

const LEAVES = [
  { x: 0, y: -20, scale: 0.78, rotation: -62 },
  { x: 2, y: -26, scale: 0.8, rotation: 66 },
  { x: -4, y: -96, scale: 0.74, rotation: -56 },
  { x: 26, y: -90, scale: 0.62, rotation: 88 },
  { x: 2, y: -160, scale: 0.6, rotation: -40 },
  { x: 4, y: -156, scale: 0.58, rotation: 44 }
];
const WHITE_BLOSSOMS = [
  { x: -10, y: -66, scale: 0.4, rotation: 10 },
  { x: 4, y: -168, scale: 0.25, rotation: 40 }
];
const TINTED_BLOSSOMS = [
  { x: 40, y: -112, scale: 0.3, rotation: 30 },
  { x: -14, y: -128, scale: 0.21 }
];
const BUDS = [
  { x: 8, y: -190, scale: 0.9, rotation: 14 },
  { x: 56, y: -134, scale: 0.8, rotation: 36 }
];

/** A twig with leaves, blossoms and buds, 160 wide and 215 tall, rising from the origin. */
export function BlossomTwig({ placement, colors }: BlossomTwigProps): ReactNode {
  const { foliage, red } = colors;
  return (
    <G transform={formatTransform(placement)}>
      <Leaves placements={LEAVES} ramp={createDarkRamp(foliage)} />
      <Path d={WOOD_PATH} fill={createCrustRamp(colors).deep} />
      <Path d={repeatPath(BUD_PATH, BUDS)} fill={red.base} />
      <Blossoms
        placements={TINTED_BLOSSOMS}
        ramp={{ ...red, base: red.light, dark: red.base }}
        colors={colors}
      />
      <Blossoms
        placements={WHITE_BLOSSOMS}
        ramp={{ ...red, base: colors.white, dark: red.light }}
        colors={colors}
      />
    </G>
  );
}
