import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type BeeProps = { placement: Placement; colors: ArtColors };

const BACK_WING_PATH = "M-4-20C-34-44-34-88-8-88C18-88 18-46-4-20Z";
const FRONT_WING_PATH = "M2-18C2-62 40-92 62-72C80-50 44-22 2-18Z";
const WING_VEINS_PATH = "M6-22L50-62M24-39L28-58M24-39L48-42";
const STINGER_PATH = "M72 18L97 30L72 40Z";
const LEGS_AND_ANTENNAE_PATH = "M-56-16Q-56-42-68-50M-70-6Q-78-26-88-28M-20 72L-26 88M14 74L16 89";
const BODY_PATH = "M-86 26C-86-10-50-28-6-28C42-28 78-2 80 28C78 58 42 78-6 78C-50 78-86 62-86 26Z";
const BODY_SHADE_PATH = "M-80 48C-30 76 50 62 80 28C78 58 42 78-6 78C-40 78-68 68-80 48Z";
const STRIPES_PATH =
  "M-18-27.6Q-6-29 4-27.7Q24 24 4 77.7Q-6 79-18 77.6Q2 24-18-27.6ZM26-23.6Q38-20 46-15Q62 26 46 67Q38 72 26 74.6Q46 24 26-23.6Z";
const HIGHLIGHT_PATH = "M-62-4Q-50-15-32-17";
const SMILE_PATH = "M-74 36Q-66 46-55 41";

const ANTENNA_TIP_PLACEMENTS = [
  { x: -69, y: -52 },
  { x: -89, y: -29 }
];

/** A bee flying left, 195 wide and 180 tall, centered on the origin. */
export function Bee({ placement, colors }: BeeProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={BACK_WING_PATH} fill={colors.foliage.light} />
      <Path
        d={FRONT_WING_PATH}
        fill={colors.foliage.pale}
        stroke={colors.foliage.light}
        strokeWidth={3}
      />
      <RoundStroke d={WING_VEINS_PATH} stroke={colors.foliage.base} strokeWidth={2} />
      <Path d={STINGER_PATH} fill={colors.yellow.deep} />
      <RoundStroke d={LEGS_AND_ANTENNAE_PATH} stroke={colors.line} strokeWidth={4} />
      <Path
        d={repeatPath(buildCirclePath(0, 0, 6.5), ANTENNA_TIP_PLACEMENTS)}
        fill={colors.petal.base}
      />
      <Path d={BODY_PATH} fill={colors.yellow.base} />
      <Path d={BODY_SHADE_PATH} fill={colors.yellow.dark} />
      <Path d={STRIPES_PATH} fill={mixColors(colors.black, colors.yellow.deep, 0.25)} />
      <RoundStroke d={HIGHLIGHT_PATH} stroke={colors.yellow.pale} strokeWidth={5} />
      <Circle cx={-36} cy={38} r={9} fill={colors.red.light} />
      <Circle cx={-50} cy={20} r={6.5} fill={colors.black} />
      <Circle cx={-52} cy={18} r={2} fill={colors.white} />
      <RoundStroke d={SMILE_PATH} stroke={colors.black} strokeWidth={3} />
    </G>
  );
}
