import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

const BACK_POINTS_PATH = "M-60 30L-26-44L0 0L26-44L60 30Z";
const BODY_PATH = "M-66 54L-82-36Q-56 0-38-2Q-16-10 0-62Q16-10 38-2Q56 0 82-36L66 54Z";
const BODY_HIGHLIGHT_PATH = "M-66 54L-82-36Q-68-16-56-8L-50 54ZM0-62V54H-22L-20-16Q-8-34 0-62Z";
const BAND_PATH = "M-70 44Q0 60 70 44Q76 56 68 68Q0 86-68 68Q-76 56-70 44Z";
const GEM_PATH = "M0-4L16 18L0 40L-16 18Z";
const GEM_FACET_PATH = "M0-4V18H-16Z";

const PEARL_PLACEMENTS = [
  { x: -54, y: 60 },
  { x: -28, y: 63.5 },
  { x: 0, y: 65 },
  { x: 28, y: 63.5 },
  { x: 54, y: 60 }
];
const FINIAL_PLACEMENTS = [
  { x: -82, y: -42 },
  { x: 0, y: -70, scale: 1.15 },
  { x: 82, y: -42 }
];
const SIDE_GEM_PLACEMENTS = [
  { x: -44, y: 24 },
  { x: 44, y: 24 }
];
const GLINT_PLACEMENTS = [
  { x: -85, y: -46 },
  { x: -4, y: -74 },
  { x: 79, y: -46 },
  { x: -47, y: 21 },
  { x: 41, y: 21 }
];

export function CrownSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <G transform="translate(4 0) rotate(-8)">
      <Path d={BACK_POINTS_PATH} fill={colors.amber.deep} />
      <Path d={BODY_PATH} fill={colors.amber.base} />
      <Path d={BODY_HIGHLIGHT_PATH} fill={colors.amber.light} />
      <Path d={BAND_PATH} fill={colors.amber.dark} />
      <Path d={repeatPath(buildCirclePath(0, 0, 4.6), PEARL_PLACEMENTS)} fill={colors.white} />
      <Path d={repeatPath(buildCirclePath(0, 0, 11), FINIAL_PLACEMENTS)} fill={colors.petal.base} />
      <Path d={GEM_PATH} fill={colors.petal.base} />
      <Path d={GEM_FACET_PATH} fill={colors.petal.light} />
      <Path
        d={repeatPath(buildCirclePath(0, 0, 9), SIDE_GEM_PLACEMENTS)}
        fill={colors.foliage.base}
      />
      <Path
        d={repeatPath(buildCirclePath(0, 0, 3), GLINT_PLACEMENTS)}
        fill={colors.white}
        fillOpacity={0.7}
      />
    </G>
  );
}
