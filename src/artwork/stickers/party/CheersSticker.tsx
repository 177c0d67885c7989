import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { Glints } from "../../motifs/sky/Glints";
import { ChampagneFlute } from "../../motifs/table/ChampagneFlute";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

const GLINT_PLACEMENTS = [{ x: 0, y: -77, scale: 0.38 }];
const BUBBLE_PLACEMENTS = [
  { x: -36, y: -82 },
  { x: -70, y: -62, scale: 0.8 },
  { x: -80, y: -26, scale: 1.1 },
  { x: 38, y: -84, scale: 0.8 },
  { x: 68, y: -66, scale: 1.1 },
  { x: 82, y: -30, scale: 0.8 }
];

export function CheersSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <ChampagneFlute
        placement={{ x: -55, y: 86, scale: 0.97, rotation: 13 }}
        ribbonRamp={colors.petal}
        colors={colors}
      />
      <ChampagneFlute
        placement={{ x: 55, y: 86, scale: 0.97, rotation: -13 }}
        ribbonRamp={colors.foliage}
        colors={colors}
      />
      <Glints placements={GLINT_PLACEMENTS} color={colors.amber.base} />
      <Path
        d={repeatPath(buildCirclePath(0, 0, 5.5), BUBBLE_PLACEMENTS)}
        fill={colors.petal.light}
      />
    </>
  );
}
