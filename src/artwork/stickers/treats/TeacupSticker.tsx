import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { Teacup } from "../../motifs/table/Teacup";
import { repeatPath } from "../../paths/repeatPath";
import { HEART_PATH } from "../../paths/shapes";

const STEAM_PATH = "M0 0C-16-16 14-26 0-46";

const STEAM_PLACEMENTS = [
  { x: -41, y: -30 },
  { x: 31, y: -30 }
];

export function TeacupSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Teacup
        placement={{ x: -5, y: 88, scale: 0.6 }}
        ramp={colors.petal}
        colors={colors}
        pattern="flowers"
      />
      <RoundStroke
        d={repeatPath(STEAM_PATH, STEAM_PLACEMENTS)}
        stroke={colors.foliage.light}
        strokeWidth={6}
      />
      <Path d={HEART_PATH} fill={colors.red.base} transform="translate(-5 -66) scale(2.1)" />
    </>
  );
}
